import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { Page } from '../primitives/Page';
import { Words } from '../primitives/Words';
import { TextField } from './TextField';

const NOTES = {
  contact: 'welcome.how',
  personName: 'enrol.private',
  endpoint: 'endpoint.ask',
} as const;

/** Any form that fits on one page. */
export function FormScreen({ screen }: { screen: keyof typeof NOTES }) {
  const { actions } = useMyna();
  const { fields, recordId } = useLive('draft');
  const { t } = useWords();

  return (
    <Page screen={screen} footer={<Button action={actions.save} look="filled" />}>
      <Words ink="quiet">{t(NOTES[screen])}</Words>
      {fields.map((id) => id !== 'language' && <TextField key={id} id={id} />)}
      {recordId && (
        <ButtonRow>
          <Button
            action={screen === 'contact' ? actions.deleteContact : actions.deletePerson}
            look="caution"
          />
        </ButtonRow>
      )}
    </Page>
  );
}
