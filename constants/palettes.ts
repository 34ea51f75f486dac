export const DARK_PALETTE = {
  pageTop: '#020818',
  pageBottom: '#07204D',
  /** `pageBottom` under the backdrop's three waves. */
  pageEdge: '#0E2B5C',
  card: 'rgba(40,49,84,0.78)',
  cardHighlight: 'rgba(255,255,255,0.035)',
  /** Row groups, inputs and tracks inside a card. */
  inset: 'rgba(255,255,255,0.07)',
  separator: 'rgba(255,255,255,0.14)',
  bar: '#1B2442',
  scrim: 'rgba(0,3,12,0.72)',
  text: '#FFFFFF',
  textSecondary: '#B4BBD0',
  border: '#7280AB',
  accent: '#5AA7FF',
  /** Dark enough for the white check mark. */
  checkboxFill: '#2F80ED',
  success: '#00E58A',
  warning: '#FFB300',
  error: '#FF7A8E',
  breath: '#05D9E8',
  visualize: '#C58BFF',
  reset: '#FFD700',
  warmth: '#FF8CB2',
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  pageTop: '#E9EFF8',
  pageBottom: '#DCE7F7',
  pageEdge: '#CDDBF4',
  card: 'rgba(255,255,255,0.86)',
  cardHighlight: 'rgba(255,255,255,0.7)',
  inset: 'rgba(27,52,100,0.07)',
  separator: 'rgba(27,36,50,0.14)',
  bar: '#FEFEFF',
  scrim: 'rgba(27,36,50,0.55)',
  text: '#1B2432',
  textSecondary: '#535D6B',
  border: '#6B7C97',
  accent: '#1F56D0',
  checkboxFill: '#1F56D0',
  success: '#126A48',
  warning: '#85540F',
  error: '#B02F2F',
  breath: '#066B75',
  visualize: '#7239C4',
  reset: '#775D00',
  warmth: '#B52F63',
};

/** The dimmest text colours that keep a contrast of 4.5 on black. */
export const EYES_CLOSED_PALETTE: Palette = {
  ...DARK_PALETTE,
  pageTop: '#000000',
  bar: '#000000',
  text: '#7C8088',
  textSecondary: '#75787F',
  border: '#33363D',
  warning: '#B07D08',
};

/** The roles that text and icons may use. Each is an opaque `#RRGGBB` colour. */
export const FOREGROUND_ROLES = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'error',
  'breath',
  'visualize',
  'reset',
  'warmth',
] as const;

export type ForegroundRole = (typeof FOREGROUND_ROLES)[number];
