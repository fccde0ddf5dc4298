import type { Command } from '../intents';
import { fit, type Need, type Pattern, pattern } from './pattern';
import type { Sentence } from './sentence';

/** A command, or how to make it from the thing or language that was named. */
type Outcome = Command | ((value: string) => Command);

export interface Rule {
  outcome: Outcome;
  ways: Pattern[];
}

/** One way to say a command: what it needs, and what else may be said with it. */
export function way(needs: Need[], ...allows: Need[]): Pattern {
  return pattern(needs, ['do', 'this', ...allows.flat()]);
}

export function rule(outcome: Outcome, ...ways: Pattern[]): Rule {
  return { outcome, ways };
}

/** The command of the first rule that accounts for the whole sentence. */
export function applyRules(rules: Rule[], sentence: Sentence): Command | null {
  for (const { outcome, ways } of rules) {
    for (const candidate of ways) {
      const spans = fit(candidate, sentence);
      if (!spans) continue;
      if (typeof outcome !== 'function') return outcome;
      // "Hindi to Tamil" names two, and free word order cannot tell which is wanted.
      const [value, ...others] = new Set(spans.flatMap((span) => span.value ?? []));
      if (others.length === 0) return outcome(value);
    }
  }
  return null;
}
