import { PermissionsAndroid, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';

import type { Clock } from '@/lib/clock';
import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import type { BluetoothHeartSource } from '@/lib/heart/heartSource';

import { createBluetoothAdapter } from './bluetoothAdapter';

export function createDeviceBluetoothSource(clock: Clock): BluetoothHeartSource {
  const android =
    Platform.OS === 'android'
      ? { apiLevel: Platform.Version, permissions: PermissionsAndroid }
      : null;
  return createBluetoothSource(
    createBluetoothAdapter({ manager: BleManager, android }, clock),
    clock
  );
}
