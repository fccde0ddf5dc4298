import { checkNewName, checkPhone } from '@/forms/checks';
import type { Contact } from '@/stores/records';

import type { FlowParts } from './parts';
import { createRoster } from './roster';

const MOST_CONTACTS = 2000;
const LONGEST_NAME = 60;

export function createContacts(parts: FlowParts) {
  const { ports, stores, speech, t, forms, navigation } = parts;

  function edit(contact?: Contact): void {
    const id = contact?.id ?? ports.newId();
    const others = () => stores.contacts.all().filter((other) => other.id !== id);
    if (others().length >= MOST_CONTACTS)
      return void speech.say(t('contacts.full', { most: MOST_CONTACTS }));
    forms.open({
      screen: 'contact',
      values: contact && { name: contact.name, phone: contact.phone },
      recordId: contact?.id,
      fields: [
        {
          id: 'name',
          question: 'contacts.askName',
          check: (text) => checkNewName(text, LONGEST_NAME, others()),
        },
        {
          id: 'phone',
          question: 'contacts.askPhone',
          check: (text) => checkPhone(text, stores.draft.getState().region, others()),
        },
      ],
      leave: () => navigation.go('calls'),
      async save({ name, phone }) {
        if (!(await stores.contacts.put({ id, name, phone }))) return;
        void speech.say(t('roster.saved', { name }));
        navigation.go('calls');
      },
    });
    void forms.dictate();
  }

  return { ...createRoster(parts, stores.contacts, 'calls'), edit };
}
