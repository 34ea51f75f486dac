export const PHASE_ICONS = {
  breath: 'water-outline',
  visualize: 'aperture-outline',
  reset: 'refresh-outline',
  warmth: 'heart-outline',
} as const;

export const SOURCE_BADGES = {
  camera: { icon: 'finger-print', color: 'warmth' },
  watch: { icon: 'watch', color: 'breath' },
  bluetooth: { icon: 'bluetooth', color: 'visualize' },
  simulated: { icon: 'flask', color: 'reset' },
} as const;
