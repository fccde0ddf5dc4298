import { formatNumber } from '@/calls/phoneNumber';

import { useLive, useMyna, useWords } from '../context';
import { Banner } from '../primitives/Banner';
import { Button, ButtonRow } from '../primitives/Button';
import { ListPage } from '../primitives/Page';
import { Row } from '../primitives/Row';
import { Statement } from '../primitives/Statement';

export function CallsScreen() {
  const { actions, contacts, dialler } = useMyna();
  const { items } = useLive('contacts');
  const { callsAllowed, callerIdAllowed } = useLive('system');
  const { t } = useWords();

  return (
    <ListPage
      screen="calls"
      items={items}
      renderItem={(contact) => (
        <Row
          icon={actions.call.icon}
          title={contact.name}
          subtitle={formatNumber(contact.phone)}
          subtitleFace="mono"
          verb={t('actions.call')}
          onPress={() => dialler.callContact(contact)}
        >
          <Button
            action={{
              ...actions.editContact,
              label: (t) => t('named.edit', { name: contact.name }),
              run: () => contacts.edit(contact),
            }}
            shape="icon"
          />
        </Row>
      )}
    >
      {!(callsAllowed && callerIdAllowed) && (
        <Banner text={t(callsAllowed ? 'calls.noCallerId' : 'calls.denied')}>
          <ButtonRow>
            <Button
              action={callsAllowed ? actions.allowCallerId : actions.allowCalls}
              look="danger"
            />
          </ButtonRow>
        </Banner>
      )}
      {!items.length && (
        <Statement
          icon="call-outline"
          title={t('empty.calls.title')}
          details={[t('empty.calls.reason')]}
        />
      )}
      <ButtonRow>
        <Button action={actions.addContact} look="filled" />
      </ButtonRow>
    </ListPage>
  );
}
