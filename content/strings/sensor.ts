export const sensorStrings = {
  title: 'Bluetooth sensor',
  pairedTitle: 'Sensor paired',
  pairedCaption: 'It connects by itself when you choose Bluetooth',
  forget: 'Forget this sensor',
  findTitle: 'Find your sensor',
  findCaption: 'Chest strap, armband or watch',
  instructions:
    'Put it on first, since most sensors wake against your skin. On a watch, turn on heart rate broadcast.',
  scan: 'Search for sensors',
  stopScan: 'Stop searching',
  scanning: 'Searching nearby. If nothing shows, close any other app that uses the sensor.',
  unnamed: 'Heart-rate sensor',
  nearby: 'Close by',
  distant: 'Further away',
  problems: {
    notPermitted: 'Not permitted. Allow Bluetooth for Evenswell in your phone’s settings.',
    poweredOff: 'Bluetooth is off. Turn it on, then search again.',
    unsupported: 'This device cannot connect to Bluetooth sensors.',
    failed: 'The search stopped. Try again.',
  },
} as const;
