import { useShallow } from 'zustand/react/shallow';

import { commonStrings } from '@/content/strings/common';
import { heartStrings } from '@/content/strings/heart';
import type { HeartState } from '@/store/heartStore';

import { useAppStore, useRuntime } from './useRuntime';

type NoticeText = {
  kind: 'heat' | 'cooldown' | 'weak' | 'lost' | 'failed';
  title: string;
  message: string;
};

export type SignalNotice = NoticeText & {
  /** A heat warning can accompany a notice of another kind. */
  hasHeatWarning: boolean;
  actions: { label: string; onPress: () => void }[];
};

function getNoticeText({
  source,
  signal,
  fingertip,
  hasHeatWarning,
  isCooldownActive,
}: HeartState): NoticeText | null {
  if (source === null) return null;
  if (isCooldownActive) {
    return {
      kind: 'cooldown',
      title: heartStrings.cooldownTitle,
      message: heartStrings.cooldownMessage,
    };
  }
  if (signal === 'weak') {
    const message = heartStrings.placement[fingertip?.placement ?? 'coverLens'];
    return { kind: signal, title: heartStrings.weakTitle, message };
  }
  if (signal !== 'lost' && signal !== 'failed') {
    return hasHeatWarning
      ? { kind: 'heat', title: heartStrings.heatTitle, message: heartStrings.heatMessage }
      : null;
  }
  return {
    kind: signal,
    title: heartStrings.lostTitles[source],
    message: heartStrings.lostMessage,
  };
}

/** Returns what the user needs to know about the heart source now, with the ways to respond. */
export function useSignalNotice(): SignalNotice | null {
  const text = useAppStore('heart', useShallow(getNoticeText));
  const hasHeatWarning = useAppStore('heart', (state) => state.hasHeatWarning);
  const heart = useRuntime().stores.heart.getState();
  if (!text) return null;

  const simulate = {
    label: heartStrings.useSimulated,
    onPress: (): void => heart.selectSource('simulated'),
  };
  const actionsByKind: Record<NoticeText['kind'], SignalNotice['actions']> = {
    heat: [{ label: heartStrings.keepLight, onPress: heart.dismissHeatWarning }],
    cooldown: [{ label: heartStrings.resumeLight, onPress: () => heart.setCooldownActive(false) }],
    weak: [simulate],
    lost: [simulate],
    failed: [{ label: commonStrings.retry, onPress: heart.restartSource }, simulate],
  };
  const actions = actionsByKind[text.kind];
  if (!hasHeatWarning) return { ...text, hasHeatWarning, actions };
  const startCooldown = {
    label: heartStrings.restLight,
    onPress: (): void => heart.setCooldownActive(true),
  };
  return {
    ...text,
    hasHeatWarning,
    message: heartStrings.heatMessage,
    actions: [startCooldown, ...actions],
  };
}
