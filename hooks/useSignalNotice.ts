import { useShallow } from 'zustand/react/shallow';

import { commonStrings } from '@/content/strings/common';
import { heartStrings as strings } from '@/content/strings/heart';
import type { HeartState } from '@/store/heartStore';

import { useAppStore, useRuntime } from './useRuntime';

type NoticeText = {
  kind: 'heat' | 'cooldown' | 'weak' | 'lost' | 'failed';
  title: string;
  message: string;
};

type NoticeAction = { label: string; onPress: () => void };

export type SignalNotice = NoticeText & { actions: NoticeAction[] };

function getNoticeText(state: HeartState): NoticeText | null {
  const { source, signal } = state;
  if (source === null || source === 'simulated') return null;
  if (state.isCooldownActive) {
    return { kind: 'cooldown', title: strings.cooldownTitle, message: strings.cooldownMessage };
  }
  if (state.hasHeatWarning)
    return { kind: 'heat', title: strings.heatTitle, message: strings.heatMessage };
  if (signal === 'weak') {
    const message = strings.placement[state.fingertip?.placement ?? 'coverLens'];
    return { kind: signal, title: strings.weakTitle, message };
  }
  const title = strings.lostTitles[source];
  if (signal === 'lost') return { kind: signal, title, message: strings.lostMessage };
  if (signal !== 'failed') return null;
  const availability = state.availability[source] ?? 'available';
  const cause = availability === 'available' ? strings.stopped : strings.availability[availability];
  return { kind: signal, title, message: strings.formatFailure(cause) };
}

function getNoticeActions(kind: NoticeText['kind'], heart: HeartState): NoticeAction[] {
  const { source } = heart;
  const simulateAction: NoticeAction = {
    label: strings.switchToSimulated,
    onPress: () => heart.selectSource('simulated'),
  };
  switch (kind) {
    case 'heat':
      return [
        { label: strings.restLight, onPress: () => heart.setCooldownActive(true) },
        { label: strings.keepLight, onPress: heart.dismissHeatWarning },
      ];
    case 'cooldown':
      return [{ label: strings.resumeLight, onPress: () => heart.setCooldownActive(false) }];
    case 'weak':
    case 'lost':
      return [simulateAction];
    case 'failed':
      return [
        source !== null && source !== 'simulated' && heart.availability[source] === 'notPermitted'
          ? { label: commonStrings.openSettings, onPress: () => heart.openAccessSettings(source) }
          : { label: commonStrings.retry, onPress: heart.restartSource },
        simulateAction,
      ];
  }
}

/** Returns the current warning about the heart source, with the actions that answer it. */
export function useSignalNotice(): SignalNotice | null {
  const text = useAppStore('heart', useShallow(getNoticeText));
  const { heart } = useRuntime().stores;
  return text && { ...text, actions: getNoticeActions(text.kind, heart.getState()) };
}
