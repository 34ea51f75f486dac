import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER, OUTLINE_WIDTH, SPACE } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';

import { layoutStyles } from './layoutStyles';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 0.8, y: 1 };

type PanelProps = ViewProps & { outline?: ForegroundRole };

/** The translucent card. */
export function Panel({ outline, style, children, ...viewProps }: PanelProps): ReactElement {
  const { palette } = useAppearance();
  const colors = {
    backgroundColor: palette.card,
    borderColor: palette[outline ?? 'border'],
    boxShadow: outline
      ? `0 0 0 1px ${palette[outline]}`
      : `inset 1px 1px 0 ${palette.cardHighlight}`,
  };
  return (
    <View style={[styles.panel, colors, style]} {...viewProps}>
      <LinearGradient
        colors={[palette.cardHighlight, 'rgba(255,255,255,0)']}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={[layoutStyles.decoration, styles.gradient]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACE.md,
    gap: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: OUTLINE_WIDTH,
  },
  gradient: { borderRadius: CORNER.md - OUTLINE_WIDTH },
});
