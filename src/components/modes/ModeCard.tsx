import { type GestureResponderEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { GAP } from '@/theme/metrics';
import { outlinedCard, paletteStyles } from '@/theme/styles';

import { useLive, useMyna, useWords } from '../context';
import { IconTile } from '../primitives/Icon';
import { Touch } from '../primitives/Touch';
import { Words } from '../primitives/Words';

/** A key or a switch presses with no touches on Android, and with no click count in a browser. */
function isByFinger({ nativeEvent }: GestureResponderEvent): boolean {
  return Boolean(nativeEvent.changedTouches || (nativeEvent as { detail?: number }).detail);
}

/** One tap speaks the mode's name and a double tap starts it. Any other activation starts it. */
export function ModeCard({ mode }: { mode: 'things' | 'read' | 'faces' | 'walk' }) {
  const styles = useStyles();
  const { actions, navigation, speech, stores } = useMyna();
  const { screenReader } = useLive('system');
  const running = useStore(stores.mode, ({ active }) => active === mode);
  const { t, show } = useWords();
  const action = actions[mode];
  const about = t(running ? 'modes.running' : `modes.about.${mode}`);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .enabled(!screenReader)
    .runOnJS(true)
    .onStart(() => action.run(''));

  function onPress(event: GestureResponderEvent): void {
    // The second tap of a pair has already started the mode.
    if (!navigation.isOn(['modes'])) return;
    if (screenReader || !isByFinger(event)) action.run('');
    else void speech.say([speech.t(`screens.${mode}`), speech.t('modes.hint')], { topic: 'title' });
  }

  return (
    <GestureDetector gesture={doubleTap} touchAction="pan-y">
      <View collapsable={false} style={styles.grow}>
        <Touch
          label={`${show(action.label)}, ${about}`}
          onPress={onPress}
          style={[styles.grow, styles.card, running && styles.running]}
        >
          <IconTile name={action.icon} size={68} />
          <View style={styles.words}>
            <Words size="title" face="bold">
              {show(action.label)}
            </Words>
            <Words ink={running ? 'accent' : 'quiet'}>{about}</Words>
          </View>
        </Touch>
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles((palette) => ({
  grow: { flexGrow: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    padding: GAP.md,
    ...outlinedCard(palette),
  },
  running: { borderColor: palette.accent },
  words: { flex: 1, alignItems: 'flex-start', gap: GAP.xs },
}));
