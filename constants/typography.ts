export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 42, fontFamily: 'Nunito_800ExtraBold' },
  title: { fontSize: 26, lineHeight: 33, fontFamily: 'Nunito_800ExtraBold' },
  barTitle: { fontSize: 24, lineHeight: 32, fontFamily: 'Nunito_800ExtraBold' },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: 'Nunito_700Bold' },
  subheading: { fontSize: 17, lineHeight: 23, fontFamily: 'Nunito_600SemiBold' },
  body: { fontSize: 16, lineHeight: 23, fontFamily: 'Nunito_400Regular' },
  label: { fontSize: 14, lineHeight: 19, fontFamily: 'Nunito_600SemiBold' },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: 'Nunito_500Medium' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SIZE_SCALES = { standard: 1, large: 1.15, largest: 1.3 } as const;

/** Limit of the text size setting multiplied by the system's font scale. */
export const TEXT_SCALE_LIMIT = 2;
