import { useLive, useMyna, useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { ListPage } from '../primitives/Page';
import { Row } from '../primitives/Row';
import { Statement } from '../primitives/Statement';
import { useDateFormat } from '../useDateFormat';

export function PeopleScreen() {
  const { actions, people, ports } = useMyna();
  const { items } = useLive('people');
  const { t } = useWords();
  const formatDate = useDateFormat('day');

  return (
    <ListPage
      screen="people"
      items={items}
      renderItem={(person) => (
        <Row
          icon="create"
          title={person.name}
          subtitle={
            person.model === ports.vision.faceModel
              ? t('faces.since', { date: formatDate(person.createdAt) })
              : t('faces.needsEnrolling')
          }
          verb={t('actions.rename')}
          onPress={() => people.rename(person)}
        >
          <Button
            action={{
              ...actions.deletePerson,
              label: (t) => t('named.delete', { name: person.name }),
              run: () => people.remove(person),
            }}
            look="caution"
            shape="icon"
          />
        </Row>
      )}
    >
      {!items.length && (
        <Statement
          icon="people-outline"
          title={t('empty.people.title')}
          details={[t('empty.people.reason')]}
        />
      )}
      <ButtonRow>
        <Button action={actions.enrol} look="filled" />
      </ButtonRow>
    </ListPage>
  );
}
