import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/frame/TabBar';

/** The router renders every mounted tab on each navigation, so each tab screen is memoised. */
export default function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {/* The first screen is where the app opens and where Back leads. TabBar sets the order. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
