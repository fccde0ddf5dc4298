import assert from 'node:assert/strict';
import { test } from 'node:test';

import { spokenName } from './spokenName';

const ANSWERS = [
  ['en', 'my name is asha', 'Asha'],
  ['en', "Hello, I'm RAVI KUMAR.", 'Ravi Kumar'],
  ['en', "this is Mary-ann D'Souza speaking", "Mary-Ann D'Souza"],
  ['en', 'KP nair', 'KP Nair'],
  ['hi', 'मेरा नाम सुनीता शर्मा है।', 'सुनीता शर्मा'],
  ['hi', 'mera naam imran hai', 'Imran'],
  ['hi', 'मैं ज़ोया हूँ', 'ज़ोया'],
  ['bn', 'আমার নাম রবি', 'রবি'],
  ['mr', 'माझं नाव आशा आहे', 'आशा'],
  ['te', 'నా పేరు లక్ష్మి', 'లక్ష్మి'],
  ['ta', 'என் பெயர் செல்வி', 'செல்வி'],
  ['ta', 'my name is selvi', 'Selvi'],
  ['gu', 'મારું નામ રમેશ છે', 'રમેશ'],
  ['ur', 'میرا نام عمران ہے', 'عمران'],
  ['kn', 'ನನ್ನ ಹೆಸರು ದೀಪಾ', 'ದೀಪಾ'],
  ['or', 'ମୋ ନାଁ ରବି', 'ରବି'],
  ['ml', 'എന്റെ പേര് അനിൽ എന്നാണ്', 'അനിൽ'],
  ['pa', 'ਮੇਰਾ ਨਾਂ ਸਿਮਰਨ ਹੈ', 'ਸਿਮਰਨ'],
];

test('lead-ins and tails go, and the name keeps its spelling', () => {
  for (const [language, heard, name] of ANSWERS) assert.equal(spokenName(heard, language), name);
});

test('an answer cut off before the name holds none', () => {
  assert.equal(spokenName('my name is', 'en'), '');
  assert.equal(spokenName('  ', 'hi'), '');
});
