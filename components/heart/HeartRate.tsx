import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { heartStrings } from '@/content/strings/heart';
import { useAppStore } from '@/hooks/useRuntime';

export function useHeartRateName(): string {
  const isSimulated = useAppStore('heart', (state) => state.source === 'simulated');
  return isSimulated ? heartStrings.simulatedHeartRate : heartStrings.heartRate;
}

export function HeartRate({ variant }: { variant: 'display' | 'heading' }): ReactElement {
  const bpm = useAppStore('heart', (state) => state.bpm);
  const label = heartStrings.formatRateLabel(useHeartRateName(), bpm);
  return (
    <View accessible role="group" aria-label={label} style={layoutStyles.tightRow}>
      <Icon
        name={bpm === null ? 'heart-outline' : 'heart'}
        color="warmth"
        size={variant === 'display' ? 22 : 16}
      />
      <View style={[layoutStyles.tightRow, styles.value]}>
        <AppText
          testID="heart-rate"
          variant={variant}
          color={bpm === null ? 'textSecondary' : 'text'}
          maxScale={1.1}
        >
          {bpm ?? '–'}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxScale={1.1}>
          {heartStrings.bpm}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ value: { alignItems: 'baseline' } });
