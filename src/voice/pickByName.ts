import type { Dialogue } from './dialogue';
import { matchName } from './matchName';

/** The one meant by a spoken name. Any doubt becomes a question, so nobody is picked by a guess. */
export async function pickByName<T extends { name: string }>(
  dialogue: Dialogue,
  heard: string,
  candidates: readonly T[],
): Promise<T | 'no-match' | 'declined'> {
  const { sure, close } = matchName(heard, candidates);
  if (sure) return sure;
  for (const candidate of close) {
    const meant = await dialogue.confirm((t) => t('dialogue.didYouMean', { name: candidate.name }));
    if (meant) return candidate;
    if (meant === null) break;
  }
  return close.length ? 'declined' : 'no-match';
}
