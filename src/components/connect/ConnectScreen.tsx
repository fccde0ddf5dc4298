import { linkSentences } from '@/flows/linkNews';

import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Page } from '../primitives/Page';
import { Statement } from '../primitives/Statement';

const ICONS = {
  none: 'glasses-outline',
  permission: 'key',
  connecting: 'sync',
  connected: 'glasses',
  error: 'alert',
} as const;

export function ConnectScreen() {
  const { actions } = useMyna();
  const link = useLive('link');
  const { baud } = useLive('settings');
  const { t } = useWords();
  const details = [
    ...linkSentences(link, baud, t),
    ...(link.state === 'none' ? [t('link.otg')] : []),
  ];
  const connected = link.state === 'connected';

  return (
    <Page screen="connect">
      <Statement
        icon={ICONS[link.state]}
        ink={link.fault ? 'warning' : 'accent'}
        size="display"
        title={t(`link.state.${link.state}`, { version: link.hwVersion ?? '' })}
        details={details}
      />
      {(link.fault || link.state === 'none') && (
        <ButtonRow>
          <Button action={actions.reconnect} look="filled" />
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          action={connected ? actions.modes : actions.withoutGlasses}
          look={connected ? 'filled' : 'outlined'}
        />
      </ButtonRow>
    </Page>
  );
}
