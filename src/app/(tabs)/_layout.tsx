import { Tabs } from 'expo-router';

import { TabStrip } from '@/components/shell/TabStrip';
import { TABS } from '@/navigation/screens';
import { usePalette } from '@/theme/styles';

export default function TabLayout() {
  const { ground } = usePalette();
  return (
    <Tabs
      tabBar={({ state }) => <TabStrip active={TABS[state.index]} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: ground } }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab} name={tab === 'modes' ? 'index' : tab} />
      ))}
    </Tabs>
  );
}
