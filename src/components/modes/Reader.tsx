import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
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
      <ButtonRow>
        <Button action={actions.previousLine} shape="tile" disabled={idle} />
        <Button
          action={status === 'playing' ? actions.pauseReading : actions.resumeReading}
          shape="tile"
          look="filled"
          disabled={idle}
        />
        <Button action={actions.nextLine} shape="tile" disabled={idle} />
      </ButtonRow>
      <ButtonRow>
        <Button action={actions.slower} shape="tile" />
        <Button action={actions.repeatLine} shape="tile" disabled={idle} />
        <Button action={actions.faster} shape="tile" />
      </ButtonRow>
    </>
  );
}
