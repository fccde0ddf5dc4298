import { type Script, SCRIPTS } from '@/ports/vision';

import { type Language, LANGUAGE_CODES, LANGUAGES } from './languages';

const INDIAN_SCRIPTS = SCRIPTS.filter((script) => script !== 'Latn');
const STRETCHES = new RegExp(
  INDIAN_SCRIPTS.map((script) => `(\\p{Script=${script}}+)`).join('|'),
  'gu',
);

interface ScriptRun {
  text: string;
  /** Null for digits and signs alone. */
  script: Script | null;
}

/** Cuts text only between two Indian scripts: their voices and fonts all cope with Latin. */
export function scriptRuns(text: string): ScriptRun[] {
  const starts: { at: number; script: Script }[] = [];
  for (const match of text.matchAll(STRETCHES)) {
    const script = INDIAN_SCRIPTS[match.indexOf(match[0], 1) - 1];
    if (script !== starts.at(-1)?.script)
      starts.push({ at: starts.length ? match.index : 0, script });
  }
  if (!starts.length) return [{ text, script: /[a-z]/i.test(text) ? 'Latn' : null }];
  return starts.map(({ at, script }, index) => ({
    text: text.slice(at, starts[index + 1]?.at),
    script,
  }));
}

/** The wearer's language where it uses the script, else the script's most spoken one. */
export function languageFor(script: Script | null, preferred: Language): Language {
  if (LANGUAGES[preferred].script === script) return preferred;
  return LANGUAGE_CODES.find((code) => LANGUAGES[code].script === script) ?? preferred;
}
