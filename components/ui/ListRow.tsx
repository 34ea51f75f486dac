import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACE, TOUCH_TARGET_SIZE } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
  title: string;
  color: ForegroundRole;
  caption?: string;
  /** Limits `caption` to one line. */
  isPreview?: boolean;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, color, caption, isPreview, icon, value, trailing, onPress, ...ariaProps } = props;
  const { palette } = useAppearance();
  const style = [layoutStyles.row, styles.row, { borderLeftColor: palette[color] }];
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={color} />}
      <View style={layoutStyles.fill}>
        <AppText variant="subheading">{title}</AppText>
        {caption !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={isPreview ? 1 : undefined}
          >
            {caption}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style} {...ariaProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs + 2,
    borderLeftWidth: 2,
  },
});
