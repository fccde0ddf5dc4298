import { useLive, useMyna, useWords } from '../context';
import { Button } from '../primitives/Button';
import { Page } from '../primitives/Page';
import { Statement } from '../primitives/Statement';
import { LastSaid } from './Caption';

function WalkState() {
  const { active, obstacle } = useLive('mode');
  const { state } = useLive('link');
  const { t } = useWords();

  if (obstacle) {
    const title = t('walk.obstacle', { name: t(obstacle.name), band: t(`bands.${obstacle.band}`) });
    return (
      <Statement
        icon="warning"
        ink={obstacle.band === 'near' ? 'warning' : 'accent'}
        size="display"
        title={title}
        details={[]}
      />
    );
  }
  if (active === 'walk' && state === 'connected')
    return <Statement icon="walk" title={t('walk.watching')} details={[t('walk.locked')]} />;
  return (
    <Statement
      icon="alert"
      ink="warning"
      title={active ? t('link.state.connecting') : t('walk.lost')}
      details={[]}
    />
  );
}

export function WalkScreen() {
  const { actions } = useMyna();
  return (
    <Page screen="walk" footer={<Button action={actions.stop} look="filled" shape="huge" />}>
      <WalkState />
      <LastSaid />
    </Page>
  );
}
