import { Tabs, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { OutOfReach } from '@/components/shell/OutOfReach';
import { TabStrip } from '@/components/shell/TabStrip';
import { TABS } from '@/navigation/screens';
import { usePalette } from '@/theme/styles';

function TabScene({ children }: { children: ReactNode }) {
  return <OutOfReach when={!useIsFocused()}>{children}</OutOfReach>;
}

export default function TabLayout() {
  const { ground } = usePalette();
  return (
    <Tabs
      tabBar={({ state }) => <TabStrip active={TABS[state.index]} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: ground } }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab} name={tab === 'modes' ? 'index' : tab} />
      ))}
    </Tabs>
  );
}
