import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { commonStrings } from '@/content/strings/common';

import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

const PRELOAD_INTERVAL_MS = 300;

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { routeName: 'space', icon: 'sunny' },
  { routeName: 'scripts', icon: 'document-text' },
  { routeName: 'index', icon: 'home' },
  { routeName: 'progress', icon: 'stats-chart' },
  { routeName: 'settings', icon: 'settings' },
] as const;

type TabItemProps = (typeof TABS)[number] & {
  isSelected: boolean;
  onSelect: (routeName: string) => void;
};

const TabItem = memo(function TabItem({
  routeName,
  icon,
  isSelected,
  onSelect,
}: TabItemProps): ReactElement {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <BarButton
      role={TAB_ROLE}
      aria-selected={isSelected}
      label={commonStrings.tabs[routeName]}
      color={color}
      graphic={<Icon name={isSelected ? icon : `${icon}-outline`} color={color} />}
      onPress={() => onSelect(routeName)}
    />
  );
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { navigate, preload } = navigation;

  // Mounts the tabs one at a time after launch, which delays neither the launch nor a first visit.
  useEffect(() => {
    const timerIds = TABS.map(({ routeName }, index) =>
      setTimeout(() => preload(routeName), (index + 1) * PRELOAD_INTERVAL_MS)
    );
    return () => timerIds.forEach(clearTimeout);
  }, [preload]);

  return (
    <FloatingBar edge="bottom" role="tablist">
      {TABS.map((tab) => (
        <TabItem
          key={tab.routeName}
          {...tab}
          isSelected={state.routes[state.index].name === tab.routeName}
          onSelect={navigate}
        />
      ))}
    </FloatingBar>
  );
}
