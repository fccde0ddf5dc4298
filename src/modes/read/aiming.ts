import type { MessageKey } from '@/i18n';
import type { Edge, TextSurvey } from '@/ports/vision';

/** What to tell the wearer so that the next picture is better; empty when this one will do. */
export function adviceFor(survey: TextSurvey): MessageKey[] {
  if (survey.found === 'nothing') return ['read.noText', 'aim.holdUp'];
  if (survey.found === 'unreadable') {
    const advice = {
      small: ['aim.closer', 'aim.small'],
      blurred: ['aim.still', 'aim.blurred'],
      'unknown-script': ['read.unknownScript'],
    } satisfies Record<typeof survey.reason, MessageKey[]>;
    return advice[survey.reason];
  }
  const cuts = (...edges: Edge[]) => edges.every((edge) => survey.cutOff.includes(edge));
  if (cuts('left', 'right') || cuts('top', 'bottom')) return ['aim.cut.both', 'aim.back'];
  const [edge] = survey.cutOff;
  return edge ? [`aim.cut.${edge}`, `aim.move.${edge}`] : [];
}
