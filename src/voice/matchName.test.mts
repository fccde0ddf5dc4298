import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchName } from './matchName';

function match(heard, ...names) {
  const { sure, close } = matchName(
    heard,
    names.map((name) => ({ name })),
  );
  return sure?.name ?? close.map(({ name }) => name);
}

const SAME_PEOPLE = [
  'Ravi रवि রবি ரவி రవి ರವಿ രവി રવિ ਰਵੀ ରବି روی',
  'Lakshmi Laxmi लक्ष्मी লক্ষ্মী லட்சுமி లక్ష్మి',
  'Geetha Gita गीता ഗീത கீதா',
  'Pooja Puja पूजा پوجا',
  'Vijay Vijai विजय বিজয় விஜய்',
  'Krishna कृष्ण కృష్ణ',
  'Priya प्रिया பிரியா',
  'Anand आनंद ஆனந்த்',
  'Kamala Kamla कमला',
  'Mohammed Mohammad मोहम्मद محمد',
  'Sana सना ثنا',
  'Gurpreet ਗੁਰਪ੍ਰੀਤ',
  'Singh सिंह சிங் ਸਿੰਘ',
  'George जॉर्ज ജോർജ്',
  'Gyan ज्ञान',
].map((spellings) => spellings.split(' '));

test('a name is found in any script or spelling, whichever it was saved in', () => {
  for (const spellings of SAME_PEOPLE) {
    const others = SAME_PEOPLE.filter((each) => each !== spellings).map(([name]) => name);
    const [usual] = spellings;
    for (const spelling of spellings) {
      assert.equal(match(spelling, usual, ...others), usual, spelling);
      assert.equal(match(usual, spelling, ...others), spelling);
    }
  }
});

test('two Indian scripts match each other', () => {
  assert.equal(match('ரவிக்கு', 'रवि', 'रानी'), 'रवि');
  assert.equal(match('سنیتا', 'सुनीता', 'सुनील'), 'सुनीता');
});

test('case endings and honorifics do not hide a name', () => {
  const ravi =
    'रवि को,रवीला,রবিকে,ரவிக்கு,రవికి,ರವಿಗೆ,രവിയെ,રવિને,ରବିଙ୍କୁ,ਰਵੀ ਨੂੰ,روی کو,Ravi ji,Mr Ravi,रवि भैया';
  for (const heard of ravi.split(',')) assert.equal(match(heard, 'Rani', 'Ravi'), 'Ravi', heard);
  for (const heard of ['doctor Mehta', 'Mehta doctor', 'डॉक्टर मेहता', 'Mehta', 'Mehta sahab']) {
    assert.equal(match(heard, 'Dr. Mehta', 'Dr Rao'), 'Dr. Mehta', heard);
  }
});

test('a different person is never sure', () => {
  const pairs = `Ravi/Rani Asha/Usha Sunita/Sunil Amit/Amita Karan/Kiran Raj/Raja Raju/Raja Jai/Jaya
    Amar/Amir Sam/Shyam Bhanu/Banu Tejas/Teja Rama/Ram Anil/Anila Mohan/Mohini Sona/Sana Bala/Pala
    अमित/Amita अमिता/Amit अमित/Ami जय/Jaya शिवाजी/Shiva আমির/Ami সোনা/Sana అమిత/Amit
    رانی/Ravi رینا/Rana عمر/Amir سنیل/Sunita`.split(/\s+/);
  pairs.push('Ravi Kumar/Ravi Sharma', 'Mrs Mehta/Mr Mehta', 'Sharma uncle/Sharma aunty');
  pairs.push(
    "Ravi/Ravi's wife",
    'Ravi/Ravi mom',
    'Ravi 1/Ravi 2',
    'Ravi/Mrs Ravi',
    'Flat 11/Flat 1',
  );
  for (const pair of pairs) {
    const [a, b] = pair.split('/');
    assert.notEqual(match(a, b), b, pair);
    assert.notEqual(match(b, a), a, pair);
  }
});

test('a case ending never turns one name into another', () => {
  const pairs =
    'अरुणाला/Arun അരുണിനെ/Aruna രാജനെ/Raja ராமுக்கு/Ramu రాముకి/Ram ರಮಣಿಗೆ/Raman কমলকে/Komal ଲଳିତକୁ/Lalita';
  for (const [heard, other] of pairs.split(' ').map((pair) => pair.split('/'))) {
    assert.deepEqual(match(heard, other), [other], heard);
  }
});

test('two that fit get a question, best first and three at most', () => {
  assert.deepEqual(match('Ravi', 'Ravi Kumar', 'Asha', 'Ravi Sharma'), [
    'Ravi Kumar',
    'Ravi Sharma',
  ]);
  assert.deepEqual(match('Laxmi', 'Lakshmi', 'लक्ष्मी'), ['Lakshmi', 'लक्ष्मी']);
  assert.deepEqual(match('Mehta', 'Dr Mehta', 'Mrs Mehta'), ['Dr Mehta', 'Mrs Mehta']);
  assert.deepEqual(match('பாலா', 'Bala', 'Pala'), ['Bala', 'Pala']);
  assert.deepEqual(match('Ravi', 'Rabi', 'Ravi K Rao', 'Ravi Das', 'Ravi Sen'), [
    'Ravi Das',
    'Ravi Sen',
    'Ravi K Rao',
  ]);
});

test('a loose or partial match gets a question', () => {
  assert.deepEqual(match('Usha', 'Asha', 'Ravi'), ['Asha']);
  assert.deepEqual(match('Ravi', 'Ravi Kumar'), ['Ravi Kumar']);
  assert.deepEqual(match('doctor', 'Dr Mehta', 'Ravi'), ['Dr Mehta']);
  assert.deepEqual(match('mummy', 'Amma', 'Appa'), ['Amma']);
});

test('the whole name beats a longer one that starts with it', () => {
  assert.equal(match('Ravi', 'Ravi Kumar', 'Ravi'), 'Ravi');
  assert.equal(match('Ravi Kumar', 'Ravi Kumar', 'Ravi'), 'Ravi Kumar');
  assert.equal(match('doctor Mehta', 'Mehta', 'Dr Mehta'), 'Dr Mehta');
});

test('spaces and decorations in a name do not matter', () => {
  assert.equal(match('Ravi Kumar', 'Ravikumar', 'Ravi'), 'Ravikumar');
  assert.equal(match('ரவிக்குமாருக்கு', 'Ravi Kumar', 'Ravi'), 'Ravi Kumar');
  assert.equal(match('Amma', 'Amma ❤️'), 'Amma ❤️');
  assert.equal(match('Jose', 'José'), 'José');
});

test('no match, no name and no candidates give nothing', () => {
  assert.deepEqual(match('Joseph', 'Ravi', 'Asha', '', '???'), []);
  assert.deepEqual(match('', 'Ravi', ''), []);
  assert.deepEqual(match('Ravi'), []);
});

test('a candidate renamed in place is found by its new name only', () => {
  const contacts = [{ name: 'Ravi' }];
  assert.equal(matchName('Ravi', contacts).sure, contacts[0]);
  contacts[0].name = 'Asha';
  assert.equal(matchName('Ravi', contacts).sure, null);
  assert.equal(matchName('Asha', contacts).sure, contacts[0]);
});
