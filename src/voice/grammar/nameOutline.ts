import anyAscii from 'any-ascii';

const FAMILIES = ['aeiou', 'kgqcsjzxy', 'td', 'pbfvw', 'nm', 'r', 'l', 'h'];

/** A letter's family of sounds; a space between words; empty for a silent sign. */
function familyOf(letter: string): string {
  if ('اع'.includes(letter)) return 'a';
  // Urdu says these as s and z, where the library gives their Arabic sounds.
  if ('ثذضظ'.includes(letter)) return 'k';
  const [sound = "'"] = anyAscii(letter).toLowerCase();
  if (sound === "'") return '';
  return FAMILIES.find((family) => family.includes(sound))?.[0] ?? (/\d/.test(sound) ? sound : ' ');
}

/** Read in place: without a JIT, a call for each letter of a long list is slow. */
const families: Record<number, string> = {};

/**
 * Each word's first sound, then its r, l and nasal sounds, which every script and spelling keeps.
 * It costs one pass over the letters, and spares most of a long list the full comparison.
 */
export function outlinesOf(name: string): string[] {
  const outlines: string[] = [];
  let outline = '';
  let last = '';
  for (let i = 0; i <= name.length; i++) {
    const family = i < name.length ? (families[name.charCodeAt(i)] ??= familyOf(name[i])) : ' ';
    if (family === ' ') {
      if (outline) outlines.push(outline);
      outline = last = '';
    } else if (
      !outline ||
      (family !== last && (family === 'n' || family === 'r' || family === 'l'))
    ) {
      outline += last = family;
    }
  }
  // Neighbours may be heard as one word.
  for (let i = outlines.length - 1; i > 0; i--) {
    const first = outlines[i - 1];
    const second = outlines[i];
    const isKept = 'nrl'.includes(second[0]) && !first.endsWith(second[0]);
    outlines.push(first + (isKept ? second : second.slice(1)));
  }
  return outlines;
}
