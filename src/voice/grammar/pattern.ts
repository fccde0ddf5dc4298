import type { Kind } from './lexicon';
import type { Sentence, Span } from './sentence';

/** A kind, or a choice of kinds. */
export type Need = Kind | Kind[];

/** Words in any order: one for each need, and beyond those only the allowed kinds. */
export interface Pattern {
  needs: Kind[][];
  allows: Kind[];
}

export function pattern(needs: Need[], allows: Kind[] = []): Pattern {
  return {
    needs: needs.map((need) => [need].flat()),
    allows: ['myna', 'polite', ...needs.flat(), ...allows],
  };
}

/** The phrases that account for every word from `start` to `end`, or null if none do. */
export function fit(
  { needs, allows }: Pattern,
  { spans, kinds }: Sentence,
  start = 0,
  end = spans.length,
): Span[] | null {
  if (!needs.every((need) => need.some((kind) => kinds.has(kind)))) return null;
  const allMet = (1 << needs.length) - 1;
  const deadEnds = new Set<number>();

  function walk(at: number, met: number): Span[] | null {
    if (at === end) return met === allMet ? [] : null;
    const place = at * (allMet + 1) + met;
    if (deadEnds.has(place)) return null;
    for (const span of spans[at]) {
      if (span.end > end || !allows.includes(span.kind)) continue;
      const meets = needs.findIndex((need) => need.includes(span.kind));
      const rest = walk(span.end, meets < 0 ? met : met | (1 << meets));
      if (rest) return [span, ...rest];
    }
    deadEnds.add(place);
    return null;
  }

  return walk(start, 0);
}
