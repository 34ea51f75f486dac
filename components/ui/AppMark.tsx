import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { CORNER } from '@/constants/metrics';

export function AppMark(): ReactElement {
  return <Image aria-hidden source={require('@/assets/images/icon.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 84, height: 84, borderRadius: CORNER.lg } });
