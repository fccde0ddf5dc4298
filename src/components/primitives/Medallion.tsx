import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { paletteStyles, usePalette } from '@/theme/styles';

import { useLargeText } from '../context';

const GLOW = 152;
const DISC = 92;

interface MedallionProps {
  ink?: 'accent' | 'warning';
  children: ReactNode;
}

/** A ringed emblem over a soft glow. */
export function Medallion({ ink = 'accent', children }: MedallionProps) {
  const colour = usePalette()[ink];
  const styles = useStyles();
  const id = useId();
  if (useLargeText()) return null;

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={GLOW} height={GLOW} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0.4" stopColor={colour} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colour} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={GLOW / 2} cy={GLOW / 2} r={GLOW / 2} fill={`url(#${id})`} />
      </Svg>
      <View style={[styles.disc, { borderColor: colour }]}>{children}</View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  glow: {
    width: GLOW,
    height: GLOW,
    marginVertical: -GAP.lg,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    borderWidth: STROKE,
    backgroundColor: palette.tint,
  },
}));
