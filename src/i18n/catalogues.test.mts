import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { wordsOf } from '@/voice/grammar/text';
import { matchName } from '@/voice/matchName';
import { understand } from '@/voice/understand';

import { CATALOGUES } from './catalogues';
import { LANGUAGE_CODES, LANGUAGES } from './languages';
import { scriptRuns } from './scripts';

const PLACEHOLDER = /\{\{.*?\}\}/g;

/** What each label means when it is said aloud, by the state that it is heard in. */
const MEANINGS = {
  idle: {
    'screens.connect': 'open connect',
    'screens.calls': 'open calls',
    'screens.history': 'open history',
    'screens.settings': 'open settings',
    'screens.people': 'open people',
    'screens.about': 'open about',
    'screens.things': 'mode things',
    'screens.read': 'mode read',
    'screens.faces': 'mode faces',
    'screens.walk': 'mode walk',
    'actions.help': 'help',
    'actions.stop': 'stop',
    'actions.back': 'back',
    'actions.cancel': 'cancel',
    'actions.status': 'status',
    'actions.next': 'next_line',
    'actions.previous': 'previous_line',
    'actions.save': 'save',
    'actions.tryAgain': 'try_again',
    'actions.pause': 'pause',
    'actions.resume': 'resume',
    'actions.repeat': 'repeat',
    'actions.nextLine': 'next_line',
    'actions.previousLine': 'previous_line',
    'actions.faster': 'faster',
    'actions.slower': 'slower',
    'actions.describe': 'describe',
    'actions.countMoney': 'count_money',
    'actions.total': 'total',
    'actions.undo': 'undo',
    'actions.enrol': 'enrol',
    'actions.rename': 'edit',
    'actions.edit': 'edit',
    'actions.delete': 'delete',
    'actions.list': 'list',
    'actions.addContact': 'add_contact',
    'actions.emergency': 'dial 112',
    'actions.clearHistory': 'clear_history',
    'actions.register': 'register',
    'actions.deleteAll': 'delete_all',
    'examples.find': 'find bottle',
    'verbosity.brief': 'verbosity brief',
    'verbosity.full': 'verbosity full',
    'scripts.auto': 'script auto',
  },
  ringing: { 'actions.answer': 'answer', 'actions.reject': 'reject' },
  in_call: { 'actions.hangUp': 'hang_up' },
  confirm: {
    'actions.yes': 'yes',
    'actions.no': 'no',
    'actions.allow': 'yes',
    'actions.repeat': 'repeat',
    'actions.back': 'back',
  },
};

/** The sentences that tell the wearer to say or press each label. */
const QUOTED_IN = {
  'actions.listen': ['form.offerKeyboard', 'form.chooseOnScreen'],
  'actions.help': ['voice.notHere', 'voice.notUnderstood'],
  'actions.yes': ['dialogue.yesOrNo'],
  'actions.no': ['dialogue.yesOrNo'],
  'actions.repeat': ['dialogue.help'],
  'actions.back': ['dialogue.help'],
  'actions.stop': ['permissions.notifications'],
  'actions.hangUp': ['permissions.notifications', 'calls.microphoneLost'],
  'actions.tryAgain': [
    'link.advice.silent',
    'link.advice.denied',
    'link.advice.unstable',
    'remote.tryAgain',
    'read.tryAgain',
  ],
  'actions.describe': ['describe.consent'],
  'actions.openSettings': ['calls.denied'],
  'examples.find': ['things.sayWhat'],
  'screens.calls': ['calls.denied'],
  'screens.walk': ['walk.lost'],
};

function leaves(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : leaves(value, `${prefix}${key}.`),
  );
}

function placeholdersOf(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join();
}

for (const language of LANGUAGE_CODES) {
  for (const file of ['messages', 'things']) {
    describe(`${language}/${file}.json`, () => {
      const english = Object.fromEntries(leaves(CATALOGUES.en[file]));
      const own = Object.fromEntries(leaves(CATALOGUES[language][file]));

      function keysWhere(isFaulty) {
        return Object.keys(english).filter((key) => key in own && isFaulty(own[key], english[key]));
      }

      it('has the keys that English has', () => {
        const missing = Object.keys(english).filter((key) => !(key in own));
        const extra = Object.keys(own).filter((key) => !(key in english));
        assert.deepEqual({ missing, extra }, { missing: [], extra: [] });
      });

      it('has the placeholders that English has', () => {
        const differing = keysWhere(
          (text, source) => placeholdersOf(text) !== placeholdersOf(source),
        );
        assert.deepEqual(differing, []);
      });

      it('has no empty string', () => {
        const empty = keysWhere((text) => text.trim() === '');
        assert.deepEqual(empty, []);
      });

      // A stray letter of a neighbouring script would switch the voice in mid-sentence.
      it('puts words in its own script, and in no other Indian one', () => {
        const foreign = keysWhere(
          (text, source) =>
            /[a-z]/i.test(source.replace(PLACEHOLDER, '')) &&
            scriptRuns(text).some(({ script }) => script !== LANGUAGES[language].script),
        );
        assert.deepEqual(foreign, []);
      });
    });
  }
}

for (const language of LANGUAGE_CODES) {
  describe(`${language}: what the wearer is told to say`, () => {
    const own = Object.fromEntries(leaves(CATALOGUES[language].messages));

    function meaningOf(text, state) {
      const { intent, arg = '' } = understand(text, language, state);
      return `${intent} ${arg}`.trim();
    }

    function spoken(key) {
      return ` ${wordsOf(own[key]).join(' ')} `;
    }

    /** The meanings of a sentence's single words and pairs of words. */
    function offeredBy(key) {
      return wordsOf(own[key])
        .flatMap((word, at, words) => [word, words.slice(at, at + 2).join(' ')])
        .map((phrase) => meaningOf(phrase, 'confirm'));
    }

    it('is understood as the command that it names', () => {
      const misheard = Object.entries(MEANINGS)
        .flatMap(([state, labels]) =>
          Object.entries(labels).map(([key, want]) => ({
            key,
            want,
            got: meaningOf(own[key], state),
          })),
        )
        .filter(({ want, got }) => want !== got);
      assert.deepEqual(misheard, []);
    });

    it('is worded as on its button', () => {
      const reworded = Object.entries(QUOTED_IN).flatMap(([label, sentences]) =>
        sentences.filter((key) => !spoken(key).includes(spoken(label))),
      );
      assert.deepEqual(reworded, []);
    });

    it('includes words for skip and keyboard, which have no button', () => {
      assert.ok(offeredBy('dialogue.skipToKeep').includes('skip'));
      assert.ok(offeredBy('dialogue.help').includes('keyboard'));
    });

    // English needs no case ending on a name, so its help describes these instead of quoting them.
    if (language !== 'en') {
      it('shows by a working example how to name a person', () => {
        const people = [{ name: 'Ravi' }, { name: 'Imran' }];
        const intents = { call: 'call', edit: 'edit', rename: 'edit', delete: 'delete' };
        const failing = Object.keys(intents).filter((key) => {
          const { intent, arg } = understand(own[`examples.${key}`], language, 'idle');
          return intent !== intents[key] || !matchName(arg, people).sure;
        });
        assert.deepEqual(failing, []);
      });
    }
  });
}
