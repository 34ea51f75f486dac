import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeartRate } from '@/components/heart/HeartRate';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ReadingLine({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={layoutStyles.spreadRow}>
      <AppText style={layoutStyles.fill}>{message}</AppText>
      <HeartRate variant="heading" />
    </View>
  );
}
