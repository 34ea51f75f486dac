import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { BAR_HEIGHT, BAR_INSET, CORNER, OUTLINE_WIDTH } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

type FloatingBarProps = ViewProps & { edge: 'top' | 'bottom' };

/** An opaque bar that floats over the content at one edge of the screen. */
export function FloatingBar({ edge, style, ...viewProps }: FloatingBarProps): ReactElement {
  const { palette } = useAppearance();
  const insets = useSafeAreaInsets();
  const colors = { backgroundColor: palette.bar, borderColor: palette.border };
  return (
    <View style={[styles.anchor, { [edge]: insets[edge] + BAR_INSET }]}>
      <View style={[layoutStyles.column, styles.gutter]}>
        <View testID={`${edge}-bar`} style={[styles.bar, colors, style]} {...viewProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  gutter: { paddingHorizontal: BAR_INSET },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.lg,
    borderWidth: OUTLINE_WIDTH,
  },
});
