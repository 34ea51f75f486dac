import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CORNER } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

export type IconBadgeProps = { icon: IconName; color: ForegroundRole; isLarge?: boolean };

export function IconBadge({ icon, color, isLarge = false }: IconBadgeProps): ReactElement {
  const { palette } = useAppearance();
  const size = isLarge ? 92 : 32;
  return (
    <View
      style={[
        layoutStyles.center,
        {
          width: size,
          height: size,
          borderRadius: CORNER.pill,
          borderWidth: isLarge ? 2 : 1,
          borderColor: palette[color],
          backgroundColor: applyAlpha(palette[color], 0.1),
        },
        isLarge && { boxShadow: `0 0 36px ${applyAlpha(palette[color], 0.3)}` },
      ]}
    >
      <Icon name={icon} size={isLarge ? 48 : 17} color={color} />
    </View>
  );
}
