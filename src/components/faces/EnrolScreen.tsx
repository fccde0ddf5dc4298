import { useLive, useMyna, useWords } from '../context';
import { LastSaid } from '../modes/Caption';
import { Viewfinder } from '../modes/Viewfinder';
import { Button } from '../primitives/Button';
import { Page } from '../primitives/Page';
import { StepDots } from '../primitives/StepDots';
import { Words } from '../primitives/Words';

export function EnrolScreen() {
  const { actions } = useMyna();
  const { enrolled } = useLive('mode');
  const { t } = useWords();

  return (
    <Page screen="enrol" footer={<Button action={actions.cancel} />}>
      <Viewfinder />
      {enrolled && (
        <StepDots
          done={enrolled.taken}
          total={enrolled.wanted}
          label={t('enrol.progress', enrolled)}
        />
      )}
      <LastSaid />
      <Words size="small" ink="quiet" centred>
        {t('enrol.private')}
      </Words>
    </Page>
  );
}
