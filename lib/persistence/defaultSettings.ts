import type { Settings } from './schemas';

export const DEFAULT_SETTINGS: Settings = {
  hapticsDefault: true,
  voiceOn: true,
  voiceRate: 1,
  preferredSource: 'camera',
  theme: 'dark',
  textSize: 'standard',
  breathPattern: 'standard',
  tonesOn: true,
  bandChimeOn: false,
  spokenCount: 'firstBreaths',
  reminder: { enabled: false, hour: 8, minute: 0 },
  crisisRegion: null,
  pairedSensorId: null,
};
