import type { Permission, PermissionStatus } from 'react-native';
import type {
  BleDisconnectPeripheralEvent,
  BleManagerDidUpdateStateEvent,
  BleManagerDidUpdateValueForCharacteristicEvent,
  BleState,
  BleStopScanEvent,
  Peripheral,
} from 'react-native-ble-manager';

import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import type {
  AndroidSystem,
  BluetoothLibrary,
  BluetoothManager,
} from '@/platform/bluetooth/bluetoothLibrary';

import { createPartial, createSubscriber } from './nativeObjects';

export const PERIPHERAL: Peripheral = { id: 'strap-id', name: 'Strap', rssi: -60, advertising: {} };
export const PROMPT_DURATION_MS = 5000;

/** Models react-native-ble-manager as its Swift and Java sources read. It rejects with strings. */
export function createFakeBleManager(clock: Clock, platform: 'ios' | 'android', apiLevel = 34) {
  const isIos = platform === 'ios';
  const stateUpdates = createEmitter<BleManagerDidUpdateStateEvent>();
  const discoveries = createEmitter<Peripheral>();
  const scanStops = createEmitter<BleStopScanEvent>();
  const disconnections = createEmitter<BleDisconnectPeripheralEvent>();
  const values = createEmitter<BleManagerDidUpdateValueForCharacteristicEvent>();
  let rejectPendingConnection: ((reason: string) => void) | undefined;
  const state = {
    radioState: 'on' as `${BleState}`,
    permission: 'granted' as 'granted' | 'refused' | 'unanswered',
    isPromptAccepted: true,
    promptCount: 0,
    startCount: 0,
    requestedPermissions: [] as Permission[],
    isScanning: false,
    isInRange: true,
    isConnectedToSystem: false,
    isKnown: false,
    link: 'none' as 'none' | 'connected' | 'discovered' | 'notifying',
    connectTimesMs: [] as number[],
  };

  function emitState() {
    const hiddenStates = { granted: null, refused: 'unauthorized', unanswered: 'unknown' };
    const visibleState = ((isIos && hiddenStates[state.permission]) ||
      state.radioState) as BleState;
    stateUpdates.emit({ state: visibleState });
    return visibleState;
  }

  async function showPrompt() {
    state.promptCount++;
    await new Promise<void>((resolve) => clock.setTimeout(resolve, PROMPT_DURATION_MS));
    state.permission = state.isPromptAccepted ? 'granted' : 'refused';
  }

  function assertUsable() {
    if (state.startCount === 0 || state.permission !== 'granted') throw 'Not started or permitted';
  }

  function dropLink() {
    if (state.link === 'none') return;
    state.link = 'none';
    disconnections.emit({ peripheral: PERIPHERAL.id });
  }

  const manager: BluetoothManager = {
    async start() {
      if (!isIos && state.radioState === 'unsupported') throw 'No bluetooth support';
      state.startCount++;
      if (isIos && state.permission === 'unanswered') void showPrompt().then(emitState);
    },
    checkState: async () => (isIos && state.startCount === 0 ? new Promise(() => {}) : emitState()),
    async scan(options) {
      assertUsable();
      state.isScanning = options?.serviceUUIDs?.[0] === '180d';
    },
    async stopScan() {
      state.isScanning = false;
      scanStops.emit({ status: 0 });
    },
    async getConnectedPeripherals() {
      if (!isIos) return [{ ...PERIPHERAL, id: 'earbuds-id', name: 'Earbuds' }];
      const isListed = state.isConnectedToSystem && state.isKnown;
      state.isKnown = state.isConnectedToSystem;
      return isListed
        ? [createPartial<Peripheral>({ id: PERIPHERAL.id, name: PERIPHERAL.name })]
        : [];
    },
    async connect(peripheralId) {
      assertUsable();
      state.connectTimesMs.push(clock.getMonotonicMs());
      if (peripheralId !== PERIPHERAL.id) throw `Could not find peripheral ${peripheralId}.`;
      if (state.isInRange) state.link = 'connected';
      else if (isIos) await new Promise((_resolve, reject) => (rejectPendingConnection = reject));
      else throw 'Device disconnected';
    },
    async disconnect() {
      rejectPendingConnection?.('Peripheral did disconnect');
      dropLink();
    },
    async retrieveServices() {
      if (state.link === 'none') throw 'Peripheral not found or not connected';
      state.link = 'discovered';
      return PERIPHERAL;
    },
    async startNotification(_peripheralId, serviceUuid, characteristicUuid) {
      if (state.link !== 'discovered' || serviceUuid !== '180d' || characteristicUuid !== '2a37') {
        throw 'Characteristic not found';
      }
      state.link = 'notifying';
    },
    onDidUpdateState: createSubscriber(stateUpdates),
    onDiscoverPeripheral: createSubscriber(discoveries),
    onStopScan: createSubscriber(scanStops),
    onDisconnectPeripheral: createSubscriber(disconnections),
    onDidUpdateValueForCharacteristic: createSubscriber(values),
  };

  const android: AndroidSystem = {
    apiLevel,
    permissions: {
      check: async () => state.permission === 'granted',
      async requestMultiple(names) {
        state.requestedPermissions = names;
        if (state.permission !== 'granted') await showPrompt();
        const status = state.permission === 'granted' ? 'granted' : 'denied';
        return Object.fromEntries(names.map((name) => [name, status])) as Record<
          Permission,
          PermissionStatus
        >;
      },
    },
  };

  const expandUuid = (uuid: string) => (isIos ? uuid : `0000${uuid}-0000-1000-8000-00805f9b34fb`);
  const library: BluetoothLibrary = { manager, android: isIos ? null : android };

  return {
    library,
    state,
    dropLink,
    failScan: (status: number) => scanStops.emit({ status }),
    advertisePeripheral(peripheral: Peripheral) {
      if (state.isScanning) discoveries.emit(peripheral);
    },
    sendPacket(value: number[], { characteristic = '2a37', peripheral = PERIPHERAL.id } = {}) {
      if (state.link !== 'notifying') return;
      values.emit({
        peripheral,
        service: expandUuid('180d'),
        characteristic: expandUuid(characteristic),
        value,
      });
    },
    setRadioState(radioState: `${BleState}`) {
      state.radioState = radioState;
      if (state.startCount > 0) emitState();
      if (radioState !== 'on') dropLink();
    },
  };
}
