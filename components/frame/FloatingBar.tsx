import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { BAR_HEIGHT, BAR_INSET, CORNER, OUTLINE_WIDTH } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';

type FloatingBarProps = ViewProps & { edge: 'top' | 'bottom' };

/** An opaque bar at one edge of the screen. Content scrolls behind it and fades out there. */
export function FloatingBar({ edge, style, ...viewProps }: FloatingBarProps): ReactElement {
  const { palette } = useAppearance();
  const offset = useSafeAreaInsets()[edge] + BAR_INSET;
  const isTop = edge === 'top';
  const edgeColor = isTop ? palette.pageTop : palette.pageEdge;
  const colors = { backgroundColor: palette.bar, borderColor: palette.border };

  return (
    <View
      style={[
        styles.anchor,
        isTop ? { top: 0, paddingTop: offset } : { bottom: 0, paddingBottom: offset },
      ]}
    >
      <LinearGradient
        colors={[edgeColor, applyAlpha(edgeColor, 0)]}
        locations={[offset / (offset + BAR_HEIGHT), 1]}
        start={[0, isTop ? 0 : 1]}
        end={[0, isTop ? 1 : 0]}
        style={layoutStyles.decoration}
      />
      <View style={[layoutStyles.column, styles.gutter]}>
        <View testID={`${edge}-bar`} style={[styles.bar, colors, style]} {...viewProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  gutter: { paddingHorizontal: BAR_INSET },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.lg,
    borderWidth: OUTLINE_WIDTH,
  },
});
