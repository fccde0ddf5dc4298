import { useLive, useMyna } from '../context';
import { Reader } from '../modes/Reader';
import { Button, ButtonRow } from '../primitives/Button';
import { Page } from '../primitives/Page';
import { Words } from '../primitives/Words';

export function SavedReadingScreen() {
  const { actions } = useMyna();
  const { lines, index } = useLive('reading');
  return (
    <Page screen="savedReading">
      <Reader />
      {lines.map(({ text }, line) => (
        <Words key={line} ink={line === index ? 'accent' : 'quiet'}>
          {text}
        </Words>
      ))}
      <ButtonRow>
        <Button action={actions.deleteItem} look="caution" />
      </ButtonRow>
    </Page>
  );
}
