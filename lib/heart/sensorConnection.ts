import type { Clock } from '@/lib/clock';
import type { Unsubscribe } from '@/lib/emitter';
import { createScope } from '@/lib/scope';

import { getBackoffDelayMs } from './backoff';
import type { BluetoothTransport } from './bluetoothTransport';
import { startWatchdog } from './watchdog';

const RECONNECT_BACKOFF = { initialDelayMs: 1000, maxDelayMs: 8000 };
/** An attempt or a link that delivers no packet for this long is abandoned. */
const PACKET_TIMEOUT_MS = 15_000;

/** Connects to `sensorId`, and reconnects with back-off until unsubscribed. */
export function maintainSensorConnection(
  transport: BluetoothTransport,
  clock: Clock,
  sensorId: string,
  onPacket: (packet: readonly number[]) => void
): Unsubscribe {
  let failureCount = 0;
  let cancelCurrentStep: () => void;

  function startAttempt(): void {
    const attempt = createScope();
    cancelCurrentStep = attempt.close;

    function scheduleRetry(): void {
      if (!attempt.isOpen()) return;
      attempt.close();
      const delayMs = getBackoffDelayMs(RECONNECT_BACKOFF, failureCount++);
      cancelCurrentStep = clock.setTimeout(startAttempt, delayMs);
    }

    const watchdog = startWatchdog(clock, { timeoutMs: PACKET_TIMEOUT_MS }, scheduleRetry);
    attempt.addCleanup(watchdog.cancel);
    attempt.addCleanup(
      transport.connectSensor(sensorId, {
        onPacket(packet) {
          failureCount = 0;
          watchdog.reset();
          onPacket(packet);
        },
        onDisconnect: scheduleRetry,
      })
    );
  }

  startAttempt();
  return () => cancelCurrentStep();
}
