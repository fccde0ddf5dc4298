import type { ReactNode } from 'react';

import { useLive, useMyna, useWords } from '../context';
import { Button } from '../primitives/Button';
import { Grid } from '../primitives/Grid';
import { Page } from '../primitives/Page';
import { Caption, LastSaid } from './Caption';
import { Viewfinder } from './Viewfinder';

interface ReaderPageProps {
  screen: 'read' | 'savedReading';
  children?: ReactNode;
}

/** The current line and its controls, for a page in view or a saved one. */
export function ReaderPage({ screen, children }: ReaderPageProps) {
  const { actions } = useMyna();
  const { lines, index, status } = useLive('reading');
  const { t } = useWords();
  const idle = !lines.length;
  const main = status === 'playing' ? actions.pauseReading : actions.resumeReading;

  return (
    <Page screen={screen} footer={<Button action={main} look="filled" disabled={idle} />}>
      {screen === 'read' && <Viewfinder compact />}
      {idle ? (
        <LastSaid />
      ) : (
        <Caption
          label={t('read.line', { line: index + 1, lines: lines.length })}
          lines={[lines[index].text]}
        />
      )}
      <Grid columns={3}>
        <Button
          action={actions.previousLine}
          short={t('actions.previous')}
          shape="tile"
          disabled={idle}
        />
        <Button action={actions.repeatLine} shape="tile" disabled={idle} />
        <Button action={actions.nextLine} short={t('actions.next')} shape="tile" disabled={idle} />
        <Button action={actions.slower} shape="tile" />
        <Button action={actions.faster} shape="tile" />
        {screen === 'read' ? (
          <Button action={actions.readAgain} shape="tile" />
        ) : (
          <Button action={actions.deleteItem} shape="tile" look="caution" />
        )}
      </Grid>
      {children}
    </Page>
  );
}
