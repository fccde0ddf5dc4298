import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Statement } from '../primitives/Statement';

/** Left uncaught, a screen's error would end the process, and Walk with it. */
export function BrokenScreen({ retry }: ErrorBoundaryProps) {
  const { speech } = useMyna();
  const { t } = useWords();
  useEffect(() => void speech.say(speech.t('brokenScreen'), { topic: 'title' }), [speech]);

  return (
    <SafeAreaView style={useStyles().screen}>
      <Statement
        icon="alert"
        ink="warning"
        title={t('link.state.error')}
        details={[t('brokenScreen')]}
      />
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
