import { View } from 'react-native';

import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLargeText, useLive, useMyna, useWords } from '../context';
import { Icon } from '../primitives/Icon';
import { Touch } from '../primitives/Touch';
import { Words } from '../primitives/Words';

/** Listen and Help, along the bottom edge of every screen. */
export function Dock() {
  const styles = useStyles();
  const { listen, actions } = useMyna();
  const { status, attentive } = useLive('hearing');
  const { t, show } = useWords();
  const large = useLargeText();
  const deaf = status === 'denied' || status === 'unavailable' || status === 'lost';
  const caption = attentive ? 'voice.listening' : deaf ? 'voice.off' : 'actions.listen';
  const ink = attentive ? 'onFill' : deaf ? 'warning' : 'accent';

  return (
    <View style={styles.dock}>
      {/* Its label stays the same, or a screen reader would speak into the open microphone. */}
      <Touch
        label={t('actions.listen')}
        onPress={listen}
        style={[styles.pill, styles.listen, deaf && styles.deaf, attentive && styles.attentive]}
      >
        <Icon name={deaf ? 'mic-off' : 'mic'} ink={ink} size={30} />
        <Words size={large ? 'small' : deaf ? 'body' : 'title'} face="bold" ink={ink} centred>
          {t(large ? 'actions.listen' : caption)}
        </Words>
      </Touch>
      <Touch
        label={show(actions.help.label)}
        onPress={() => actions.help.run('')}
        style={styles.pill}
      >
        <Icon name={actions.help.icon} ink="text" size={32} />
      </Touch>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dock: {
    flexDirection: 'row',
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.sm,
    paddingBottom: GAP.md,
    backgroundColor: palette.bar,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    borderWidth: STROKE,
    borderColor: palette.border,
  },
  listen: {
    flex: 1,
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    borderColor: palette.accent,
    backgroundColor: palette.tint,
  },
  deaf: { borderColor: palette.warning, backgroundColor: palette.card },
  attentive: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
