import { firstLine } from '@/flows/history';

import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { ListPage } from '../primitives/Page';
import { Row } from '../primitives/Row';
import { Statement } from '../primitives/Statement';
import { capitalised } from '../primitives/Words';
import { useDateFormat } from '../useDateFormat';

const ICONS = {
  text: 'book',
  object: 'cube',
  currency: 'cash',
  face: 'happy',
  obstacle: 'walk',
} as const;

export function HistoryScreen() {
  const { actions, history } = useMyna();
  const { items } = useLive('history');
  const cursor = useLive('historyCursor');
  const { t } = useWords();
  const formatTime = useDateFormat('moment');

  return (
    <ListPage
      screen="history"
      items={items}
      renderItem={(item) => {
        const name = capitalised(firstLine(item));
        const subtitle = `${t(`history.kinds.${item.kind}`)} · ${formatTime(item.createdAt)}`;
        return (
          <Row
            icon={ICONS[item.kind]}
            title={name}
            subtitle={subtitle}
            verb={t('actions.repeat')}
            checked={item.id === cursor.id}
            onPress={() => history.repeat(item)}
          >
            <Button
              action={{
                ...actions.deleteItem,
                label: (t) => t('named.delete', { name }),
                run: () => history.remove(item),
              }}
              look="caution"
              shape="icon"
            />
          </Row>
        );
      }}
    >
      {!items.length && (
        <Statement
          icon="time-outline"
          title={t('empty.history.title')}
          details={[t('empty.history.reason')]}
        />
      )}
      <ButtonRow>
        {items.length ? (
          <Button action={actions.clearHistory} look="caution" />
        ) : (
          <Button action={actions.read} look="filled" />
        )}
      </ButtonRow>
    </ListPage>
  );
}
