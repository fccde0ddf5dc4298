import { sumOf } from '@/modes/things/money';

import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Grid } from '../primitives/Grid';
import { Page } from '../primitives/Page';
import { Caption, LastSaid } from './Caption';
import { Viewfinder } from './Viewfinder';

export function ThingsScreen() {
  const { actions } = useMyna();
  const { paused, errand } = useLive('mode');
  const { t } = useWords();

  return (
    <Page screen="things">
      <Viewfinder compact={errand?.kind === 'count'} />
      {errand?.kind === 'count' && (
        <Caption label={t('actions.total')} lines={[`₹${sumOf(errand.notes)}`]} />
      )}
      <LastSaid />
      <Grid columns={2}>
        {!errand && <Button action={actions.describe} shape="tile" />}
        {!errand && <Button action={actions.countMoney} shape="tile" />}
        {errand?.kind === 'count' && <Button action={actions.undo} shape="tile" />}
        {errand && <Button action={actions.finishErrand} shape="tile" />}
      </Grid>
      <ButtonRow>
        <Button action={paused ? actions.resumeLooking : actions.pauseLooking} look="filled" />
      </ButtonRow>
    </Page>
  );
}
