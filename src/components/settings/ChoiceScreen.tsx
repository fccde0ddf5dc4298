import type { ChoicePage } from '@/navigation/screens';

import { useLive, useMyna, useWords } from '../context';
import { Options } from '../primitives/Options';
import { Page } from '../primitives/Page';
import { Words } from '../primitives/Words';

export function ChoiceScreen({ page }: { page: ChoicePage }) {
  const { choices } = useMyna();
  const settings = useLive('settings');
  const { chosen } = useLive('language');
  const { t, show } = useWords();

  return (
    <Page screen={page}>
      <Words ink="quiet">{t(`settings.notes.${page}`)}</Words>
      <Options
        label={t(`screens.${page}`)}
        several={page === 'phoneScripts'}
        paired={page === 'language'}
        options={choices[page].options.map(({ id, label, isChosen, run }) => ({
          id,
          title: show(label),
          checked: isChosen(settings, chosen),
          onPress: () => run(''),
        }))}
      />
    </Page>
  );
}
