import type { Command } from '../intents';
import { digitsIn } from './digits';
import { governedBy, looksLikeVerb, withoutDative } from './endings';
import type { Kind } from './lexicon';
import { honorificOf } from './nameParts';
import { fit, type Pattern, pattern } from './pattern';
import { rule, way } from './rule';
import type { Sentence, Span } from './sentence';
import { scriptOf } from './text';

const EMERGENCY_NUMBER = '112';
const SHORTEST_NUMBER = 3;
const LONGEST_NAME = 4;

const CALLING: Kind[] = ['call', 'phone'];
const RECORD: Kind[] = ['contact', 'face', 'person', 'name', 'number'];

/** The commands of this file where no name is said. */
export const UNNAMED = [
  rule(
    { intent: 'dial', arg: EMERGENCY_NUMBER },
    way(
      ['emergency', [...CALLING, 'dial', 'summon']],
      'to',
      'dative',
      'number',
      'hurry',
      'fast',
      'help',
    ),
  ),
  rule(
    { intent: 'delete', arg: '' },
    way(['delete'], RECORD, 'one', 'dative'),
    way(['remove', ['this', ...RECORD]], 'one', 'dative'),
  ),
  rule(
    { intent: 'edit', arg: '' },
    way(['edit'], RECORD, 'one', 'dative'),
    way(['change', ['contact', 'name', 'number']], 'phone', 'dative'),
  ),
];

/** What stands on either side of a name. Any unknown word could be one, so here order counts. */
interface Frame {
  intent: 'call' | 'delete' | 'edit';
  before: Pattern;
  after: Pattern;
  /** The name must carry a case ending or a postposition. */
  marked?: true;
}

const OWNER = pattern([], ['my']);
const ITS_RECORD: Kind[] = [...RECORD, 'to', 'dative', 'my', 'phone', 'list'];

const FRAMES: Frame[] = [
  // "call Ravi"
  {
    intent: 'call',
    before: pattern([CALLING], ['my', 'number', 'contact']),
    after: pattern([], ['again', 'back', 'number', 'to', 'hurry']),
  },
  // "Ravi ko phone karo"
  {
    intent: 'call',
    before: pattern([], ['my', 'hurry', 'again', 'pronoun']),
    after: pattern([CALLING], ['dative', 'to', 'my', 'do', 'dial', 'one', 'again', 'hurry']),
    marked: true,
  },
  // "phone lagao Ravi ko"
  {
    intent: 'call',
    before: pattern([CALLING, ['do', 'dial']], ['my']),
    after: pattern([], ['dative', 'do', 'dial']),
    marked: true,
  },
  // "Ravi ka number milao"
  {
    intent: 'call',
    before: OWNER,
    after: pattern(['number', ['dial', 'call']], ['to', 'do', 'phone']),
  },
  { intent: 'call', before: OWNER, after: pattern(['number', 'phone', 'do'], ['to']) },
  // "get Ravi on the phone"
  {
    intent: 'call',
    before: pattern(['summon'], ['my']),
    after: pattern(['on', ['phone', 'line']]),
  },
  // "give Ravi a ring"
  { intent: 'call', before: pattern(['give'], ['my']), after: pattern(['call']) },
  ...(['delete', 'edit'] as const).flatMap((intent): Frame[] => {
    const everyday = intent === 'delete' ? 'remove' : 'change';
    return [
      { intent, before: pattern([intent], ITS_RECORD), after: pattern([], ITS_RECORD) },
      { intent, before: pattern([everyday, RECORD], ITS_RECORD), after: pattern([]) },
      { intent, before: pattern([everyday]), after: pattern([RECORD], ITS_RECORD) },
      {
        intent,
        before: OWNER,
        after: pattern([[intent, everyday], RECORD], [...ITS_RECORD, 'do']),
      },
      { intent, before: OWNER, after: pattern([intent], ['dative', 'do']), marked: true },
    ];
  }),
];

/** Known words that contacts are also named with: "Home", "Ravi New", "Bus Driver", "Tej". */
// prettier-ignore
const IN_NAMES = new Set<Kind>([
  'thing', 'tongue', 'digits', 'home', 'emergency', 'person', 'new', 'auto', 'light', 'navy',
  'yellow', 'fast', 'slow', 'text', 'money', 'glasses', 'scene', 'total', 'latin', 'speed', 'one',
  'speech', 'script', 'full', 'thousand', 'list', 'theme', 'obstacle', 'line', 'walk', 'status',
  'myna',
]);
const NEVER_IN_NAMES = new Set<Kind>(['talk', 'not', 'phone', 'do', 'auxiliary', 'this']);

