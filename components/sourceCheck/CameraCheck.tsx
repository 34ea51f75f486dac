import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignalNoticeContent } from '@/components/heart/SignalNoticeContent';
import { Waveform } from '@/components/heart/Waveform';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { heartStrings } from '@/content/strings/heart';
import { sourceCheckStrings } from '@/content/strings/sourceCheck';
import { useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';
import { useSignalNotice } from '@/hooks/useSignalNotice';
import { isSourceReady, type HeartState } from '@/store/heartStore';

import { ReadingLine } from './ReadingLine';

const METER_SEGMENT_COUNT = 10;

function PulseTrace(): ReactElement {
  const waveform = useAppStore('heart', (state) => state.fingertip?.waveform) ?? [];
  const points = waveform.map((y, index) => ({ x: index / (waveform.length - 1), y }));
  return <Waveform segments={[points]} height={56} color="warmth" />;
}

function PlacementMeter(): ReactElement {
  const { palette } = useAppearance();
  const level = useAppStore('heart', (state) =>
    Math.floor((state.fingertip?.quality ?? 0) * METER_SEGMENT_COUNT)
  );
  const isGood = useAppStore('heart', (state) => state.fingertip?.placement === 'good');
  const filledColor = isGood ? palette.success : palette.warning;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={sourceCheckStrings.placementMeter}
      aria-valuemin={0}
      aria-valuemax={METER_SEGMENT_COUNT}
      aria-valuenow={level}
      style={layoutStyles.tightRow}
    >
      {Array.from({ length: METER_SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < level ? filledColor : palette.separator },
          ]}
        />
      ))}
    </View>
  );
}

function getAdvice(state: HeartState): string {
  const { fingertip, signal } = state;
  if (isSourceReady(state)) return sourceCheckStrings.readyToBegin;
  if (signal === 'lost') return heartStrings.lostTitles.camera;
  if (fingertip?.placement === 'good' && fingertip.gateRemainingMs > 0) {
    return sourceCheckStrings.formatHoldStill(Math.ceil(fingertip.gateRemainingMs / 1000));
  }
  return heartStrings.placement[fingertip?.placement ?? 'coverLens'];
}

export function CameraCheck(): ReactElement {
  const advice = useAppStore('heart', getAdvice);
  const notice = useSignalNotice();
  if (notice?.kind === 'heat' || notice?.kind === 'cooldown')
    return <SignalNoticeContent notice={notice} />;
  return (
    <>
      <PulseTrace />
      <PlacementMeter />
      <ReadingLine message={advice} />
    </>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 20, borderRadius: 7 } });
