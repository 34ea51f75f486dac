import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { commonStrings } from '@/content/strings/common';

import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

const TABS = [
  { routeName: 'space', icon: 'sunny' },
  { routeName: 'scripts', icon: 'document-text' },
  { routeName: 'index', icon: 'home' },
  { routeName: 'progress', icon: 'stats-chart' },
  { routeName: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <FloatingBar edge="bottom" role="tablist">
      {TABS.map(({ routeName, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <BarButton
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            label={commonStrings.tabs[routeName]}
            color={color}
            graphic={<Icon name={isSelected ? icon : `${icon}-outline`} color={color} />}
            onPress={() => navigation.navigate(routeName)}
          />
        );
      })}
    </FloatingBar>
  );
}
