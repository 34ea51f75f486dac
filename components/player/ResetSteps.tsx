import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusChip } from '@/components/ui/StatusChip';
import { SPACE } from '@/constants/metrics';
import { playerStrings } from '@/content/strings/player';
import { RESET_STEPS, type ResetStep } from '@/lib/session/guidanceSchedule';

export const ResetSteps = memo(function ResetSteps({
  activeStep,
}: {
  activeStep: ResetStep;
}): ReactElement {
  return (
    <View style={[layoutStyles.wrapRow, styles.steps]}>
      {RESET_STEPS.map((step) =>
        step === activeStep ? (
          <StatusChip key={step} label={playerStrings.resetSteps[step]} color="reset" />
        ) : (
          <AppText key={step} variant="label" color="textSecondary">
            {playerStrings.resetSteps[step]}
          </AppText>
        )
      )}
    </View>
  );
});

const styles = StyleSheet.create({ steps: { justifyContent: 'center', columnGap: SPACE.md } });
