import type { Kind } from './lexicon';
import { pattern } from './pattern';
import { rule, way } from './rule';

export const ASKING: Kind[] = ['what', 'is', 'say', 'my', 'to'];
export const GOING: Kind[] = ['start', 'open', 'go', 'on', 'change', 'to', 'mode', 'screen'];
const SPEAKING: Kind[] = ['say', 'read'];
const PACING: Kind[] = [...SPEAKING, 'speed', 'speech', 'to', 'want', 'change'];
// prettier-ignore
const ACTIVITIES: Kind[] = [
  ...SPEAKING, 'speaking', 'speech', 'mode', 'walk', 'things', 'face', 'detect', 'find', 'count',
  'money', 'obstacle', 'describe', 'dative',
];

export const IDIOM = rule(
  { intent: 'none' },
  way(['idiom'], 'all', 'name', 'number'),
  // "ठीक करो" is "put it right", which is no yes.
  way(['correct', 'do'], 'my', 'name', 'number', 'all'),
);

export const HELP = rule(
  { intent: 'help' },
  way(['help'], 'say', 'open', 'my', 'list', 'screen', 'pronoun', 'want'),
  way(['help', ['this', 'front']], 'to', 'screen', 'say', 'pronoun', 'want'),
  way(
    ['commands'],
    ASKING,
    'help',
    'open',
    'list',
    'all',
    'speech',
    'read',
    'again',
    'screen',
    'front',
    'want',
  ),
);

export const STATUS = rule(
  { intent: 'status' },
  way(['status'], ASKING, 'howMuch', 'open', 'glasses', 'connect', 'detect'),
  way(['connected', ['glasses', 'is', 'what']], ASKING),
);

export const STOP = rule(
  { intent: 'stop' },
  way([['stop', 'off']], ACTIVITIES, 'all', 'enough', 'pause'),
  // Only alone: "बस पढ़ो" is "just read".
  way(['enough']),
  way(['end', ACTIVITIES]),
);

export const PAUSE = rule(
  { intent: 'pause' },
  way(['pause'], ACTIVITIES),
  way(['moment'], ACTIVITIES, 'pause'),
  way(['minutes', ['pause', 'stop']], ACTIVITIES, 'digits', 'to'),
  way(
    [
      ['moment', 'awhile'],
      ['pause', 'stop', 'off'],
    ],
    ACTIVITIES,
    'to',
  ),
);

export const RESUME = rule(
  { intent: 'resume' },
  way(['resume'], ACTIVITIES, 'again', 'ahead', 'front', 'to'),
  way(['again', ['start', 'on']], SPEAKING),
  way(['ahead', SPEAKING]),
);

export const REPEAT = rule(
  { intent: 'repeat' },
  way([['repeat', 'again']], SPEAKING, 'line', 'last', 'one', 'dative', 'pronoun'),
);

export const BACK = rule(
  { intent: 'back' },
  way(['back'], 'go', 'screen'),
  way([['previous', 'last'], 'screen'], 'go', 'back', 'to', 'open'),
);

export const LINES = [
  rule(
    { intent: 'next_line' },
    way(['next'], SPEAKING, 'line', 'go', 'to', 'one', 'resume'),
    way(['next', 'line', 'what'], 'is'),
    way(['skip', 'ahead']),
    way([['ahead', 'skip'], 'line'], SPEAKING, 'next', 'go', 'to', 'one'),
  ),
  rule(
    { intent: 'previous_line' },
    way(['previous'], SPEAKING, 'line', 'go', 'to', 'one', 'back', 'again', 'repeat'),
    way(['previous', 'line', 'what'], 'is'),
    // Not "this is the last line".
    pattern([['back', 'above', 'last'], 'line'], [...SPEAKING, 'do', 'go', 'to', 'one']),
  ),
];

export const PACE = [
  rule(
    { intent: 'slower' },
    way(['tooFast'], 'is', 'speaking', 'speed'),
    way(['tooFast', ['slow', 'less']], PACING, 'is', 'speaking'),
    way(['slow'], PACING, 'more'),
    way(['speed', 'less'], PACING, 'speaking', 'more'),
  ),
  rule(
    { intent: 'faster' },
    way(['tooSlow'], 'is', 'speaking', 'speed'),
    way(['tooSlow', ['fast', 'hurry', 'more']], PACING, 'is', 'speaking'),
    way(['fast'], PACING, 'more'),
    way(['hurry', [...SPEAKING, 'more']], 'to'),
    way(['speed', 'more'], PACING, 'speaking'),
  ),
];

export const TRY_AGAIN = rule(
  { intent: 'try_again' },
  way(['try', 'again'], 'connect', 'one'),
  way(['retry']),
);

export const UNDO = rule(
  { intent: 'undo' },
  way(['undo'], 'last', 'previous', 'money', 'number', 'one'),
  way(
    [
      ['remove', 'delete', 'cancel'],
      ['last', 'previous'],
      ['money', 'number', 'one'],
    ],
    'dative',
  ),
);

export const KEYBOARD = rule({ intent: 'keyboard' }, way(['keyboard'], GOING));
export const SAVE = rule({ intent: 'save' }, way(['save']));
export const SKIP = rule({ intent: 'skip' }, way(['skip'], 'one', 'screen'));
export const CANCEL = rule({ intent: 'cancel' }, way(['cancel']));

const CONFIRMED: Kind[] = ['save', 'delete', 'remove', 'clear', 'call', 'phone'];
const READ_BACK: Kind[] = ['is', 'my', 'name', 'number', 'all'];

/** No comes first: where an answer could be either, refusing does no harm. */
export const ANSWERS = [
  rule(
    { intent: 'no' },
    way([['no', 'wrong']], READ_BACK, 'change', 'again', 'try', 'cancel', 'say', 'pause'),
    way(['not', 'correct'], READ_BACK, 'no'),
    way(['no', 'not'], READ_BACK, CONFIRMED, 'one', 'wrong'),
    way(['not', 'my', ['name', 'number']], 'is', 'no'),
  ),
  rule(
    { intent: 'yes' },
    way([['yes', 'okay']], 'is'),
    way(['correct'], READ_BACK, 'yes', 'okay'),
    way(['yes'], CONFIRMED, READ_BACK, 'correct', 'okay', 'resume', 'one', 'dial'),
  ),
];

const THE_CALL: Kind[] = ['call', 'phone'];
const ENDING_A_CALL = [
  way(['hangUp'], THE_CALL, 'dative', 'line', 'excuse'),
  way([['end', 'off', 'stop', 'cancel', 'putDown', 'reject'], THE_CALL], 'dative', 'excuse'),
];

export const RINGING = [
  rule(
    { intent: 'answer' },
    way(['answer'], THE_CALL, 'yes', 'okay', 'dative', 'take'),
    way([['lift', 'take', 'connect'], THE_CALL], 'yes', 'okay', 'dative'),
    // Not with "this", which could be any thing to pick up.
    pattern(['lift'], ['do', 'yes', 'okay']),
  ),
  rule(
    { intent: 'reject' },
    way([['reject', 'cancel']], THE_CALL, 'dative', 'excuse'),
    ...ENDING_A_CALL,
  ),
];

export const HANG_UP = rule({ intent: 'hang_up' }, way(['end']), ...ENDING_A_CALL);
