import { View } from 'react-native';

import { CORNER, GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLive, useWords } from '../context';
import { SectionLabel } from '../primitives/SectionLabel';
import { capitalised, Words } from '../primitives/Words';

/** Longer text steps down a size, so that the buttons below stay where they are. */
const LONGEST_DISPLAY = 32;

export function Caption({ label, lines }: { label: string; lines: string[] }) {
  const styles = useStyles();
  const size = lines.length < 3 && lines.join('').length <= LONGEST_DISPLAY ? 'display' : 'title';
  return (
    <View style={styles.caption}>
      <SectionLabel>{label}</SectionLabel>
      {lines.map((line, index) => (
        <Words key={index} size={size} face="bold">
          {line}
        </Words>
      ))}
    </View>
  );
}

/** For people with some sight, and for a helper. No live region: the app has just said it. */
export function LastSaid() {
  const { sentences } = useLive('caption');
  return <Caption label={useWords().t('speech.lastSaid')} lines={sentences.map(capitalised)} />;
}

const useStyles = paletteStyles((palette) => ({
  caption: {
    flexGrow: 1,
    minHeight: 116,
    gap: GAP.xs,
    padding: GAP.lg,
    borderRadius: CORNER.lg,
    backgroundColor: palette.tint,
  },
}));
