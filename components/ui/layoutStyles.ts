import { StyleSheet } from 'react-native';

import { CONTENT_MAX_WIDTH, SPACE } from '@/constants/metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  stack: { gap: SPACE.xs },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  decoration: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
