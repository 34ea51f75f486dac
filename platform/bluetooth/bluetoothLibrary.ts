import type { PermissionsAndroid } from 'react-native';
import type BleManager from 'react-native-ble-manager';

export const HEART_RATE_SERVICE_UUID = '180d';

export type BluetoothManager = Pick<
  typeof BleManager,
  | 'start'
  | 'checkState'
  | 'scan'
  | 'stopScan'
  | 'getConnectedPeripherals'
  | 'connect'
  | 'disconnect'
  | 'retrieveServices'
  | 'startNotification'
  | 'onDidUpdateState'
  | 'onDiscoverPeripheral'
  | 'onStopScan'
  | 'onDisconnectPeripheral'
  | 'onDidUpdateValueForCharacteristic'
>;

export type AndroidSystem = {
  apiLevel: number;
  permissions: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>;
};

export type BluetoothLibrary = {
  manager: BluetoothManager;
  /** Null on iOS. */
  android: AndroidSystem | null;
};
