import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { IconAction } from './IconAction';
import { layoutStyles } from './layoutStyles';

type StepperFieldProps = {
  label: string;
  value: string;
  decreaseLabel: string;
  increaseLabel: string;
  isAtMinimum?: boolean;
  isAtMaximum?: boolean;
  onStep: (direction: -1 | 1) => void;
};

export function StepperField(props: StepperFieldProps): ReactElement {
  const { label, value, decreaseLabel, increaseLabel, isAtMinimum, isAtMaximum, onStep } = props;
  const { palette } = useAppearance();
  return (
    <View role="group" aria-label={label} style={layoutStyles.wrapRow}>
      <FieldLabel label={label} />
      <View style={[styles.stepper, { backgroundColor: palette.inset }]}>
        <IconAction
          icon="remove"
          label={decreaseLabel}
          disabled={isAtMinimum}
          onPress={() => onStep(-1)}
        />
        <AppText variant="subheading" isCentered aria-live="polite" style={styles.value}>
          {value}
        </AppText>
        <IconAction
          icon="add"
          label={increaseLabel}
          disabled={isAtMaximum}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER.pill },
  value: { minWidth: 52 },
});
