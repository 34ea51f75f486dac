import type * as HealthConnect from 'react-native-health-connect';

import type { Clock } from '@/lib/clock';
import type { Unsubscribe } from '@/lib/emitter';
import type { HeartRateListener, HeartRateReading } from '@/lib/heart/healthStore';
import { getErrorCode } from '@/lib/heart/redactedLog';
import { createScope } from '@/lib/scope';

import { startPoller } from './poller';

/** Keeps a large sync within the request quota. The next poll continues from the same token. */
const MAX_PAGES_PER_POLL = 5;

function extractReadings({
  upsertionChanges,
}: HealthConnect.GetChangesResults): HeartRateReading[] {
  return upsertionChanges
    .flatMap(({ record }) => (record.recordType === 'HeartRate' ? record.samples : []))
    .map(({ time, beatsPerMinute }) => ({ epochMs: Date.parse(time), bpm: beatsPerMinute }));
}

/**
 * Reports the heart-rate records that are written or extended from now on. Unlike a time filter,
 * the change log also finds new samples in a record that began long ago.
 */
export function pollHeartRateChanges(
  healthConnect: Pick<typeof HealthConnect, 'getChanges'>,
  clock: Clock,
  listener: HeartRateListener
): Unsubscribe {
  const scope = createScope();
  let changesToken: string | undefined;

  async function readPages(): Promise<void> {
    for (let pageIndex = 0; pageIndex < MAX_PAGES_PER_POLL; pageIndex++) {
      const page = await healthConnect.getChanges({ recordTypes: ['HeartRate'], changesToken });
      if (!scope.isOpen()) return;
      changesToken = page.changesTokenExpired ? undefined : page.nextChangesToken;
      listener.onReadings(extractReadings(page));
      if (!page.hasMore && !page.changesTokenExpired) return;
    }
  }

  startPoller(clock, scope, 'healthConnect.getChanges', () =>
    readPages().catch((error: unknown) => {
      if (getErrorCode(error) === 'PERMISSION_ERROR' && scope.isOpen()) {
        listener.onError('notPermitted');
      }
      throw error;
    })
  );
  return scope.close;
}
