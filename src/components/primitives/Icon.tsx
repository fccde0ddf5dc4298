import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { CORNER } from '@/theme/metrics';
import type { Ink } from '@/theme/palettes';
import { paletteStyles, usePalette } from '@/theme/styles';

import { useLargeText, useRightToLeft } from '../context';

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

export function Icon({ name, size = 28, ink = 'accent' }: IconProps) {
  const palette = usePalette();
  const styles = useStyles();
  const mirrored = useRightToLeft() && /-(back|forward)$/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={palette[ink]}
      style={mirrored && styles.mirrored}
    />
  );
}

/** An icon on a tinted tile, as at the start of a row. */
export function IconTile({ size = 44, ...icon }: IconProps) {
  const styles = useStyles();
  if (useLargeText()) return null;
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon {...icon} size={size * 0.58} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
    backgroundColor: palette.tint,
  },
}));
