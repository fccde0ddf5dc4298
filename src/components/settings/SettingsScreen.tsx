import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@/actions/action';
import type { ChoicePage } from '@/navigation/screens';
import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLive, useMyna, useWords } from '../context';
import { Page } from '../primitives/Page';
import { Row } from '../primitives/Row';
import { SectionLabel } from '../primitives/SectionLabel';
import { RateStepper } from './RateStepper';

function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={useStyles().section}>
      <SectionLabel heading>{label}</SectionLabel>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { actions, choices } = useMyna();
  const settings = useLive('settings');
  const profile = useLive('profile');
  const { chosen } = useLive('language');
  const { t, show } = useWords();

  function rowFor({ label, icon, run }: Action) {
    return { title: show(label), icon, onPress: () => run('') };
  }

  function choiceRow(page: ChoicePage) {
    const { open, options } = choices[page];
    const values = options
      .filter((option) => option.isChosen(settings, chosen))
      .map(({ label }) => show(label));
    return <Row {...rowFor(open)} subtitle={values.join(', ') || t('settings.none')} leads />;
  }

  function switchRow(name: 'onlineDescribe' | 'onlineSpeech') {
    return (
      <Row
        {...rowFor(actions[name])}
        subtitle={t(`settings.${name}`)}
        role="switch"
        checked={settings[name]}
      />
    );
  }

  return (
    <Page screen="settings">
      <Section label={t('settings.sections.speech')}>
        <RateStepper />
        {choiceRow('language')}
        {choiceRow('verbosity')}
        {choiceRow('repeat')}
      </Section>
      <Section label={t('settings.sections.reading')}>
        {choiceRow('script')}
        {choiceRow('phoneScripts')}
      </Section>
      <Section label={t('settings.sections.online')}>
        <Row
          {...rowFor(actions.endpoint)}
          subtitle={settings.endpoint || t('settings.none')}
          leads
        />
        {switchRow('onlineDescribe')}
        {switchRow('onlineSpeech')}
      </Section>
      <Section label={t('settings.sections.phone')}>
        {choiceRow('theme')}
        {choiceRow('region')}
        {choiceRow('baud')}
        <Row {...rowFor(actions.about)} leads />
      </Section>
      <Section label={t('settings.sections.data')}>
        <Row
          {...rowFor(actions.register)}
          subtitle={`${profile?.name ?? ''} · ${t('settings.register')}`}
          leads
        />
        <Row {...rowFor(actions.deleteAll)} caution />
      </Section>
    </Page>
  );
}

const useStyles = paletteStyles(() => ({
  section: { gap: GAP.sm, marginBottom: GAP.md },
}));
