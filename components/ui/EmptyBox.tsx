import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, OUTLINE_WIDTH, SPACE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton, type PillButtonProps } from './PillButton';

type EmptyBoxProps = { icon: IconName; message: string; action?: PillButtonProps };

export function EmptyBox({ icon, message, action }: EmptyBoxProps): ReactElement {
  const { palette } = useAppearance();
  return (
    <View style={[styles.box, { borderColor: palette.border }]}>
      <Icon name={icon} size={28} color="textSecondary" />
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <PillButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: CORNER.sm,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
  },
});
