import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { runDetached } from '@/lib/logger';
import type { SourceKind } from '@/lib/sourceKind';

import { useAppStore, useRuntime } from './useRuntime';

/** Runs the source `kind` while the screen has focus, and leaves it running for a session. */
export function useSourcePreview(kind: SourceKind): void {
  const { services, stores } = useRuntime();
  const isAvailable = useAppStore('heart', (state) => state.availability[kind] === 'available');

  useFocusEffect(
    useCallback(() => {
      runDetached('refreshAvailability', stores.heart.getState().refreshAvailability());
    }, [stores])
  );

  useFocusEffect(
    useCallback(() => {
      if (!isAvailable || stores.session.getState().active) return undefined;
      const { selectSource } = stores.heart.getState();
      selectSource(kind);
      return () => {
        if (!stores.session.getState().active) selectSource(null);
      };
    }, [stores, kind, isAvailable])
  );

  // Without a finger the screen may lock as usual, which also turns the torch off.
  const hasFinger = useAppStore(
    'heart',
    ({ fingertip }) => fingertip !== null && fingertip.placement !== 'coverLens'
  );
  useFocusEffect(
    useCallback(
      () => (hasFinger ? services.wakeLock.acquireWakeLock() : undefined),
      [services, hasFinger]
    )
  );
}
