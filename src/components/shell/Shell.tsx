import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { paletteStyles } from '@/theme/styles';

import { CallCover } from '../calls/CallCover';
import { useLive, useRightToLeft } from '../context';
import { Dock } from './Dock';
import { OutOfReach } from './OutOfReach';
import { QuestionCover } from './QuestionCover';
import { useRouteSync } from './useRouteSync';

/** The routes, whatever covers them, and the dock that nothing covers. */
export function Shell() {
  const styles = useStyles();
  const { theme } = useLive('settings');
  const { open: question } = useLive('question');
  const { phase } = useLive('call');
  const { party: dialling } = useLive('dialling');
  const animation = useReducedMotion() ? 'none' : 'fade';
  const direction = useRightToLeft() ? 'rtl' : 'ltr';
  const calling = phase !== 'idle' || dialling !== null;
  const covered = calling || question !== null;
  useRouteSync();

  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar style={theme === 'light' ? 'dark' : 'light'} />
      <SafeAreaView style={[styles.fill, { direction }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <OutOfReach when={covered}>
              <Stack
                screenOptions={{ headerShown: false, animation, contentStyle: styles.ground }}
              />
            </OutOfReach>
            {calling && <CallCover />}
            {question && <QuestionCover question={question} />}
          </View>
          <Dock />
        </KeyboardAvoidingView>
      </SafeAreaView>
    </GestureHandlerRootView>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
}));
