import { type Language, LANGUAGES } from '@/i18n/languages';

import { ASKING, GOING } from './controlRules';
import type { Kind } from './lexicon';
import { rule, way } from './rule';

const NEARBY: Kind[] = ['around', 'front'];
const ERASING: Kind[] = ['delete', 'remove', 'clear'];
const CHOOSING: Kind[] = ['change', 'to', 'my', 'on', 'start', 'mode', 'dative', 'want'];

/** During a call, "who is this" is meant for the caller, so a mode must be named. */
export const MODES_BY_NAME = [
  rule({ intent: 'mode', arg: 'things' }, way(['things', 'mode'], GOING)),
  rule({ intent: 'mode', arg: 'read' }, way(['read', 'mode'], GOING)),
  rule({ intent: 'mode', arg: 'faces' }, way(['face', 'mode'], GOING)),
  rule({ intent: 'mode', arg: 'walk' }, way(['walk'], GOING)),
];

export const MODES = [
  rule(
    { intent: 'mode', arg: 'things' },
    way(['things'], GOING, ASKING, NEARBY, 'detect', 'find', 'all'),
    way(['things', 'mode', 'want'], 'to'),
    way([NEARBY, ['what', 'mode', 'detect']], GOING, ASKING, 'all'),
    way(['what', 'this'], 'is', 'say', 'detect'),
    way([['money', 'scene'], 'detect'], GOING),
    way(['money', ['what', 'howMuch'], 'this'], ASKING),
  ),
  rule(
    { intent: 'mode', arg: 'read' },
    way(['read'], GOING, 'text', 'say', 'front', 'my', 'help', 'all', 'pronoun', 'want'),
    way(['written', ['what', 'read', 'say']], ASKING, 'text', 'front', 'thing', 'detect'),
    way(['read', 'what', ['front', 'text']], ASKING),
    way(['read', 'text', 'thing'], 'to', 'my', 'say'),
    way(['text', ['mode', 'detect']], GOING),
  ),
  rule(
    { intent: 'mode', arg: 'faces' },
    way(['face'], GOING, 'detect', 'find', 'say', 'want'),
    way(['who', ['this', 'is', 'person', 'face', 'detect', ...NEARBY]], 'say', 'my', 'to', 'all'),
    way(['person', ['detect', 'mode']], GOING),
  ),
  rule(
    { intent: 'mode', arg: 'walk' },
    way(['walk'], GOING, 'help', 'my', 'pronoun', 'want'),
    way(['obstacle', ['detect', 'mode', 'say', 'start', 'on']], GOING),
  ),
];

export const SEEING = [
  rule(
    { intent: 'describe' },
    way(['describe'], ASKING, NEARBY, 'scene', 'all', 'things', 'full', 'pronoun', 'want', 'give'),
    way(['scene', ['say', 'what']], ASKING, NEARBY, 'full'),
    way(['full', NEARBY], ASKING),
  ),
  rule(
    (arg) => ({ intent: 'find', arg }),
    way(['thing', 'find'], 'my', 'one', 'to', 'help', 'say', NEARBY),
    way(['thing', 'where'], 'my', 'is', 'say', 'find', 'detect', 'go', NEARBY),
  ),
  rule(
    { intent: 'count_money' },
    way(['count', ['money', 'start', 'mode']], GOING, 'my', 'help', 'say', 'all', 'pronoun'),
  ),
  rule({ intent: 'total' }, way(['total'], ASKING, 'howMuch', 'money')),
];

