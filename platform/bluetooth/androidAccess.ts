import type { Permission } from 'react-native';

import type { Clock } from '@/lib/clock';
import type { BluetoothAccess } from '@/lib/heart/bluetoothTransport';
import type { SourceAvailability } from '@/lib/heart/heartSource';
import { memoizeAsync } from '@/lib/heart/memoizeAsync';

import type { AndroidSystem, BluetoothManager } from './bluetoothLibrary';
import { readRadioAvailability } from './radioState';

/** Android 12 replaced the location permission for scans with "Nearby devices". */
const NEARBY_DEVICES_API_LEVEL = 31;

export function createAndroidAccess(
  manager: BluetoothManager,
  { apiLevel, permissions }: AndroidSystem,
  clock: Clock
): BluetoothAccess {
  const requiredPermissions: Permission[] =
    apiLevel >= NEARBY_DEVICES_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  // A second start would register the state receiver again.
  const startManager = memoizeAsync(() => manager.start());
  // `permissions.check` cannot tell a refusal from an unanswered prompt.
  let wasRequested = false;

  async function getAvailability(): Promise<SourceAvailability> {
    const radioAvailability = (await readRadioAvailability(manager, clock)) ?? 'poweredOff';
    if (radioAvailability === 'unsupported') return radioAvailability;
    const grants = await Promise.all(requiredPermissions.map((name) => permissions.check(name)));
    if (grants.includes(false)) return wasRequested ? 'notPermitted' : 'needsPermission';
    await startManager();
    return radioAvailability;
  }

  return {
    getAvailability,
    async requestAccess() {
      if ((await getAvailability()) === 'unsupported') return 'unsupported';
      await permissions.requestMultiple(requiredPermissions);
      wasRequested = true;
      return getAvailability();
    },
  };
}
