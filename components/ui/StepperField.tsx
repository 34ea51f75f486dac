import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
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
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? value : null);

  function stepValue(direction: -1 | 1): void {
    setHasStepped(true);
    onStep(direction);
  }

  return (
    <View role="group" aria-label={label} style={layoutStyles.wrapRow}>
      <FieldLabel label={label} />
      <View style={[styles.stepper, { backgroundColor: palette.inset }]}>
        <IconAction
          icon="remove"
          label={decreaseLabel}
          disabled={isAtMinimum}
          onPress={() => stepValue(-1)}
        />
        <AppText variant="subheading" isCentered style={styles.value}>
          {value}
        </AppText>
        <IconAction
          icon="add"
          label={increaseLabel}
          disabled={isAtMaximum}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER.pill },
  value: { minWidth: 52 },
});
