import { checkAddress } from '@/forms/checks';

import type { FlowParts } from './parts';

export function editEndpoint({ stores, speech, t, forms, navigation }: FlowParts): void {
  forms.open({
    screen: 'endpoint',
    values: { address: stores.settings.getState().endpoint },
    fields: [{ id: 'address', question: 'endpoint.ask', check: checkAddress }],
    leave: () => navigation.go('settings'),
    async save({ address }) {
      if (!(await stores.settings.change({ endpoint: address }))) return;
      void speech.say(t(address ? 'endpoint.saved' : 'endpoint.removed'));
      navigation.go('settings');
    },
  });
  forms.toKeyboard();
  void speech.say(t('endpoint.ask'), { topic: 'form' });
}
