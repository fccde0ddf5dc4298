import { z } from 'zod';

function numberFrom(least: number, most: number) {
  const error = `must be a number from ${least} to ${most}`;
  return z.coerce.number<number | string>({ error }).min(least).max(most);
}

const WHOLE = 'must be a whole number';

const settingsSchema = z
  .object({
    // Given an empty host, Node would listen on every interface.
    host: z.string().trim().min(1, 'must be an address to listen on').default('127.0.0.1'),
    port: numberFrom(0, 65535).int(WHOLE).default(8787),
    threads: numberFrom(1, 64).int(WHOLE).default(1),
    // The app waits 8 s, and the picture has to travel.
    timeout: numberFrom(0.1, 600).default(7),
    chatUrl: z
      .url({
        protocol: /^https?$/,
        error: 'must be an address such as http://127.0.0.1:8080/v1',
        abort: true,
      })
      .regex(/^[^@?#]+$/, 'must have no user name, password, query or fragment')
      .overwrite((url) => url.replace(/(\/chat\/completions)?\/*$/, ''))
      .optional(),
    chatModel: z.string().trim().optional(),
    chatTimeout: numberFrom(0.1, 600).default(6),
  })
  .refine(({ chatUrl, chatModel }) => Boolean(chatUrl) === Boolean(chatModel), {
    path: ['chatUrl'],
    error: 'and --chat-model must be given together',
  })
  .refine(({ chatUrl, chatTimeout, timeout }) => !chatUrl || chatTimeout < timeout, {
    path: ['chatTimeout'],
    error: 'must be less than --timeout',
  });

export type GivenSettings = z.input<typeof settingsSchema>;
export type Settings = z.output<typeof settingsSchema>;

/** Fills in the defaults. Throws with a line for each bad setting, named as its option. */
export function checkSettings(given: GivenSettings): Settings {
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  const optionOf = (key: PropertyKey) => `--${String(key).replace(/[A-Z]/g, '-$&').toLowerCase()}`;
  throw new Error(
    error.issues.map(({ path, message }) => `${optionOf(path[0])} ${message}`).join('\n'),
  );
}
