import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ForegroundRole } from '@/constants/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useAppearance } from '@/hooks/useAppearance';

/** Large headings stop growing at this size, so that a long word still fits on a line. */
const MAX_FONT_SIZE = 44;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ForegroundRole;
  isCentered?: boolean;
  /** Caps the text scale, for text in a box of fixed size. */
  maxScale?: number;
};

export function getScaledFont(variant: TextVariant, textScale: number): TextStyle {
  const { fontSize, lineHeight, fontFamily } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, MAX_FONT_SIZE / fontSize);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, textScale } = useAppearance();
  return (
    <Text
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      // textScale already includes the system's font scale.
      allowFontScaling={false}
      style={[
        getScaledFont(variant, Math.min(textScale, maxScale)),
        { color: palette[color], fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
