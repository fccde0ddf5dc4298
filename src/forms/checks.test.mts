import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkAddress, checkName, checkPhone } from './checks';

test('a number is taken as people write it', () => {
  for (const text of [
    '9876543210',
    '098765 43210',
    '+91 98765-43210',
    '91 9876543210',
    '0091 98765 43210',
    '(+91) 98765 43210',
    '९८७६५४३२१०',
    '௯௮௭௬௫௪௩௨௧௦',
    '\u202a+91\u00a098765 43210\u202c',
    ' 98765.43210\n',
  ]) {
    assert.deepEqual(checkPhone(text, 'IN'), { value: '+919876543210' }, text);
  }
  assert.deepEqual(checkPhone('020 7946 0018', 'GB'), { value: '+442079460018' });
});

test('what is not a number for the region is refused', () => {
  for (const text of [
    '',
    '12',
    '1111111111',
    '98765432101',
    'call 9876543210',
    '9876543210 x12',
    '9'.repeat(1e6),
  ]) {
    assert.deepEqual(checkPhone(text, 'IN'), { error: 'form.numberInvalid' }, text.slice(0, 20));
  }
});

test('a name is tidied, and must have a letter and fit', () => {
  assert.deepEqual(checkName(' Dr\u00a0 Mehta\n', 60), { value: 'Dr Mehta' });
  for (const text of ['', ' \u200b', '...'])
    assert.deepEqual(checkName(text, 60), { error: 'form.nameEmpty' });
  assert.ok(checkName('a'.repeat(60), 60).value);
  assert.ok(checkName('a'.repeat(61), 60).error);
});

test('an address works with spaces, capitals, a trailing slash or no scheme', () => {
  for (const [text, value] of [
    [' HTTPS://Myna.Example.org/ ', 'https://myna.example.org'],
    ['myna. example. org:8443/Eyes/', 'https://myna.example.org:8443/Eyes'],
    ['https//myna.example.org', 'https://myna.example.org'],
    ['Localhost:8790', 'http://localhost:8790'],
    ['  ', ''],
  ]) {
    assert.deepEqual(checkAddress(text), { value });
  }
});

test('an address that cannot work is refused with the reason', () => {
  for (const [text, error] of [
    ['http://myna.example.org', 'form.addressInsecure'],
    ['ftp://myna.example.org', 'form.addressInsecure'],
    ['my server', 'form.addressInvalid'],
    ['https://', 'form.addressInvalid'],
    ['me:secret@myna.example.org', 'form.addressExtras'],
  ]) {
    assert.deepEqual(checkAddress(text), { error }, text);
  }
});
