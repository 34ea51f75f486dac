import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Palette } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: keyof Palette };

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { palette } = useAppearance();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
