import { View } from 'react-native';

import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { Row } from './Row';

interface OptionsProps {
  label: string;
  options: { id: string; title: string; label?: string; checked: boolean; onPress(): void }[];
  /** Any number may be chosen. */
  several?: boolean;
  /** Two to a line where they fit. */
  paired?: boolean;
}

export function Options({ label, options, several, paired }: OptionsProps) {
  const styles = useStyles();
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ id, ...option }) => (
        <View key={id} style={[styles.cell, { minWidth: paired ? '48%' : '100%' }]}>
          <Row {...option} role={several ? 'checkbox' : 'radio'} />
        </View>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(() => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
