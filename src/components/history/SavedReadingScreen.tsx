import { useMyna } from '../context';
import { Reader } from '../modes/Reader';
import { Button, ButtonRow } from '../primitives/Button';
import { Page } from '../primitives/Page';

export function SavedReadingScreen() {
  const { actions } = useMyna();
  return (
    <Page screen="savedReading">
      <Reader />
      <ButtonRow>
        <Button action={actions.deleteItem} look="caution" />
      </ButtonRow>
    </Page>
  );
}
