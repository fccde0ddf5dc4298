import type { ErrorBoundaryProps } from 'expo-router';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Statement } from '../primitives/Statement';

/** Left uncaught, a screen's error would end the process, and Walk with it. */
export function BrokenScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useWords();
  return (
    <SafeAreaView style={useStyles().screen}>
      <Statement icon="alert" ink="warning" title={t('link.state.error')} details={[]} />
      <ButtonRow>
        <Button
          action={{ label: 'actions.tryAgain', icon: 'refresh', run: retry }}
          look="filled"
          shape="huge"
        />
      </ButtonRow>
    </SafeAreaView>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, padding: GAP.lg, backgroundColor: palette.ground },
}));
