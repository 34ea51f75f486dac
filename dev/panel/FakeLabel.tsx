import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { devOptionsStore } from '@/dev/devOptions';
import { useAppStore } from '@/hooks/useRuntime';

export function FakeLabel(): ReactElement | null {
  const options = useStore(devOptionsStore);
  const hasDemoHistory = useAppStore('practice', (state) =>
    state.sessionLogs.at(0)?.id.startsWith('demo-')
  );
  const activeFakes = [
    options.cameraInput.kind !== 'webcam' && 'camera',
    options.watchMode !== 'absent' && 'watch',
    options.bluetoothMode !== 'absent' && 'sensor',
    (options.isCameraRefused || options.areNotificationsRefused) && 'refusal',
    options.clockSpeed !== 1 && `clock ×${options.clockSpeed}`,
    hasDemoHistory && 'history',
  ].filter(Boolean);

  if (activeFakes.length === 0) return null;
  return <div className="dev-fake-label">FAKE INPUT: {activeFakes.join(', ')}</div>;
}
