import { getCountryCallingCode } from 'libphonenumber-js/max';
import { useState } from 'react';

import { REGIONS } from '@/stores/records';

import { useLive, useMyna, useWords } from '../context';
import { Options } from '../primitives/Options';
import { Row } from '../primitives/Row';

export function RegionField() {
  const { stores } = useMyna();
  const { region } = useLive('draft');
  const { t } = useWords();
  const [open, setOpen] = useState(false);

  if (!open) {
    const subtitle = `${t(`regions.${region}`)} \u200e+${getCountryCallingCode(region)}`;
    return (
      <Row
        icon="globe"
        title={t('screens.region')}
        subtitle={subtitle}
        leads
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Options
      label={t('screens.region')}
      options={REGIONS.map((id) => ({
        id,
        title: t(`regions.${id}`),
        checked: id === region,
        onPress() {
          stores.draft.setState({ region: id });
          setOpen(false);
        },
      }))}
    />
  );
}
