import Svg, { Path } from 'react-native-svg';

import { MARK_INKS, MARK_SHAPES, MARK_SIDE } from '@/theme/mark';

/** Decorative: a screen reader passes over it. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`} aria-hidden>
      {MARK_SHAPES.map(({ part, ink, path }) => (
        <Path key={part} d={path} fill={MARK_INKS[ink]} />
      ))}
    </Svg>
  );
}
