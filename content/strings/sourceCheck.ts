export const sourceCheckStrings = {
  title: 'Heart source',
  begin: 'Begin',
  sources: {
    camera: {
      title: 'Camera',
      caption: 'Fingertip lightly on the lens',
      accessMessage:
        'The rear camera and flash read the pulse in your fingertip. No picture is kept.',
      allowAccess: 'Allow camera',
      unsupported: 'This device has no rear camera with a flash.',
    },
    watch: {
      title: 'Watch',
      caption: 'Through your health app',
      accessMessage: 'Evenswell asks to read heart rate and nothing else.',
      allowAccess: 'Allow heart rate access',
      unsupported: 'This device has no health app that Evenswell can read.',
    },
    bluetooth: {
      title: 'Bluetooth sensor',
      caption: 'Chest strap or armband',
      accessMessage: 'Evenswell needs Bluetooth to reach your sensor.',
      allowAccess: 'Allow Bluetooth',
      unsupported: 'This device cannot connect to Bluetooth sensors.',
    },
    simulated: { title: 'Simulated', caption: 'A demo signal, not your heart' },
  },
  signal: {
    off: 'Resting',
    acquiring: 'Searching',
    live: 'Steadying',
    weak: 'No pulse yet',
    lost: 'No signal',
    failed: 'Stopped',
  },
  ready: 'Good signal',
  failed: 'This source stopped unexpectedly.',
  formatHoldStill: (seconds: number): string =>
    `Hold still, ${seconds} more second${seconds === 1 ? '' : 's'}`,
  readyToBegin: 'Ready when you are',
  placementMeter: 'Finger placement',
  waiting: 'Waiting for a reading',
  watchSyncNote:
    'Many watches sync minutes late, which is too slow for a live session. The camera or a Bluetooth sensor is always live.',
  watchSilent: 'No recent readings arrived',
  watchSilentOrDenied: 'No recent readings arrived, or access is off',
  sensorSilent: 'No readings. Check that your sensor is on, worn and nearby.',
  healthConnectNote: 'Watch readings come through Health Connect.',
  healthConnectActions: {
    notInstalled: 'Install or update it',
    updateRequired: 'Update it',
  },
  poweredOff: 'Turn on Bluetooth to use a sensor.',
  notPaired: 'Works with chest straps, armbands and watches that broadcast heart rate.',
  pairSensor: 'Pair a sensor',
  changeSensor: 'Change sensor',
  simulatedNote: 'The app makes up a pulse and labels it throughout. The session still counts.',
} as const;
