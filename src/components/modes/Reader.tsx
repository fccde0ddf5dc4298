import { useLive, useMyna, useWords } from '../context';
import { Button } from '../primitives/Button';
import { Grid } from '../primitives/Grid';
import { Caption, LastSaid } from './Caption';

/** The current line and its controls. */
export function Reader() {
  const { actions } = useMyna();
  const { lines, index, status } = useLive('reading');
  const { t } = useWords();
  const idle = !lines.length;

  return (
    <>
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
        <Button
          action={status === 'playing' ? actions.pauseReading : actions.resumeReading}
          shape="tile"
          look="filled"
          disabled={idle}
        />
        <Button action={actions.nextLine} short={t('actions.next')} shape="tile" disabled={idle} />
        <Button action={actions.slower} shape="tile" />
        <Button action={actions.repeatLine} shape="tile" disabled={idle} />
        <Button action={actions.faster} shape="tile" />
      </Grid>
    </>
  );
}
