import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type {
  DiscoveredSensor,
  HeartSourceError,
  SourceAvailability,
} from '@/lib/heart/heartSource';
import { runDetached } from '@/lib/logger';
import { createScope } from '@/lib/scope';

import { useRuntime } from './useRuntime';

export type ScanProblem = 'notPermitted' | 'poweredOff' | 'unsupported' | 'failed';

export type SensorScan = {
  isScanning: boolean;
  sensors: DiscoveredSensor[];
  problem: ScanProblem | null;
  startScan: () => void;
  stopScan: () => void;
};

function getScanProblem(code: HeartSourceError['code'] | SourceAvailability | null): ScanProblem {
  return code === 'notPermitted' || code === 'poweredOff' || code === 'unsupported'
    ? code
    : 'failed';
}

/** Scans on request, and only while the screen has focus and the app is in the foreground. */
export function useSensorScan(): SensorScan {
  const { services, stores } = useRuntime();
  const [isScanning, setIsScanning] = useState(false);
  const [sensors, setSensors] = useState<DiscoveredSensor[]>([]);
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isScanning) return undefined;
      const scope = createScope([
        services.lifecycle.onForegroundChange(setIsScanning),
        services.heartSources.bluetooth.scanSensors(setSensors, ({ code }) => {
          setProblem(getScanProblem(code));
          setIsScanning(false);
        }),
      ]);
      return scope.close;
    }, [services, isScanning])
  );

  async function requestScan(): Promise<void> {
    await stores.heart.getState().requestAccess('bluetooth');
    const availability = stores.heart.getState().availability.bluetooth;
    const canScan = availability === 'available' || availability === 'notPaired';
    setSensors([]);
    setProblem(canScan ? null : getScanProblem(availability));
    setIsScanning(canScan);
  }

  return {
    isScanning,
    sensors,
    problem,
    startScan: () => runDetached('requestScan', requestScan()),
    stopScan: () => setIsScanning(false),
  };
}
