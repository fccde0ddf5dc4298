import type things from './en/things.json';
import type { Language } from './languages';

/** Phrases set apart by commas. Brackets give choices: `pick (|it) up` is two phrases. */
export type Phrases = string;

/** What a word or phrase can mean. Commands are made of these, the same way in every language. */
// prettier-ignore
export type Concept =
  // Allowed in any command. An `opener` is polite only as the first word, a `tag` as the last.
  | 'myna' | 'polite' | 'do' | 'this' | 'opener' | 'tag'
  // "Give" or "take", which straight after a verb only round it off: बता दो.
  | 'auxiliary'
  // Conversation: an `idiom` only sounds like a command, and `talk` is never part of a name.
  | 'idiom' | 'talk' | 'not'
  // "I" and "to you", in languages whose verb alone tells a wish from a report.
  | 'pronoun'
  // A person's name that sounds like one of the other words.
  | 'namesake'
  // Small words. `to` is any preposition or postposition; `dative` marks who is to be called.
  | 'is' | 'my' | 'to' | 'dative' | 'what' | 'who' | 'where' | 'howMuch' | 'all' | 'one' | 'new'
  | 'their' | 'around' | 'front' | 'yes' | 'okay' | 'no' | 'correct' | 'wrong' | 'want'
  // Getting about.
  | 'start' | 'open' | 'go' | 'say' | 'change' | 'on' | 'off' | 'back' | 'mode' | 'screen'
  | 'help' | 'commands' | 'status' | 'connected' | 'glasses' | 'connect' | 'home' | 'calls'
  | 'history' | 'settings' | 'about' | 'list' | 'saved'
  // Speech.
  | 'stop' | 'enough' | 'end' | 'pause' | 'moment' | 'awhile' | 'minutes' | 'resume' | 'repeat'
  | 'again' | 'try' | 'retry' | 'next' | 'ahead' | 'previous' | 'above' | 'last' | 'line' | 'fast'
  | 'hurry' | 'slow' | 'tooFast' | 'tooSlow' | 'speaking' | 'speed' | 'more' | 'less'
  // Seeing.
  | 'things' | 'detect' | 'describe' | 'scene' | 'find' | 'read' | 'text' | 'written' | 'face'
  | 'person' | 'walk' | 'obstacle' | 'count' | 'money' | 'total' | 'undo'
  // Records. `remove` and `change` are everyday words; `delete` and `edit` are said to phones.
  | 'enrol' | 'add' | 'remember' | 'save' | 'delete' | 'remove' | 'clear' | 'edit' | 'contact'
  | 'number' | 'name' | 'data' | 'register' | 'keyboard' | 'skip' | 'cancel'
  // Calls. An `excuse` may come with a refusal, but is none by itself.
  | 'call' | 'phone' | 'dial' | 'give' | 'summon' | 'emergency' | 'answer' | 'lift' | 'take'
  | 'reject' | 'hangUp' | 'putDown' | 'excuse'
  // Settings.
  | 'language' | 'script' | 'auto' | 'brief' | 'full' | 'verbosity' | 'theme' | 'navy' | 'light'
  | 'yellow' | 'online' | 'speech' | 'latin' | 'devanagari' | 'gurmukhi'
  // Numbers. `plus` is any word that may stand among the digits without being one.
  | 'double' | 'triple' | 'times' | 'zeros' | 'hundred' | 'thousand' | 'plus';

export type CommandWords = Partial<Record<Concept, Phrases>>;

/** The words for what a command or an answer names: languages, things, numbers and people. */
export interface DictationWords {
  languages: Record<Language, Phrases>;
  /** Other words for things, beside their names in things.json. */
  things: Partial<Record<keyof typeof things, Phrases>>;
  /** From zero upwards, with `|` between the spellings of one number. */
  numbers: string;
  /** Twenty to ninety, in languages that add a unit to them. */
  tens?: string;
  /** What a recogniser writes for a digit that it took for a word. */
  misheardDigits?: Record<number, Phrases>;
  beforeName: Phrases;
  afterName: Phrases;
  honorifics: Partial<Record<Honorific, Phrases>>;
  /** Endings that mark who is to be called. `a>b` says that the bare word ends in b. */
  dativeEndings?: Phrases;
  otherEndings?: Phrases;
  /** Endings that leave a verb a request, each with the plain imperative's ending. */
  requestEndings?: Phrases;
  /** Particles that join any word and change nothing for a command. */
  clitics?: Phrases;
  /** Shapes of conjugated verbs, with `*` for any letters: "call came" names nobody. */
  verbForms?: Phrases;
  /** Shapes of verbs that may stand inside a request, but as the last word make a report. */
  reportForms?: Phrases;
}

export type Honorific = 'respect' | 'doctor' | 'mr' | 'mrs' | 'mother' | 'father' | 'kin';
