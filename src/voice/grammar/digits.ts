import type { Kind } from './lexicon';
import type { Sentence, Span } from './sentence';

const REPEATS: Partial<Record<Kind, number>> = { double: 2, triple: 3 };
const ZEROS: Partial<Record<Kind, number>> = { hundred: 2, thousand: 3 };
/** The number before these is a count: "four times nine", "three zeros". */
const COUNTED: Kind[] = ['times', 'zeros'];
const NUMERIC: Kind[] = [
  'digits',
  'misheardDigit',
  'double',
  'triple',
  'times',
  'zeros',
  'hundred',
  'thousand',
  'plus',
];

/** Takes the longest reading at each step, so that "ninety eight" is 98 and not 908. */
function numberWords({ spans }: Sentence, start: number, end: number): Span[] | null {
  const parts: Span[] = [];
  for (let at = start; at < end;) {
    const [longest, ...rest] = spans[at]
      .filter((span) => span.end <= end && NUMERIC.includes(span.kind))
      .sort((a, b) => b.end - a.end);
    if (!longest || rest.some((span) => span.end === longest.end && span.value !== longest.value)) {
      return null;
    }
    if (longest.kind !== 'plus') parts.push(longest);
    at = longest.end;
  }
  return parts;
}

/** The digits that the words from `start` to `end` spell, or null if any word is something else. */
export function digitsIn(sentence: Sentence, start: number, end: number): string | null {
  const parts = numberWords(sentence, start, end);
  if (!parts || parts.every(({ kind }) => kind === 'misheardDigit')) return null;
  // A leading "to" or "for" is the word itself.
  if (parts[0].kind === 'misheardDigit' && parts[0].value !== '0') return null;

  let digits = '';
  let times = 1;
  /** Trailing zeros that the next number fills, as in "one hundred twelve". */
  let room = 0;
  for (const [i, { kind, value = '' }] of parts.entries()) {
    const next = parts[i + 1]?.kind;
    if (COUNTED.includes(kind) && times === 1) return null;
    if (kind === 'times') continue;
    const repeats = COUNTED.includes(next) && value.length === 1 ? Number(value) : REPEATS[kind];
    if (repeats) {
      if (times > 1) return null;
      times = repeats;
      continue;
    }
    if (ZEROS[kind] && parts[i - 1]?.value) continue;
    const zeros = ZEROS[kind] ?? ZEROS[next] ?? 0;
    const said = kind === 'zeros' ? '0' : (value || '1') + '0'.repeat(zeros);
    const fills = times === 1 && said.length <= room && said[0] !== '0';
    digits = (fills ? digits.slice(0, -said.length) : digits) + said[0].repeat(times - 1) + said;
    times = 1;
    room = zeros;
  }
  return times === 1 ? digits : null;
}
