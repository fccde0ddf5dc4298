import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';

import { useLive, useMyna, useWords } from '../context';
import { Mark } from '../Mark';
import { Button, ButtonRow } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Medallion } from '../primitives/Medallion';
import { Options } from '../primitives/Options';
import { Page } from '../primitives/Page';
import { StepDots } from '../primitives/StepDots';
import { Words } from '../primitives/Words';
import { RegionField } from './RegionField';
import { TextField } from './TextField';

export function WelcomeScreen() {
  const { actions, registration } = useMyna();
  const { fields, step, values } = useLive('draft');
  const profile = useLive('profile');
  const { t } = useWords();
  const field = fields[step];
  if (!field || field === 'address') return null;

  const footer = (
    <>
      <StepDots
        done={step + 1}
        total={fields.length}
        label={t('welcome.step', { step: step + 1, steps: fields.length })}
      />
      <ButtonRow>
        {(step > 0 || profile) && <Button action={actions.back} shape="icon" />}
        <Button action={step < fields.length - 1 ? actions.nextStep : actions.save} look="filled" />
      </ButtonRow>
    </>
  );

  return (
    <Page key={field} screen="welcome" footer={footer}>
      <Medallion>
        {field === 'language' ? (
          <Mark size={64} />
        ) : (
          <Icon name={field === 'name' ? 'person' : 'call'} size={44} />
        )}
      </Medallion>
      <Words size="title" face="bold" centred>
        {t(`welcome.${field}`)}
      </Words>
      {field === 'language' ? (
        <Options
          label={t('screens.language')}
          paired
          options={LANGUAGE_CODES.map((id) => ({
            id,
            title: LANGUAGES[id].ownName,
            checked: id === values.language,
            onPress: () => registration.previewLanguage(id),
          }))}
        />
      ) : (
        <>
          <Words ink="quiet" centred>
            {t('welcome.how')}
          </Words>
          <TextField id={field} />
        </>
      )}
      {field === 'phone' && <RegionField />}
    </Page>
  );
}
