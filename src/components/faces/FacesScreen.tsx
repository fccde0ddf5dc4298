import { useLive, useMyna } from '../context';
import { LastSaid } from '../modes/Caption';
import { Viewfinder } from '../modes/Viewfinder';
import { Button, ButtonRow } from '../primitives/Button';
import { Grid } from '../primitives/Grid';
import { Page } from '../primitives/Page';

export function FacesScreen() {
  const { actions } = useMyna();
  const { paused } = useLive('mode');

  return (
    <Page screen="faces">
      <Viewfinder />
      <LastSaid />
      <Grid columns={2}>
        <Button action={actions.enrol} shape="tile" />
        <Button action={actions.people} shape="tile" />
      </Grid>
      <ButtonRow>
        <Button action={paused ? actions.resumeLooking : actions.pauseLooking} look="filled" />
      </ButtonRow>
    </Page>
  );
}
