import { createStore, type StoreApi } from 'zustand/vanilla';

import { observeBackgroundDuration } from '@/lib/backgroundDuration';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { SourceAvailability } from '@/lib/heart/heartSource';
import {
  createLiveConnection,
  type LiveConnection,
  type LiveSnapshot,
} from '@/lib/heart/liveConnection';
import { createTorchTimer } from '@/lib/heart/liveTorchTimer';
import { createSimulatedSource } from '@/lib/heart/simulatedSource';
import { runDetached } from '@/lib/logger';
import type { AppServices } from '@/lib/services';
import type { LiveContext } from '@/lib/session/utteranceSelector';
import type { FingertipStatus } from '@/lib/signal/fingertipStatus';
import type { SourceKind } from '@/lib/sourceKind';

/** After this long in the background, the earlier samples no longer describe the user. */
const WARM_UP_RESTART_MS = 30_000;

const DEVICE_SOURCE_KINDS = ['camera', 'watch', 'bluetooth'] as const;
export type DeviceSourceKind = (typeof DEVICE_SOURCE_KINDS)[number];

/** The only store with heart values. No persisted record is derived from them. */
export type HeartState = LiveSnapshot & {
  /** Null until the first check of that source has finished. */
  availability: Record<SourceKind, SourceAvailability | null>;
  source: SourceKind | null;
  fingertip: FingertipStatus | null;
  hasHeatWarning: boolean;
  isCooldownActive: boolean;
  refreshAvailability: () => Promise<void>;
  requestAccess: (kind: DeviceSourceKind) => Promise<void>;
  openAccessSettings: (kind: DeviceSourceKind) => void;
  selectSource: (kind: SourceKind | null) => void;
  restartSource: () => void;
  /** Restarts the coherence warm-up, and sets the breath that the simulated signal follows. */
  beginMeasurement: (getLungVolume: () => number) => void;
  setPaused: (isPaused: boolean) => void;
  setCooldownActive: (isCooldownActive: boolean) => void;
  dismissHeatWarning: () => void;
  onBeat: (listener: () => void) => Unsubscribe;
};

export type HeartStore = StoreApi<HeartState>;

const NO_SOURCE_STATE = {
  source: null,
  signal: 'off',
  bpm: null,
  coherence: { status: 'warmingUp' },
  waveSegments: [],
  fingertip: null,
  hasHeatWarning: false,
  isCooldownActive: false,
} satisfies Partial<HeartState>;

export function isSourceReady({ source, signal, fingertip }: HeartState): boolean {
  if (source === 'simulated') return true;
  return signal === 'live' && (source !== 'camera' || fingertip?.gateRemainingMs === 0);
}

export function getLiveContext({
  source,
  signal,
  coherence,
  hasHeatWarning,
}: HeartState): LiveContext {
  const isOwnHeartShown = signal === 'live' && source !== 'simulated';
  const isMeasured = isOwnHeartShown && coherence.status === 'ready' && !coherence.isEstimate;
  const lossWarning = signal === 'lost' || signal === 'failed' ? 'signalLost' : null;
  return {
    isOwnHeartShown,
    measuredBand: isMeasured ? coherence.band : null,
    signalWarning: signal === 'weak' ? 'adjustFinger' : lossWarning,
    hasHeatWarning,
  };
}

export function createHeartStore({
  clock,
  heartSources,
  lifecycle,
  system,
}: Pick<AppServices, 'clock' | 'heartSources' | 'lifecycle' | 'system'>): HeartStore {
  const beats = createEmitter();
  const torchTimer = createTorchTimer(clock);
  let getPacedLungVolume = (): number => 0;
  const simulated = createSimulatedSource({ clock, getLungVolume: () => getPacedLungVolume() });
  const sources = { ...heartSources, simulated };
  let connection: LiveConnection | null = null;
  let isSessionPaused = false;

  return createStore<HeartState>((set, get) => {
    function setAvailability(kind: SourceKind, availability: SourceAvailability): void {
      set({ availability: { ...get().availability, [kind]: availability } });
    }

    async function queryAvailability(
      kind: DeviceSourceKind,
      method: 'getAvailability' | 'requestAccess'
    ): Promise<void> {
      setAvailability(kind, await sources[kind][method]());
    }

    function syncConnection(): void {
      const shouldRun = lifecycle.isForeground() && !isSessionPaused && !get().isCooldownActive;
      torchTimer.setTorchOn(shouldRun && get().source === 'camera');
      connection?.setRunning(shouldRun);
    }

    function openConnection(kind: SourceKind): LiveConnection {
      return createLiveConnection(clock, kind, sources[kind], {
        onSnapshot(snapshot) {
          const hasHeatWarning = snapshot.signal !== 'failed' && torchTimer.isWarningDue();
          // The warning says to lift the finger, so doing that turns the torch off.
          if (hasHeatWarning && snapshot.signal === 'weak') get().setCooldownActive(true);
          else set({ ...snapshot, hasHeatWarning });
        },
        onBeat: beats.emit,
        onFingertip: (fingertip) => set({ fingertip }),
        onBlocker: (blocker) => setAvailability(kind, blocker),
      });
    }

    observeBackgroundDuration({ clock, lifecycle }, (backgroundMs) => {
      if (backgroundMs > WARM_UP_RESTART_MS) connection?.restartWarmUp();
    });
    lifecycle.onForegroundChange(syncConnection);

    return {
      ...NO_SOURCE_STATE,
      availability: { camera: null, watch: null, bluetooth: null, simulated: 'available' },
      async refreshAvailability() {
        await Promise.all(
          DEVICE_SOURCE_KINDS.map((kind) => queryAvailability(kind, 'getAvailability'))
        );
      },
      requestAccess: (kind) => queryAvailability(kind, 'requestAccess'),
      openAccessSettings(kind) {
        const opening =
          kind === 'watch' ? sources.watch.openAccessSettings() : system.openSettings();
        runDetached(`${kind} openAccessSettings`, opening);
      },
      selectSource(kind) {
        if (kind === get().source) return;
        connection?.setRunning(false);
        connection = kind && openConnection(kind);
        connection?.restartWarmUp();
        set({ ...NO_SOURCE_STATE, source: kind });
        syncConnection();
      },
      restartSource() {
        connection?.setRunning(false);
        syncConnection();
      },
      beginMeasurement(getLungVolume) {
        getPacedLungVolume = getLungVolume;
        connection?.restartWarmUp();
      },
      setPaused(isPaused) {
        isSessionPaused = isPaused;
        syncConnection();
      },
      setCooldownActive(isCooldownActive) {
        set({ isCooldownActive });
        torchTimer.restartCount();
        syncConnection();
      },
      dismissHeatWarning() {
        torchTimer.restartCount();
        set({ hasHeatWarning: false });
      },
      onBeat: beats.subscribe,
    };
  });
}
