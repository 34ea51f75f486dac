import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { runDetached } from '@/lib/logger';
import type { AppServices } from '@/lib/services';
import { getLungVolume } from '@/lib/session/breathPattern';
import { createCuePlayer, type CueChannels, type CuePlayer } from '@/lib/session/cuePlayer';
import type { SessionEventType, SessionProgress } from '@/lib/session/sessionProgress';
import type { SessionRun } from '@/lib/session/sessionRun';
import { createSessionRunner, type DispatchSessionEvent } from '@/lib/session/sessionRunner';
import type { LiveContext } from '@/lib/session/utteranceSelector';
import type { SourceKind } from '@/lib/sourceKind';
import type { Narrator } from '@/lib/speech/narrator';

import { getLiveContext, type HeartStore } from './heartStore';
import {
  createDailyRecorder,
  createQuickResetRecorder,
  type RecorderStores,
  type SessionRecorder,
} from './sessionRecorders';

/** Quick Reset never talks about the signal. */
const QUICK_RESET_CONTEXT: LiveContext = {
  isOwnHeartShown: false,
  measuredBand: null,
  signalWarning: null,
  hasHeatWarning: false,
};

export type StartRefusal = 'alreadyRunning' | 'disclaimerPending';
export type ActiveSession = SessionRun & { progress: SessionProgress; caption: string | null };

export type SessionState = CueChannels & {
  /** The running or paused session. It is also the single-session lock. */
  active: ActiveSession | null;
  startSession: (source: SourceKind) => void;
  startQuickReset: () => void;
  /** Does nothing without an active session. */
  dispatchEvent: (type: Exclude<SessionEventType, 'tick'>) => void;
  toggleVoice: () => void;
  toggleHaptics: () => void;
  onStartRefusal: (listener: (refusal: StartRefusal) => void) => Unsubscribe;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: AppServices,
  narrator: Narrator,
  stores: RecorderStores & { heart: HeartStore }
): SessionStore {
  const { heart, practice } = stores;
  const refusals = createEmitter<StartRefusal>();
  let controls: { dispatchEvent: DispatchSessionEvent; cuePlayer: CuePlayer } | null = null;

  return createStore<SessionState>((set, get) => {
    function getPacedLungVolume(): number {
      const { active } = get();
      if (!active) return 0;
      const { plan, progress } = active;
      const sinceTickMs = services.clock.getMonotonicMs() - progress.timestampMs;
      return getLungVolume(plan.pattern, progress.planPositionMs + sinceTickMs - plan.leadInMs);
    }

    /** Emits the refusal, if there is one. */
    function checkStartAllowed(): boolean {
      if (get().active) refusals.emit('alreadyRunning');
      else if (!practice.getState().profile) refusals.emit('disclaimerPending');
      else return true;
      return false;
    }

    function startRun({ run, initialProgress, recordProgress }: SessionRecorder): void {
      const { settings } = stores.settings.getState();
      const { plan, schedule } = run;
      const cuePlayer = createCuePlayer({
        services,
        narrator,
        plan,
        schedule,
        settings,
        firstBandLineIndex: practice.getState().sessionLogs.length,
        getChannels: get,
        getLiveContext: () =>
          run.kind === 'daily' ? getLiveContext(heart.getState()) : QUICK_RESET_CONTEXT,
      });

      function handleProgress(progress: SessionProgress): void {
        const { source, selectSource, setPaused } = heart.getState();
        const hasEnded = progress.status === 'ended';
        if (hasEnded) selectSource(null);
        setPaused(progress.status === 'paused');
        recordProgress(progress, source);
        const caption = cuePlayer.getCaption(progress.planPositionMs);
        set({ active: hasEnded ? null : { ...run, progress, caption } });
      }

      const runnerOptions = { services, plan, initialProgress, cuePlayer };
      const dispatchEvent = createSessionRunner({ ...runnerOptions, onProgress: handleProgress });
      controls = { dispatchEvent, cuePlayer };
      set({ isVoiceOn: settings.voiceOn, isHapticsOn: settings.hapticsDefault });
      heart.getState().beginMeasurement(getPacedLungVolume);
      dispatchEvent('resume');
    }

    /** Connects a source that needs no prompt and no fingertip, unless `run` has ended by then. */
    async function connectWornSource(run: SessionRun): Promise<void> {
      await heart.getState().refreshAvailability();
      const { availability, selectSource } = heart.getState();
      const prefersWatch = stores.settings.getState().settings.preferredSource === 'watch';
      const candidates: SourceKind[] = prefersWatch
        ? ['watch', 'bluetooth']
        : ['bluetooth', 'watch'];
      const source = candidates.find((kind) => availability[kind] === 'available');
      if (source && get().active?.plan === run.plan) selectSource(source);
    }

    return {
      active: null,
      isVoiceOn: true,
      isHapticsOn: true,
      startSession(source) {
        if (!checkStartAllowed()) return;
        heart.getState().selectSource(source);
        startRun(createDailyRecorder(services, stores, source));
      },
      startQuickReset() {
        if (!checkStartAllowed()) return;
        heart.getState().selectSource(null);
        const recorder = createQuickResetRecorder(services, stores);
        startRun(recorder);
        runDetached('connectWornSource', connectWornSource(recorder.run));
      },
      dispatchEvent: (type) => controls?.dispatchEvent(type),
      toggleVoice() {
        controls?.cuePlayer.stopVoice();
        set({ isVoiceOn: !get().isVoiceOn });
      },
      toggleHaptics: () => set({ isHapticsOn: !get().isHapticsOn }),
      onStartRefusal: refusals.subscribe,
    };
  });
}
