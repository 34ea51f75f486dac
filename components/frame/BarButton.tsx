import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { ForegroundRole } from '@/constants/palettes';

/** The window width at which five labels fit at text scale 1. */
const BASE_WINDOW_WIDTH = 320;
const MAX_LABEL_SCALE = 1.3;

type BarButtonProps = Pick<AccessibilityProps, 'role' | 'aria-selected' | 'aria-checked'> & {
  label: string;
  color: ForegroundRole;
  graphic: ReactNode;
  onPress: () => void;
};

/** One of the equal-width items of a bottom bar. */
export function BarButton({
  label,
  color,
  graphic,
  ...touchableProps
}: BarButtonProps): ReactElement {
  const maxScale = Math.min(MAX_LABEL_SCALE, useWindowDimensions().width / BASE_WINDOW_WIDTH);
  return (
    <Touchable
      aria-label={label}
      style={[layoutStyles.fill, layoutStyles.center]}
      {...touchableProps}
    >
      {graphic}
      <AppText variant="caption" color={color} maxScale={maxScale}>
        {label}
      </AppText>
    </Touchable>
  );
}
