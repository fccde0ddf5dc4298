import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGE_CODES } from '@/i18n/languages';

import { expand } from './grammar/text';
import { VOCABULARIES } from './grammar/vocabularies';
import { asciiDigits, spokenDigits } from './spokenDigits';

const NUMBERS = [
  ['en', '+91 (98765) 43-210', '919876543210'],
  ['en', 'my mobile number is oh nine eight', '098'],
  ['en', 'her number is 98765 43210, thanks', '9876543210'],
  ['en', 'double 7 triple 5', '77555'],
  ['en', 'nine double 76', '9776'],
  ['en', 'ninety-eight seventy sixteen', '987016'],
  ['en', 'ninety double eight', '9088'],
  ['en', 'one hundred and twelve', '112'],
  ['en', 'nine thousand five hundred', '9500'],
  ['en', 'ninety eight hundred zero one', '980001'],
  ['en', 'five', '5'],
  ['en', 'nine four zeros three times six', '90000666'],
  ['hi', 'मेरा नंबर नौ आठ दो है', '982'],
  ['hi', 'दो दो एक', '221'],
  ['hi', 'बीस एक', '201'],
  ['hi', 'एक सौ बारह', '112'],
  ['hi', 'नौ तीन बार शून्य', '9000'],
  ['hi', 'नाइंटी एट सेवंटी सिक्स', '9876'],
  ['hi', 'saat saath athanve', '76098'],
  ['mr', 'अठ्ठ्याण्णव शहात्तर', '9876'],
  ['te', 'తొంభై ఎనిమిది డబుల్ సిక్స్', '9866'],
  ['ta', '௯௮ தொண்ணூற்றி எட்டு', '9898'],
  ['gu', 'નાઇન ડબલ સેવન ટ્રિપલ સિક્સ', '977666'],
  ['ur', 'اٹھانوے چھہتر', '9876'],
];

test('every digit is taken, however it was said', () => {
  for (const [language, heard, digits] of NUMBERS)
    assert.equal(spokenDigits(heard, language), digits, heard);
});

test('anything else is not a number', () => {
  for (const heard of [
    '',
    'oh',
    'for two',
    'plus',
    'nine double',
    'four times',
    'times four',
    'zeros',
    'my number is',
    'two tickets',
    '12abc',
  ]) {
    assert.equal(spokenDigits(heard, 'en'), null, heard);
  }
});

test('no number word is mistaken for another', () => {
  for (const language of LANGUAGE_CODES) {
    const numbers = expand(VOCABULARIES[language].dictation.numbers);
    assert.ok([20, 21, 100].includes(numbers.length), `${language} skips a number`);
    numbers.forEach((spellings, value) => {
      for (const word of spellings.split('|'))
        assert.equal(spokenDigits(word, language), String(value), word);
    });
  }
});

test('typed digits of any script become 0–9 and the rest is kept', () => {
  assert.equal(asciiDigits('+९১ ੯૮୭௬౫-೪൩۲١0 रवि'), '+91 98765-43210 रवि');
});
