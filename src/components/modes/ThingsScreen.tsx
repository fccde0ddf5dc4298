import { sumOf } from '@/modes/things/money';

import { useLive, useMyna, useWords } from '../context';
import { Button } from '../primitives/Button';
import { Grid } from '../primitives/Grid';
import { Page } from '../primitives/Page';
import { Caption, LastSaid } from './Caption';
import { PauseButton } from './PauseButton';
import { Viewfinder } from './Viewfinder';

export function ThingsScreen() {
  const { actions } = useMyna();
  const { errand } = useLive('mode');
  const { t } = useWords();

  return (
    <Page screen="things" footer={<PauseButton />}>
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
    </Page>
  );
}
