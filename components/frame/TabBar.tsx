import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { commonStrings } from '@/content/strings/common';

import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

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

type TabBarProps = Pick<TabItemProps, 'onSelect'> & { selectedRouteName: string };

export function TabBar({ selectedRouteName, onSelect }: TabBarProps): ReactElement {
  return (
    <FloatingBar edge="bottom" role="tablist">
      {TABS.map((tab) => (
        <TabItem
          key={tab.routeName}
          {...tab}
          isSelected={selectedRouteName === tab.routeName}
          onSelect={onSelect}
        />
      ))}
    </FloatingBar>
  );
}
