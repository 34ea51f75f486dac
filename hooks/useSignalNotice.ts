import { useShallow } from 'zustand/react/shallow';

import { commonStrings } from '@/content/strings/common';
import { heartStrings } from '@/content/strings/heart';
import type { HeartState } from '@/store/heartStore';

import { useAppStore, useRuntime } from './useRuntime';

type NoticeText = {
  kind: 'heat' | 'resting' | 'weak' | 'lost' | 'failed';
  title: string;
  message: string;
};

export type SignalNotice = NoticeText & { actions: { label: string; onPress: () => void }[] };

function getNoticeText({
  source,
  signal,
  fingertip,
  hasHeatWarning,
  isTorchResting,
}: HeartState): NoticeText | null {
  if (source === null) return null;
  if (isTorchResting) {
    return {
      kind: 'resting',
      title: heartStrings.restingTitle,
      message: heartStrings.restingMessage,
    };
  }
  if (hasHeatWarning) {
    return { kind: 'heat', title: heartStrings.heatTitle, message: heartStrings.heatMessage };
  }
  if (signal === 'weak') {
    const message = heartStrings.placement[fingertip?.placement ?? 'coverLens'];
    return { kind: signal, title: heartStrings.weakTitle, message };
  }
  if (signal !== 'lost' && signal !== 'failed') return null;
  return {
    kind: signal,
    title: heartStrings.lostTitles[source],
    message: heartStrings.lostMessage,
  };
}

/** Returns what the user needs to know about the heart source now, with the ways to respond. */
export function useSignalNotice(): SignalNotice | null {
  const text = useAppStore('heart', useShallow(getNoticeText));
  const heart = useRuntime().stores.heart.getState();
  if (!text) return null;

  const simulate = {
    label: heartStrings.useSimulated,
    onPress: (): void => heart.selectSource('simulated'),
  };
  const actionsByKind: Record<NoticeText['kind'], SignalNotice['actions']> = {
    heat: [
      { label: heartStrings.restLight, onPress: () => heart.setTorchResting(true) },
      { label: heartStrings.keepLight, onPress: heart.dismissHeatWarning },
    ],
    resting: [{ label: heartStrings.resumeLight, onPress: () => heart.setTorchResting(false) }],
    weak: [simulate],
    lost: [simulate],
    failed: [{ label: commonStrings.retry, onPress: heart.restartSource }, simulate],
  };
  return { ...text, actions: actionsByKind[text.kind] };
}
