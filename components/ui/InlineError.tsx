import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[layoutStyles.tightRow, layoutStyles.shrink]}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="label" color="error" style={layoutStyles.shrink}>
        {message}
      </AppText>
    </View>
  );
}
