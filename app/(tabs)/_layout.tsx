import type { ReactElement } from 'react';

import { TabNavigator } from '@/components/frame/TabNavigator';

/** The router renders every mounted tab on each navigation, so each tab screen is memoised. */
export default function TabsLayout(): ReactElement {
  return (
    <TabNavigator>
      {/* The first screen is where the app opens and where Back leads. TabBar sets the order. */}
      <TabNavigator.Screen name="index" />
    </TabNavigator>
  );
}
