import { createStore, type StoreApi } from 'zustand/vanilla';

import { observeBackgroundDuration } from '@/lib/backgroundDuration';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { runDetached } from '@/lib/logger';
import type { AppServices } from '@/lib/services';
import { getLungVolume } from '@/lib/session/breathPattern';
import { createCuePlayer, type CueChannels, type CuePlayer } from '@/lib/session/cuePlayer';
import { canResumeSession } from '@/lib/session/resumability';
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

const WEARABLE_TIMEOUT_MS = 8000;
/** A Quick Reset that stays in the background for longer ends, and releases the lock. */
const QUICK_RESET_EXPIRY_MS = 600_000;

/** Suppresses signal notices and band lines. */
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

    /** Tries each permitted wearable in turn until one delivers, while `run` is active. */
    async function connectWearableSource(run: SessionRun): Promise<void> {
      await heart.getState().refreshAvailability();
      const { availability, selectSource } = heart.getState();
      const prefersWatch = stores.settings.getState().settings.preferredSource === 'watch';
      const kinds: SourceKind[] = prefersWatch ? ['watch', 'bluetooth'] : ['bluetooth', 'watch'];
      for (const kind of kinds.filter((candidate) => availability[candidate] === 'available')) {
        if (get().active?.plan !== run.plan || heart.getState().signal === 'live') return;
        selectSource(kind);
        await new Promise<void>((resolve) =>
          services.clock.setTimeout(resolve, WEARABLE_TIMEOUT_MS)
        );
      }
    }

    observeBackgroundDuration(services, (backgroundMs) => {
      const { checkpoint } = practice.getState();
      const hasExpired =
        get().active?.kind === 'quickReset'
          ? backgroundMs > QUICK_RESET_EXPIRY_MS
          : checkpoint !== null && !canResumeSession(checkpoint, services.clock.getDate());
      if (hasExpired) get().dispatchEvent('end');
    });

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
        runDetached('connectWearableSource', connectWearableSource(recorder.run));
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
