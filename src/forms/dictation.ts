import anyAscii from 'any-ascii';

import { localDigits, toE164 } from '@/calls/phoneNumber';
import { type MessageKey, render } from '@/i18n';
import { LANGUAGE_CODES, languageOf, LANGUAGES } from '@/i18n/languages';
import type { Basics } from '@/speech';
import { digitByDigit } from '@/speech/utterances';
import type { FieldId } from '@/stores/conversation';
import type { Inquiry, Verdict } from '@/voice/dialogue';
import type { Intent } from '@/voice/intents';
import { spokenDigits } from '@/voice/spokenDigits';
import { spokenName } from '@/voice/spokenName';
import { understand } from '@/voice/understand';

import type { Checked } from './checks';

export interface Field {
  id: FieldId;
  question: MessageKey;
  check(text: string): Checked;
  /** Runs when a paged form moves past this field. */
  onAccepted?(value: string): Promise<void>;
}

/** Each keeps what the field already holds. */
const KEEPING: Intent[] = ['skip', 'next_line', 'save', 'yes'];

/** The sign, or the word as any of the scripts spells it. */
const PLUS = /\+|\bpi?l[au]?s/i;

/** Whether more digits could still make it a number: ten, after any 0 or country code. */
function isUnfinished(digits: string): boolean {
  return digits.replace(/^(\+91|\+\d{0,3}|0091|91|0)/, '').length < 10;
}

/** How one field is asked for, and what is made of the answer. */
export function inquiryFor(
  { stores, speech, t }: Basics,
  field: Field,
  signal: AbortSignal,
): Inquiry {
  const language = () => stores.language.getState().chosen;
  const { region, values } = stores.draft.getState();
  const held = values[field.id] ?? '';
  const unheard = { error: t('dialogue.unheard') };
  let pieces: string[] = [];

  function readBack(value: string): string {
    if (field.id === 'phone') return digitByDigit(localDigits(value, region));
    const code = field.id === 'language' && languageOf(value);
    return code ? t(`languages.${code}`) : value;
  }

  function verdictOn(text: string): Verdict {
    const checked = field.check(text);
    return 'error' in checked
      ? { error: render(checked.error, t) }
      : { ...checked, readBack: readBack(checked.value) };
  }

  function judgePiece(piece: string): Verdict {
    // A whole number said after a false start stands alone.
    const afresh =
      piece.startsWith('+') || (toE164(piece, region) && !toE164(pieces.join('') + piece, region));
    pieces = afresh ? [piece] : [...pieces, piece];
    const digits = pieces.join('');
    if (toE164(digits, region) || !isUnfinished(digits)) return verdictOn(digits);
    return { more: t('dialogue.goOn', { digits: digitByDigit(piece) }) };
  }

  function judge(alternatives: string[] | null): Verdict {
    const digits = pieces.join('');
    if (!alternatives) return digits ? verdictOn(digits) : unheard;
    const [answer, command] = (['confirm', 'idle'] as const).map((state) =>
      understand(alternatives[0], language(), state),
    );
    if (KEEPING.includes(answer.intent) || KEEPING.includes(command.intent))
      return verdictOn(digits || held);
    if (field.id === 'language')
      return command.intent === 'language' ? verdictOn(command.arg) : unheard;
    if (field.id === 'name')
      return answer.intent === 'no' ? unheard : verdictOn(spokenName(alternatives[0], language()));
    if (command.intent === 'undo' && pieces.length > 1) {
      pieces.pop();
      return { more: t('dialogue.goOn', { digits: digitByDigit(pieces.join('')) }) };
    }
    const piece = alternatives.map((text) => spokenDigits(text, language())).find(Boolean);
    return piece ? judgePiece(PLUS.test(anyAscii(alternatives[0])) ? `+${piece}` : piece) : unheard;
  }

  function pose(): Promise<unknown> {
    pieces = [];
    if (field.id !== 'language')
      return speech.say([t(field.question), held !== '' && t('dialogue.skipToKeep')], { signal });
    // The question comes last, since an answer given during the list would be taken for its echo.
    const offers = LANGUAGE_CODES.map((code) =>
      speech.say(LANGUAGES[code][speech.hasVoice(code) ? 'ownName' : 'englishName'], {
        language: code,
        signal,
      }),
    );
    return Promise.all([...offers, speech.say(t(field.question), { signal })]);
  }

  return { pose, judge, signal };
}
