import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';

export function Separator(): ReactElement {
  const { palette } = useAppearance();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: palette.separator }} />;
}
