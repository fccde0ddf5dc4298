import { View } from 'react-native';

import { CORNER, GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLargeText, useLive, useMyna, useWords } from '../context';
import { Button } from '../primitives/Button';
import { Words } from '../primitives/Words';

export function RateStepper() {
  const styles = useStyles();
  const { actions } = useMyna();
  const { speechRate } = useLive('settings');
  const { t } = useWords();
  const large = useLargeText();

  return (
    <View style={[styles.line, large && styles.column]}>
      <Button action={actions.slower} shape="icon" />
      <View accessible style={styles.value}>
        <Words face="bold" centred>
          {t('settings.rate')}
        </Words>
        <Words face="mono" ink="accent" centred>{`${speechRate.toFixed(2)}×`}</Words>
      </View>
      <Button action={actions.faster} shape="icon" />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: { flexDirection: 'row', gap: GAP.sm },
  column: { flexDirection: 'column' },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: GAP.md,
    borderRadius: CORNER.lg,
    backgroundColor: palette.tint,
  },
}));
