import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { layoutStyles } from './layoutStyles';

export type PanelHeaderProps = Pick<IconBadgeProps, 'icon' | 'color'> & {
  title: string;
  caption?: string;
  trailing?: ReactNode;
};

export function PanelHeader({
  icon,
  color,
  title,
  caption,
  trailing,
}: PanelHeaderProps): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <IconBadge icon={icon} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
