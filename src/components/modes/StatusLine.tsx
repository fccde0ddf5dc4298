import { View } from 'react-native';

import { LOW_BATTERY } from '@/flows/linkNews';
import type { IconName } from '@/theme/icons';
import { CORNER, GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLive, useMyna, useWords } from '../context';
import { Icon } from '../primitives/Icon';
import { Touch } from '../primitives/Touch';
import { Words } from '../primitives/Words';

function Fact({ icon, text, amiss }: { icon: IconName; text: string; amiss?: boolean }) {
  return (
    <View style={useStyles().fact}>
      <Icon name={icon} size={20} ink={amiss ? 'warning' : 'accent'} />
      <Words size="small" ink={amiss ? 'warning' : 'text'}>
        {text}
      </Words>
    </View>
  );
}

export function StatusLine() {
  const styles = useStyles();
  const { actions } = useMyna();
  const { state, hwVersion, batteryPct } = useLive('link');
  const { online } = useLive('system');
  const { t } = useWords();
  const connected = state === 'connected';
  const link = t(`link.state.${state}`, { version: hwVersion ?? '' });
  const network = t(online ? 'status.online' : 'status.offline');
  const battery = batteryPct === null ? [] : [`${batteryPct}%`];

  return (
    <Touch
      label={[link, network, ...battery, t('actions.status')].join(', ')}
      onPress={() => actions[connected ? 'status' : 'connect'].run('')}
      style={styles.line}
    >
      <Fact icon="glasses" text={link} amiss={!connected} />
      <Fact icon={online ? 'cloud-done' : 'cloud-offline'} text={network} />
      {batteryPct !== null && (
        <Fact icon="battery-half" text={`${batteryPct}%`} amiss={batteryPct <= LOW_BATTERY} />
      )}
    </Touch>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
    rowGap: GAP.xs,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.lg,
    backgroundColor: palette.tint,
  },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
}));
