import { z } from 'zod';

import { type Language, LANGUAGES } from '@/i18n/languages';
import type { Picture } from '@/ports/vision';

import { readJson } from '../modules/remote/readJson';
import type { Settings } from './settings';

/** Indian scripts take several tokens a word. */
const MOST_TOKENS = 400;
const LONGEST_ANSWER = 600;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({ message: z.object({ content: z.string() }), finish_reason: z.string().nullish() }),
    )
    .min(1),
});

type Fault = 'unreachable' | 'refused' | 'slow' | 'unusable' | 'wrong-script';

export type Chat = ReturnType<typeof createChat>;

function promptFor(language: Language): string {
  const { englishName, ownName } = LANGUAGES[language];
  const tongue = language === 'en' ? englishName : `${englishName} (${ownName}), in its own script`;
  return [
    `Describe this picture in two short sentences in ${tongue}.`,
    'Say only what is clearly there, and where.',
    'Do not name people, give the value of money, or call anything safe.',
  ].join(' ');
}

/** By most of its letters, since a description may quote a sign. */
function isWrittenIn(language: Language, text: string): boolean {
  const own = new RegExp(`\\p{Script_Extensions=${LANGUAGES[language].script}}`, 'u');
  const letters = text.match(/[\p{L}\p{M}]/gu) ?? [];
  return letters.filter((letter) => own.test(letter)).length > letters.length / 2;
}

function judge(completion: unknown, language: Language): { text: string } | Fault {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  // A sentence that was cut short may mean something else.
  if (!choice || choice.finish_reason === 'length') return 'unusable';
  const text = choice.message.content
    .replace(/^[^]*<\/think>|[*#`]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!text || text.length > LONGEST_ANSWER) return 'unusable';
  return isWrittenIn(language, text) ? { text } : 'wrong-script';
}

/** The operator's chat-completions server. */
export function createChat({ chatUrl, chatModel, chatTimeout }: Settings) {
  const timeoutMs = Math.round(chatTimeout * 1000);
  let last: 'untried' | 'answered' | Fault = 'untried';

  async function ask({ jpeg }: Picture, language: Language): Promise<{ text: string } | Fault> {
    const url = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
    const content = [
      { type: 'image_url', image_url: { url } },
      { type: 'text', text: promptFor(language) },
    ];
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(`${chatUrl}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        model: chatModel,
        messages: [{ role: 'user', content }],
        max_tokens: MOST_TOKENS,
        temperature: 0,
        stream: false,
      }),
      // A picture goes only to the address that the operator gave.
      redirect: 'manual',
      signal,
    }).catch(() => null);
    const completion = response && (await readJson(response).catch(() => null));
    if (signal.aborted) return 'slow';
    if (!response) return 'unreachable';
    return response.ok ? judge(completion, language) : 'refused';
  }

  return {
    timeoutMs,
    state: () => ({ model: chatModel, last }),
    isWorking: () => last === 'untried' || last === 'answered',

    /** Null when there is no answer fit to be spoken. */
    async describe(picture: Picture, language: Language): Promise<string | null> {
      const reply = await ask(picture, language);
      const outcome = typeof reply === 'string' ? reply : 'answered';
      if (outcome !== last) console.error(`Chat server: ${outcome}`);
      last = outcome;
      return typeof reply === 'string' ? null : reply.text;
    },
  };
}
