import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { BAR_HEIGHT, BAR_INSET, SPACE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';

import { Backdrop } from './Backdrop';

const BAR_CLEARANCE = BAR_INSET + BAR_HEIGHT;

type PageFrameProps = { header?: ReactNode; children: ReactNode };

/** The backdrop and header of every screen. */
export function PageFrame({ header, children }: PageFrameProps): ReactElement {
  const { palette } = useAppearance();
  const { top } = useSafeAreaInsets();
  return (
    <View style={layoutStyles.fill}>
      <Backdrop />
      {header}
      {children}
      <View style={[styles.statusBarCover, { height: top, backgroundColor: palette.pageTop }]} />
    </View>
  );
}

/** Returns the style of scrolling content that clears the system bars and the floating bars. */
export function useContentStyle(bars: {
  hasHeader: boolean;
  hasBottomBar: boolean;
}): StyleProp<ViewStyle> {
  const { top, bottom } = useSafeAreaInsets();
  const padding = {
    paddingTop: top + (bars.hasHeader ? BAR_CLEARANCE : 0) + SPACE.sm,
    paddingBottom: bottom + (bars.hasBottomBar ? BAR_CLEARANCE : 0) + SPACE.sm,
  };
  return [layoutStyles.column, styles.content, padding];
}

type PageProps = PageFrameProps & {
  hasBottomBar?: boolean;
  /** Actions that stay below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

export function Page({
  header,
  hasBottomBar = false,
  footer,
  scrollRef,
  children,
}: PageProps): ReactElement {
  const { pageEdge } = useAppearance().palette;
  const { bottom } = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasHeader: header !== undefined, hasBottomBar });
  return (
    <PageFrame header={header}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, footer !== undefined && styles.aboveFooter]}
      >
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View style={{ backgroundColor: pageEdge, paddingBottom: bottom + SPACE.md }}>
          <LinearGradient colors={[applyAlpha(pageEdge, 0), pageEdge]} style={styles.footerFade} />
          <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md },
  aboveFooter: { paddingBottom: SPACE.lg },
  footerFade: { height: SPACE.lg, marginTop: -SPACE.lg, pointerEvents: 'none' },
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
});
