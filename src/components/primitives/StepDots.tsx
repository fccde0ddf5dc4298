import { View } from 'react-native';

import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

export function StepDots({ done, total, label }: { done: number; total: number; label: string }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < done && styles.done, index === done - 1 && styles.latest]}
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: GAP.sm },
  dot: {
    width: 12,
    height: 12,
    borderRadius: CORNER.pill,
    borderWidth: STROKE,
    borderColor: palette.border,
  },
  done: { borderColor: palette.accent, backgroundColor: palette.accent },
  latest: { width: 32 },
}));
