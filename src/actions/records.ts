import type { Core } from '@/flows/core';

import type { Action } from './action';

/** Actions on contacts, enrolled people and History. */
export function createRecordActions({ contacts, people, history, stores, navigation }: Core) {
  const hasRecord = (list: 'calls' | 'people') => () =>
    navigation.isOn([list]) || stores.draft.getState().recordId !== null;
  const deleting = {
    label: 'actions.delete',
    example: 'examples.delete',
    icon: 'trash',
    means: ['delete'],
  } satisfies Partial<Action>;

  return {
    addContact: {
      label: 'actions.addContact',
      icon: 'person-add',
      on: ['modes', 'calls'],
      means: ['add_contact'],
      run: () => contacts.edit(),
    },
    listContacts: {
      label: 'actions.list',
      icon: 'list',
      on: ['calls'],
      means: ['list'],
      run: contacts.readOut,
    },
    editContact: {
      label: 'actions.edit',
      example: 'examples.edit',
      icon: 'create',
      on: ['calls'],
      means: ['edit'],
      run: (name) => contacts.withNamed(name, contacts.edit),
    },
    deleteContact: {
      ...deleting,
      on: ['calls', 'contact'],
      when: hasRecord('calls'),
      run: (name) => contacts.withNamed(name, contacts.remove),
    },

    listPeople: {
      label: 'actions.list',
      icon: 'list',
      on: ['people'],
      means: ['list'],
      run: people.readOut,
    },
    renamePerson: {
      label: 'actions.rename',
      example: 'examples.rename',
      icon: 'create',
      on: ['people'],
      means: ['edit'],
      run: (name) => people.withNamed(name, people.rename),
    },
    deletePerson: {
      ...deleting,
      on: ['people', 'personName'],
      when: hasRecord('people'),
      run: (name) => people.withNamed(name, people.remove),
    },

    nextItem: {
      label: 'actions.next',
      icon: 'chevron-down',
      on: ['history'],
      means: ['next_line', 'list'],
      run: () => history.move(1),
    },
    previousItem: {
      label: 'actions.previous',
      icon: 'chevron-up',
      on: ['history'],
      means: ['previous_line'],
      run: () => history.move(-1),
    },
    repeatItem: {
      label: 'actions.repeat',
      icon: 'repeat',
      on: ['history'],
      means: ['repeat'],
      run: () => history.repeat(),
    },
    deleteItem: {
      label: 'actions.delete',
      icon: 'trash',
      on: ['history', 'savedReading'],
      means: ['delete:'],
      run: () => history.remove(),
    },
    clearHistory: {
      label: 'actions.clearHistory',
      icon: 'trash-bin',
      on: ['history'],
      means: ['clear_history', 'delete_all'],
      run: history.clear,
    },
  } satisfies Record<string, Action>;
}
