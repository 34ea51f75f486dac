import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { ForegroundRole } from '@/constants/palettes';
import { heartStrings } from '@/content/strings/heart';
import { useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';
import type { HeartState } from '@/store/heartStore';

const ARC_RADIUS = 46;
const ARC_LENGTH = Math.PI * ARC_RADIUS;
const ARC_PROPS = {
  d: `M4 50A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 96 50`,
  fill: 'none',
  strokeWidth: 8,
  strokeLinecap: 'round',
} as const;

type GaugeContent = { score: number | null; status: string; name: string };

function getGaugeContent({ coherence, source, signal }: HeartState): GaugeContent {
  const name = source === 'simulated' ? heartStrings.simulatedCoherence : heartStrings.coherence;
  if (coherence.status !== 'ready') {
    return { score: null, status: heartStrings.coherenceStatus[coherence.status], name };
  }
  if (signal !== 'live') {
    return { score: null, status: heartStrings.coherenceStatus.insufficientData, name };
  }
  return {
    score: coherence.score,
    status: heartStrings.bands[coherence.band],
    name: coherence.isEstimate ? heartStrings.estimatedCoherence : name,
  };
}

export function CoherenceGauge({
  color,
  maxScale,
}: {
  color: ForegroundRole;
  maxScale: number;
}): ReactElement {
  const { palette } = useAppearance();
  const { score, status, name } = useAppStore('heart', useShallow(getGaugeContent));
  const label = score === null ? `${name}: ${status}` : `${name}: ${score}, ${status}`;

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      testID="coherence-gauge"
      style={[layoutStyles.center, layoutStyles.shrink]}
    >
      <View style={styles.dial}>
        <Svg width={100} height={54} style={StyleSheet.absoluteFill}>
          <Path {...ARC_PROPS} stroke={palette.separator} />
          {score !== null && (
            <Path
              {...ARC_PROPS}
              stroke={palette[color]}
              strokeDasharray={[(ARC_LENGTH * score) / 100, 2 * ARC_LENGTH]}
            />
          )}
        </Svg>
        <AppText variant="title" color={score === null ? 'textSecondary' : 'text'} maxScale={1}>
          {score ?? '–'}
        </AppText>
      </View>
      <AppText variant="label" maxScale={maxScale}>
        {status}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxScale={maxScale} isCentered>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: 100, height: 54, alignItems: 'center', justifyContent: 'flex-end' },
});
