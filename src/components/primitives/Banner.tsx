import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLargeText } from '../context';
import { Icon } from './Icon';
import { Words } from './Words';

/** A standing problem, with what to do about it. */
export function Banner({ text, children }: { text: string; children?: ReactNode }) {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View style={styles.banner}>
      <View style={styles.message}>
        {!large && <Icon name="warning" ink="warning" />}
        <Words>{text}</Words>
      </View>
      {children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  banner: {
    gap: GAP.md,
    padding: GAP.md,
    borderRadius: CORNER.lg,
    borderWidth: STROKE,
    borderColor: palette.warning,
    backgroundColor: palette.card,
  },
  message: { flexDirection: 'row', gap: GAP.md },
}));
