import { useMyna } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Page } from '../primitives/Page';
import { Reader } from './Reader';
import { Viewfinder } from './Viewfinder';

export function ReadScreen() {
  const { actions } = useMyna();
  return (
    <Page screen="read">
      <Viewfinder compact />
      <Reader />
      <ButtonRow>
        <Button action={actions.readAgain} />
      </ButtonRow>
    </Page>
  );
}
