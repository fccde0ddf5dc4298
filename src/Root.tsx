import { ExpoRoot } from 'expo-router';
import { I18nextProvider } from 'react-i18next';

import { type Myna, MynaContext } from '@/components/context';

const routes = require.context('./app');

/** The screens for an app that is already running. Android may mount and unmount them at will. */
export function createRoot(myna: Myna) {
  return function Root() {
    return (
      <MynaContext value={myna}>
        <I18nextProvider i18n={myna.i18n}>
          <ExpoRoot context={routes} />
        </I18nextProvider>
      </MynaContext>
    );
  };
}
