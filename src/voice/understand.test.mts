import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';

import { expand } from './grammar/text';
import { VOCABULARIES } from './grammar/vocabularies';
import { matchName } from './matchName';
import { understand } from './understand';

const STATES = ['idle', 'ringing', 'in_call', 'confirm', 'number'];
const HEARD_IN = {
  answer: ['ringing'],
  reject: ['ringing'],
  hang_up: ['in_call'],
  yes: ['confirm'],
  no: ['confirm'],
  phone_number: ['number'],
  none: STATES,
};
const CONTACTS = ['Ravi', 'Asha', 'Amma', 'Dr Mehta', 'Lakshmi', 'सुनीता', 'Ramesh', 'Imran'];

function outcome(heard, language, state = 'idle', names = CONTACTS) {
  const { intent, arg } = understand(heard, language, state);
  const contacts = names.map((name) => ({ name }));
  return `${intent} ${(intent === 'call' ? matchName(arg, contacts).sure?.name : arg) ?? ''}`.trim();
}

/** Model-written lines of `outcome: phrase; phrase`. */
function phrasings(language) {
  const table = readFileSync(new URL(`phrasings/${language}.txt`, import.meta.url), 'utf8');
  return table
    .trim()
    .split(/\r?\n/)
    .flatMap((line) => {
      const [want, phrases] = line.split(': ');
      return phrases.split('; ').map((heard) => ({ heard, want }));
    });
}

for (const language of LANGUAGE_CODES) {
  const { englishName } = LANGUAGES[language];
  const { commands, things } = VOCABULARIES[language];

  test(`${englishName}: commands are understood and overheard talk is not`, () => {
    const misses = phrasings(language)
      .flatMap(({ heard, want }) =>
        (HEARD_IN[want.split(' ')[0]] ?? ['idle']).map((state) => ({
          heard,
          state,
          want,
          got: outcome(heard, language, state),
        })),
      )
      .filter(({ want, got }) => want !== got);
    assert.deepEqual(misses, []);
  });

  test(`${englishName}: each of the 80 things is counted, and found by its spoken name`, () => {
    assert.deepEqual(Object.keys(things), Object.keys(VOCABULARIES.en.things));
    assert.equal(Object.keys(things).length, 80);
    const [find] = expand(commands.find);
    for (const [label, { name, many }] of Object.entries(things)) {
      assert.match(many, /\{\{count\}\}/);
      assert.equal(outcome(`${name} ${find}`, language), `find ${label}`);
    }
  });

  test(`${englishName}: any language is chosen by its own or its English name`, () => {
    for (const [code, names] of Object.entries(LANGUAGES)) {
      assert.equal(outcome(names.ownName, language), `language ${code}`);
      assert.equal(outcome(names.englishName, language), `language ${code}`);
    }
  });

  test(`${englishName}: English and Hindi are understood too`, () => {
    for (const heard of ['next line', 'अगली लाइन', 'agli line padho']) {
      assert.equal(outcome(heard, language), 'next_line');
    }
  });
}

test('the same words mean what the moment allows', () => {
  const outcomes = (heard) => STATES.map((state) => outcome(heard, 'en', state));
  assert.deepEqual(outcomes('cut the call'), ['none', 'reject', 'hang_up', 'none', 'none']);
  assert.deepEqual(outcomes('cancel'), ['cancel', 'reject', 'none', 'cancel', 'cancel']);
  assert.deepEqual(outcomes('stop'), ['stop', 'stop', 'stop', 'none', 'none']);
  assert.deepEqual(outcomes('walk'), ['mode walk', 'mode walk', 'mode walk', 'none', 'none']);
  assert.deepEqual(outcomes('who is this'), ['mode faces', 'none', 'none', 'none', 'none']);
  assert.deepEqual(outcomes('yes'), ['none', 'none', 'none', 'yes', 'none']);
  assert.deepEqual(outcomes('undo'), ['undo', 'none', 'none', 'none', 'undo']);
  assert.deepEqual(outcomes('call Ravi'), ['call Ravi', 'none', 'none', 'none', 'none']);
  assert.deepEqual(outcomes('nine eight'), ['none', 'none', 'none', 'none', 'phone_number 98']);
  assert.deepEqual(outcomes('help'), ['help', 'help', 'help', 'help', 'help']);
});

test('a word that tells two contacts apart stays with the name', () => {
  assert.equal(outcome('call Ravi bhai', 'hi', 'idle', ['Ravi', 'Ravi Bhai']), 'call Ravi Bhai');
  assert.equal(outcome('call Ravi A', 'en', 'idle', ['Ravi', 'Ravi A']), 'call Ravi A');
  assert.equal(outcome('call Ravi home', 'en', 'idle', ['Ravi', 'Ravi Home']), 'call Ravi Home');
  assert.equal(outcome('मंजुला को कॉल करो', 'hi', 'idle', ['Manju']), 'call');
  assert.equal(outcome('मंजूला फोन कर', 'mr', 'idle', ['Manju']), 'call Manju');
});

test('a name that sounds like a command word can still be called', () => {
  for (const name of ['Mina', 'Sara', 'Karan', 'Khan', 'Rakhi', 'Tej', 'Home', 'Bhola']) {
    assert.equal(outcome(`call ${name}`, 'en', 'idle', [name]), `call ${name}`);
  }
});

test('naming two languages or two things chooses neither', () => {
  assert.equal(outcome('Hindi to Tamil', 'en'), 'none');
  assert.equal(outcome('find the cup bottle', 'en'), 'none');
});

test('empty, endless and arbitrary text is no trouble', () => {
  for (const heard of ['', ' ?! ', 'constructor', '__proto__', 'stop '.repeat(10_000)]) {
    for (const state of STATES) assert.equal(outcome(heard, 'hi', state), 'none');
  }
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, fc.constantFrom(...LANGUAGE_CODES), (text, language) => {
      assert.doesNotThrow(() => outcome(`call ${text}`, language));
    }),
  );
});
