import { ScrollView, StyleSheet, View } from 'react-native';

import { formatNumber } from '@/calls/phoneNumber';
import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Statement } from '../primitives/Statement';

const STAGES = {
  idle: { status: 'calls.outgoing', ending: 'cancelCall' },
  ringing: { status: 'calls.incoming', ending: 'reject' },
  active: { status: 'calls.active', ending: 'hangUp' },
} as const;

/** Covers any screen from the moment a call is announced until it ends. */
export function CallCover() {
  const styles = useStyles();
  const { actions } = useMyna();
  const call = useLive('call');
  const { name, number } = useLive('dialling').party ?? call.party;
  const { status } = useLive('hearing');
  const { t } = useWords();
  const stage = STAGES[call.phase];
  const shownNumber = number ? [formatNumber(number)] : [];

  return (
    <View
      role="alertdialog"
      aria-label={t(stage.status)}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <ScrollView focusable contentContainerStyle={styles.caller}>
        <Statement
          icon="call"
          size="display"
          title={name ?? shownNumber[0] ?? t('calls.unknown')}
          details={[
            t(stage.status),
            ...(name ? shownNumber : []),
            ...(status === 'lost' ? [t('calls.microphoneLost')] : []),
          ]}
        />
      </ScrollView>
      {call.phase === 'ringing' && (
        <ButtonRow>
          <Button action={actions.answer} look="filled" shape="huge" />
        </ButtonRow>
      )}
      <ButtonRow>
        <Button action={actions[stage.ending]} look="danger" shape="huge" />
      </ButtonRow>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  cover: { gap: GAP.lg, padding: GAP.lg, backgroundColor: palette.ground },
  caller: { flexGrow: 1 },
}));
