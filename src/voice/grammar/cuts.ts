import { memo } from './memo';
import { SOUTHERN } from './romanise';
import { fromDevanagari, scriptOf, toDevanagari } from './text';

const SHORTEST_HALF = 2;
const VOWEL_SIGN = /^[\u093e-\u094c]/;
/** How far Unicode sets a vowel's sign from its letter. */
const SIGN_TO_VOWEL = 0x38;
/** No vowel, u and i. */
const LOST_ENDS = ['\u094d', '\u0941', '\u093f'];

/** In the south a word loses its last vowel, or gains a y, before one that starts with a vowel. */
function unfused(head: string, tail: string): string[][] {
  if (!/[क-ह]$/.test(head)) return [];
  const second = VOWEL_SIGN.test(tail)
    ? String.fromCharCode(tail.charCodeAt(0) - SIGN_TO_VOWEL) + tail.slice(1)
    : `अ${tail}`;
  const firsts = head.endsWith('य') ? [head.slice(0, -1)] : LOST_ENDS.map((end) => head + end);
  return firsts.map((first) => [first, second]);
}

/** The two known words that were written as this one, if there are such. */
export function cutInTwo(
  word: string,
  canLead: (word: string) => boolean,
  canFollow: (word: string) => boolean,
): string[] | undefined {
  const script = scriptOf(word);
  const neutral = SOUTHERN.includes(script) ? toDevanagari(word) : '';
  const own = memo((text: string) => fromDevanagari(text, script));
  for (let at = SHORTEST_HALF; at <= word.length - SHORTEST_HALF; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    if (canFollow(tail) && canLead(head)) return [head, tail];
    for (const [first, second] of unfused(neutral.slice(0, at), neutral.slice(at))) {
      if (canFollow(own(second)) && canLead(own(first))) return [own(first), own(second)];
    }
  }
  return undefined;
}