function isInitial(word: string): boolean {
  return /^[a-z]$/.test(word);
}

function canBeName({ words, spans }: Sentence, at: number): boolean {
  if (isInitial(words[at]) || honorificOf(words[at])) return true;
  const own = spans[at].filter(({ end }) => end === at + 1);
  if (own.some(({ kind }) => kind === 'namesake')) return true;
  if (own.some(({ kind }) => NEVER_IN_NAMES.has(kind))) return false;
  return own.length === 0 || own.some(({ kind }) => IN_NAMES.has(kind));
}

/** "Ravi bhai" and "Ravi A" may be other people than Ravi, so such words stay with the name. */
function isWholeName({ words }: Sentence, start: number, end: number): boolean {
  if (end - start > LONGEST_NAME || (end - start === 1 && isInitial(words[start]))) return false;
  if (end === words.length) return true;
  return !honorificOf(words[end]) && !words.slice(end).every(isInitial);
}

function hasEnding({ words }: Sentence, end: number): boolean {
  return withoutDative(words[end - 1]).length > 0;
}

function hasPostposition({ spans }: Sentence, end: number): boolean {
  return spans[end]?.some(({ kind }) => kind === 'dative');
}

/** The next word shows that the "ला" of "मंजुला को" is no ending, and the "चा" of "आशाचा नंबर" is. */
function explainsEnding(sentence: Sentence, end: number): boolean {
  const [name, next = ''] = sentence.words.slice(end - 1);
  return (
    (hasEnding(sentence, end) && hasPostposition(sentence, end)) ||
    governedBy(next, name).length > 0
  );
}

/** "कॉल आया" (a call came) and "फोन खराब" (the phone is broken) have the shape of "call Ravi". */
function isRemark(sentence: Sentence, start: number, end: number, frame: Frame): boolean {
  const { words, kinds } = sentence;
  if (frame.before.needs.length === 0) return false;
  const name = words.slice(start, end).filter((word) => !honorificOf(word));
  if (name.some(looksLikeVerb)) return true;
  if (frame.marked || scriptOf(words[start - 1]) === 'Latn') return false;
  return name.length > 2 || !kinds.has('call');
}

function commandAround(
  sentence: Sentence,
  start: number,
  end: number,
  isName: boolean,
): Command | null {
  const digits = digitsIn(sentence, start, end) ?? '';
  const isNumber = digits.length >= SHORTEST_NUMBER;
  if (!isNumber && !isName) return null;
  const marked = isNumber || hasEnding(sentence, end) || hasPostposition(sentence, end);
  const frame = FRAMES.find(
    (each) =>
      (marked || !each.marked) &&
      fit(each.before, sentence, 0, start) &&
      fit(each.after, sentence, end) &&
      (isNumber || !isRemark(sentence, start, end, each)),
  );
  if (!frame) return null;
  if (frame.intent === 'call' && isNumber) return { intent: 'dial', arg: digits };
  const last = explainsEnding(sentence, end) ? end + 1 : end;
  return { intent: frame.intent, arg: sentence.words.slice(start, last).join(' ') };
}

/** A command that holds a name or a number: the shortest one that leaves no word unexplained. */
export function namedCommand(sentence: Sentence): Command | null {
  const { words, spans, kinds } = sentence;
  const verbs: Kind[] = [...CALLING, 'dial', 'delete', 'remove', 'edit', 'change'];
  if (!verbs.some((verb) => kinds.has(verb))) return null;
  // A phrase such as "फोन दो" (hand over the phone) is talk, though each of its words could fit.
  const talks = (span: Span, at: number) => span.kind === 'talk' && span.end > at + 1;
  if (spans.some((here, at) => here.some((span) => talks(span, at)))) return null;
  const nameLike = words.map((_, at) => canBeName(sentence, at));
  for (let length = 1; length < words.length; length++) {
    for (let start = 0, end = length; end <= words.length; start++, end++) {
      const isName = nameLike.slice(start, end).every(Boolean) && isWholeName(sentence, start, end);
      const command = commandAround(sentence, start, end, isName);
      if (command) return command;
    }
  }
  return null;
}
