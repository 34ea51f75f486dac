import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import { createBluetoothAdapter } from '@/platform/bluetooth/bluetoothAdapter';
import { createFakeBleManager, PERIPHERAL, PROMPT_DURATION_MS } from '@/test/fakes/fakeBleManager';
import { createFakeClock, flushMicrotasks } from '@/test/fakes/fakeClock';
import { captureWarnings, computeDifferences, recordEvents } from '@/test/unit/heart/sourceEvents';

const warnings = captureWarnings();

function createContext(platform: 'ios' | 'android', apiLevel?: number) {
  const clock = createFakeClock();
  const fake = createFakeBleManager(clock, platform, apiLevel);
  const source = createBluetoothSource(createBluetoothAdapter(fake.library, clock), clock);
  return {
    ...fake,
    ...recordEvents(source),
    clock,
    source,
    async answerPrompt() {
      const availability = source.requestAccess();
      await clock.advanceTimeAsync(PROMPT_DURATION_MS);
      return availability;
    },
    async connectSensor() {
      source.setSensorId(PERIPHERAL.id);
      await source.start();
      await flushMicrotasks();
    },
    async startScan() {
      const [onSensors, onError] = [jest.fn(), jest.fn()];
      await source.requestAccess();
      const stopScan = source.scanSensors(onSensors, onError);
      await flushMicrotasks();
      return { onSensors, onError, stopScan };
    },
  };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test.each([
    [true, 'notPaired'],
    [false, 'notPermitted'],
  ])(
    'only requestAccess prompts, and the answer %s reads %s',
    async (isPromptAccepted, expected) => {
      const { state, source, answerPrompt } = createContext(platform);
      Object.assign(state, { permission: 'unanswered', isPromptAccepted });
      expect(await source.getAvailability()).toBe('notPaired');
      source.scanSensors(jest.fn(), jest.fn());
      await source.start();
      expect(state.promptCount).toBe(0);
      expect(await answerPrompt()).toBe(expected);
      expect(await source.getAvailability()).toBe(expected);
      expect(state.promptCount).toBe(1);
      expect(state.startCount).toBeLessThanOrEqual(1);
    }
  );

  test.each([
    ['on', 'available'],
    ['off', 'poweredOff'],
    ['unsupported', 'unsupported'],
  ] as const)('with a paired sensor, radio state %s reads %s', async (radioState, expected) => {
    const { source, setRadioState } = createContext(platform);
    source.setSensorId(PERIPHERAL.id);
    setRadioState(radioState);
    expect(await source.getAvailability()).toBe(expected);
    expect(warnings).toEqual([]);
  });

  test('a scan lists sensors in the order found and keeps their names', async () => {
    const { state, startScan, advertisePeripheral } = createContext(platform);
    const { onSensors, stopScan } = await startScan();
    advertisePeripheral({ id: 'a', rssi: -80, advertising: { localName: 'Armband' } });
    advertisePeripheral({ id: 'b', rssi: -40, advertising: {} });
    advertisePeripheral({ id: 'a', rssi: -70, advertising: {} });
    expect(onSensors).toHaveBeenLastCalledWith([
      { id: 'a', name: 'Armband', rssi: -70 },
      { id: 'b', name: null, rssi: -40 },
    ]);
    stopScan();
    expect(state.isScanning).toBe(false);
  });

  test('ignores other characteristics and other peripherals', async () => {
    const { connectSensor, sendPacket, samples } = createContext(platform);
    await connectSensor();
    sendPacket([0, 90], { characteristic: '2a19' });
    sendPacket([0, 80], { peripheral: 'other-id' });
    sendPacket([0, 70]);
    expect(samples.map(({ bpm }) => bpm)).toEqual([70]);
  });

  test('reconnects with back-off, which a packet resets', async () => {
    const { clock, state, connectSensor, dropLink, sendPacket, samples } = createContext(platform);
    // An attempt never fails by itself on iOS, so each one lasts for the whole timeout.
    const attemptMs = platform === 'ios' ? 15_000 : 0;
    state.isInRange = false;
    await connectSensor();
    await clock.advanceTimeAsync(5 * attemptMs + 22_000);
    state.isInRange = true;
    await clock.advanceTimeAsync(1000);
    sendPacket([0, 70]);
    dropLink();
    await clock.advanceTimeAsync(1000);
    expect(computeDifferences(state.connectTimesMs)).toEqual([
      ...[1000, 2000, 4000, 8000, 8000].map((delayMs) => delayMs + attemptMs),
      1000,
    ]);
    expect(samples).toHaveLength(1);
  });

  test('turning the radio off ends the run, and a later start connects again', async () => {
    const { clock, state, connectSensor, setRadioState, errorCodes } = createContext(platform);
    await connectSensor();
    setRadioState('off');
    await clock.advanceTimeAsync(60_000);
    expect(errorCodes).toEqual(['poweredOff']);
    setRadioState('on');
    await connectSensor();
    expect(state).toMatchObject({ link: 'notifying', startCount: 1 });
  });

  test('a failed subscription disconnects, and its message is not logged', async () => {
    const { library, state, connectSensor } = createContext(platform);
    jest.spyOn(library.manager, 'startNotification').mockRejectedValue('invalid value [16, 173]');
    await connectSensor();
    expect(state.link).toBe('none');
    expect(warnings).toEqual(['bluetooth.connect failed: rejected']);
  });
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('Android API level %d requests %j', async (apiLevel, expected) => {
  const { state, answerPrompt } = createContext('android', apiLevel);
  state.permission = 'unanswered';
  await answerPrompt();
  expect(state.requestedPermissions).toEqual(expected);
});

test('a scan that Android stops with an error code fails', async () => {
  const { startScan, failScan } = createContext('android');
  const { onError } = await startScan();
  failScan(2);
  expect(onError.mock.calls).toEqual([[{ code: 'failed' }]]);
});

test('a scan lists a sensor that iOS is already connected to', async () => {
  const { state, startScan } = createContext('ios');
  state.isConnectedToSystem = true;
  const { onSensors } = await startScan();
  expect(onSensors).toHaveBeenLastCalledWith([{ id: PERIPHERAL.id, name: 'Strap', rssi: -127 }]);
});

test('availability waits for iOS to report its first radio state', async () => {
  const { clock, source, setRadioState } = createContext('ios');
  source.setSensorId(PERIPHERAL.id);
  setRadioState('unknown');
  const availability = source.getAvailability();
  await clock.advanceTimeAsync(300);
  setRadioState('on');
  expect(await availability).toBe('available');
});
