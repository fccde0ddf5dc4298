import { useMyna } from '../context';
import { LastSaid } from '../modes/Caption';
import { PauseButton } from '../modes/PauseButton';
import { Viewfinder } from '../modes/Viewfinder';
import { Button } from '../primitives/Button';
import { Grid } from '../primitives/Grid';
import { Page } from '../primitives/Page';

export function FacesScreen() {
  const { actions } = useMyna();

  return (
    <Page screen="faces" footer={<PauseButton />}>
      <Viewfinder />
      <LastSaid />
      <Grid columns={2}>
        <Button action={actions.enrol} shape="tile" />
        <Button action={actions.people} shape="tile" />
      </Grid>
    </Page>
  );
}
