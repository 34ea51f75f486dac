import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type LabelledAction = { label: string; onPress: () => void };

export function TextAction({ label, onPress }: LabelledAction): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <AppText variant="subheading" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingRight: SPACE.md,
    marginVertical: -SPACE.sm,
  },
});
