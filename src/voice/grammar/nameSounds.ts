import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';

import type { Script } from '@/ports/vision';

import { oneLetterPerSound, romanise, SOUTHERN, unvoiced, withoutSchwas } from './romanise';
import { scriptOf } from './text';

/** How one word of a name may be said. */
export interface Sound {
  script: Script;
  spellings: string[];
  /** For Urdu, which leaves short vowels out: the spellings that its letters allow. */
  shape?: RegExp;
}

/** Lakshmi and Laxmi, Geetha and Gita, Vijay and Vijai each come out alike. */
function respell(roman: string): string {
  return oneLetterPerSound(roman)
    .replace(/^shr/, 'sr')
    .replace(/oh(?=n)/, 'o')
    .replace(/med$/, 'mad')
    .replace(/nder$/, 'ndar')
    .replace(/ao$/, 'av')
    .replace(/x|ksh/g, 'ks')
    .replace(/c(?!c?h)/g, 'k')
    .replace(/([tdc])h+/g, '$1')
    .replace(/ou|ov(?![aeiou])/g, 'au')
    .replace(/ey$/, 'e')
    .replace(/\By/g, 'i')
    .replace(/([a-z])\1+/g, '$1');
}

// prettier-ignore
const URDU_LETTERS: Record<string, string> = {
  'ا': 'a', 'آ': 'a', 'ع': '[aiu]?', 'و': '(v|u|o|au)', 'ؤ': '[uo]', 'ی': '(y|i|e|ai)', 'ئ': 'i?',
  'ے': '(e|ai)', 'ھ': 'h?', 'ں': 'n?', 'ش': '(sh|(?<=k)s)',
  'ث': 's', 'ذ': 'j', 'ض': 'j', 'ظ': 'j', 'ء': '',
};

function urduShape(word: string): RegExp {
  const letters = [...word].map((letter, at) => {
    if (at === 0 && letter === 'ا') return '[aiue]?';
    if (at === word.length - 1 && letter === 'ہ') return '(a|ah|h)';
    const sound = URDU_LETTERS[letter] ?? respell(anyAscii(letter).replace(/\W/g, ''));
    const next = word[at + 1];
    if (!next || /[اآے]/.test(letter + next)) return sound;
    // Before و or ی, a short vowel shows that they are the consonants v and y.
    if (/[وی]/.test(next)) return `${sound}([aiu](?=v)|a(?=i[aeu]))?`;
    return `${sound}${/[وی]/.test(letter) ? '[aie]?' : '[aiueo]?'}`;
  });
  return new RegExp(`^${letters.join('')}$`);
}

export function soundOf(word: string): Sound {
  const script = scriptOf(word);
  if (script === 'Arab') {
    const spellings = [respell(anyAscii(word.replace(/[اع]/g, 'a')).replace(/\W/g, ''))];
    // With no long vowel to go by, عمر is as much Amir as Umar.
    const vague = /^[اع][^اویے]{0,2}$/.test(word);
    return { script, spellings, shape: vague ? undefined : urduShape(word) };
  }
  const southern = SOUTHERN.includes(script);
  const roman = romanise(
    word
      .replace(/ட்சு(?=ம)/, 'க்ஷ்')
      .replace('ட்ச', 'க்ஷ')
      .replace('ஃ', ''),
  );
  const readings = southern ? [roman] : [roman.replace(/A$/, '')];
  // The north drops a last unwritten vowel (Amit), but may keep it after a cluster (Krishna).
  if (!southern && /[^aeiouA][^aeiouAh]A$/.test(roman)) readings.push(roman);
  // Tamil cannot begin a word with two consonants: Priya is written Piriya.
  if (script === 'Taml') readings.push(roman.replace(/^([pk])ir/, '$1r').replace(/^chuv/, 'sv'));
  // Bengali and Odia say that vowel as o, and names are spelled either way: Rabi, Robi.
  if (script === 'Beng' || script === 'Orya')
    readings.push(readings[0].replace(/A(?!.*A)/, 'o'), readings[0].replace(/A/g, 'o'));
  return { script, spellings: [...new Set(readings)].map((each) => respell(each.toLowerCase())) };
}

function eastern(spelling: string): string {
  return spelling.replace(/bh|v/g, 'b').replace(/sh/g, 's').replace(/^y/, 'j');
}

/** Drops the differences that a script cannot write. */
const BLURS: Partial<Record<Script, (spelling: string) => string>> = {
  Beng: eastern,
  Orya: eastern,
  Guru: (spelling) => spelling.replace(/sh/g, 's'),
  Mlym: (spelling) => spelling.replace(/([aeiou])h(?=t)/, '$1'),
  Taml: (spelling) =>
    unvoiced(spelling)
      .replace(/([aeiou])h(?=[aeiou])/g, '$1k')
      .replace(/\Bh/g, '')
      .replace(/c|(?<=n)j/g, 's'),
};

function keyOf(spelling: string, scripts: Script[]): string {
  return withoutSchwas(scripts.reduce((text, script) => BLURS[script]?.(text) ?? text, spelling));
}

/** From 0 to 1, which is only for words that sound the same. */
export function likeness(a: Sound, b: Sound): number {
  const scripts = a.script === b.script ? [] : [a.script, b.script];
  const acrossUrdu = scripts.includes('Arab');
  let best = 0;
  for (const first of a.spellings) {
    for (const second of b.spellings) {
      if (acrossUrdu && (a.shape?.test(second) || b.shape?.test(first))) return 1;
      const [x, y] = [keyOf(first, scripts), keyOf(second, scripts)];
      const edits = Math.max(distance(x, y), acrossUrdu ? 0.5 : 0);
      best = Math.max(best, 1 - edits / Math.max(first.length, second.length, 1));
    }
  }
  return best;
}
