import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';

type PageIntroProps = { graphic: ReactNode; title: string; message: string; action?: ReactNode };

/** The centred top of a page that has no header. */
export function PageIntro({ graphic, title, message, action }: PageIntroProps): ReactElement {
  const { isShort } = useAppearance();
  return (
    <View style={[styles.intro, { paddingTop: isShort ? SPACE.xs : SPACE.xl }]}>
      {graphic}
      <AppText variant="display" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <View style={styles.corner}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
});