export const RECORDS = [
  rule(
    { intent: 'clear_history' },
    way([ERASING, 'history'], 'all', 'my', 'to'),
    way(['clear', 'all']),
  ),
  rule({ intent: 'delete_all' }, way([ERASING, 'data'], 'all', 'my', 'to'), way(['delete', 'all'])),
  rule(
    { intent: 'enrol' },
    way(['enrol'], 'face', 'person', 'new', 'start', 'dative'),
    way(
      [
        ['add', 'save', 'remember', 'register'],
        ['face', 'person'],
      ],
      'new',
      'to',
    ),
    way(['new', 'face']),
  ),
  rule(
    { intent: 'add_contact' },
    way(
      [
        ['add', 'save'],
        ['contact', 'number'],
      ],
      'new',
      'phone',
      'one',
      'to',
    ),
    way(['new', 'contact']),
  ),
  rule({ intent: 'register' }, way(['register'], 'again', 'start', 'new', 'open', 'speech', 'to')),
];

export const SCREENS = [
  rule(
    { intent: 'open', arg: 'modes' },
    way(['home'], GOING, 'back'),
    way(['mode', ['open', 'screen', 'list']], GOING),
  ),
  rule(
    { intent: 'open', arg: 'calls' },
    way([['calls', 'contact']], GOING, 'my', 'all'),
    way(
      [
        ['call', 'contact'],
        ['open', 'screen'],
      ],
      GOING,
      'my',
      'list',
    ),
  ),
  rule({ intent: 'open', arg: 'history' }, way(['history'], GOING, 'my')),
  rule({ intent: 'open', arg: 'settings' }, way(['settings'], GOING, 'my')),
  rule({ intent: 'open', arg: 'connect' }, way(['connect'], GOING, 'glasses', 'my', 'again')),
  rule(
    { intent: 'open', arg: 'people' },
    way(['saved', ['face', 'person']], GOING, 'my', 'all', 'list'),
    way(['list', ['face', 'person'], 'open'], GOING, 'my'),
    way(['person', ['open', 'screen']], GOING),
  ),
  rule({ intent: 'open', arg: 'about' }, way(['about'], GOING, 'say')),
  rule(
    { intent: 'list' },
    way(
      ['list'],
      'read',
      'say',
      'open',
      'all',
      'my',
      'to',
      'contact',
      'face',
      'person',
      'history',
      'name',
    ),
    way(
      [
        ['read', 'say'],
        ['contact', 'history'],
      ],
      'all',
      'my',
    ),
  ),
];

export const SETTINGS = [
  rule(
    { intent: 'script', arg: 'auto' },
    way(['auto'], CHOOSING, 'script', 'read', 'detect'),
    way(['script', 'detect']),
  ),
  rule(
    (language) => ({ intent: 'script', arg: LANGUAGES[language as Language].script }),
    way(['tongue', ['script', 'read']], CHOOSING, 'text', 'say', 'language'),
  ),
  rule({ intent: 'script', arg: 'Latn' }, way(['latin'], CHOOSING, 'script', 'read')),
  rule({ intent: 'script', arg: 'Deva' }, way(['devanagari'], CHOOSING, 'script', 'read')),
  rule({ intent: 'script', arg: 'Guru' }, way(['gurmukhi'], CHOOSING, 'script', 'read')),
  rule(
    (language) => ({ intent: 'language', arg: language as Language }),
    way(['tongue'], CHOOSING, 'language', 'say', 'speech'),
  ),
  ...(['brief', 'full'] as const).map((arg) =>
    rule({ intent: 'verbosity', arg }, way([arg], CHOOSING, 'verbosity', 'say', 'speech')),
  ),
  ...(['navy', 'light', 'yellow'] as const).map((arg) =>
    rule({ intent: 'theme', arg }, way([arg, ['theme', 'mode', 'screen']], CHOOSING)),
  ),
  ...(['off', 'on'] as const).flatMap((arg) => {
    const switched: Kind[] = arg === 'on' ? ['on', 'start'] : ['off', 'stop'];
    return [
      rule(
        { intent: 'online_describe', arg },
        way(['online', 'describe', switched], 'change', 'scene', 'dative'),
      ),
      rule(
        { intent: 'online_speech', arg },
        way(['online', 'speech', switched], 'change', 'detect', 'dative'),
      ),
    ];
  }),
];
