import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';
import { WAVE_WINDOW_MS } from '@/lib/heart/liveReading';

import { CoherenceGauge } from './CoherenceGauge';
import { HeartRate, useHeartRateName } from './HeartRate';
import { Waveform } from './Waveform';

/** A smaller swing is drawn smaller, so that jitter never looks like a full wave. */
const MIN_WAVE_AMPLITUDE_BPM = 4;

function HeartRateWave({ color, height }: { color: ForegroundRole; height: number }): ReactElement {
  const waveSegments = useAppStore('heart', (state) => state.waveSegments);
  const rates = waveSegments.flat().map((point) => point.bpm);
  const maxBpm = Math.max(...rates);
  const centerBpm = (maxBpm + Math.min(...rates)) / 2;
  const amplitudeBpm = Math.max(MIN_WAVE_AMPLITUDE_BPM, maxBpm - centerBpm);
  const segments = waveSegments.map((points) =>
    points.map(({ ageMs, bpm }) => ({
      x: 1 - ageMs / WAVE_WINDOW_MS,
      y: (bpm - centerBpm) / amplitudeBpm,
    }))
  );
  return <Waveform segments={segments} height={height} color={color} />;
}

type HeartPanelProps = { color: ForegroundRole; hasGauge: boolean };

export const HeartPanel = memo(function HeartPanel({
  color,
  hasGauge,
}: HeartPanelProps): ReactElement {
  const { isShort, isNarrow } = useAppearance();
  const maxScale = isNarrow ? 1 : 1.15;
  return (
    <Panel style={[styles.panel, isShort && styles.compact]}>
      <View style={layoutStyles.spreadRow}>
        <View style={layoutStyles.fill}>
          <AppText aria-hidden variant="caption" color="textSecondary" maxScale={maxScale}>
            {useHeartRateName()}
          </AppText>
          <HeartRate variant="display" />
          {isShort && <HeartRateWave color={color} height={26} />}
        </View>
        {hasGauge && <CoherenceGauge color={color} maxScale={maxScale} />}
      </View>
      {!isShort && <HeartRateWave color={color} height={40} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: SPACE.xxs },
  compact: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
});
