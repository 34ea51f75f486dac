import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { commonStrings } from '@/content/strings/common';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { IconAction } from './IconAction';

type PageIntroProps = { graphic: ReactNode; title: string; message: string; onHelp?: () => void };

/** The centred top of a page that has no header. */
export function PageIntro({ graphic, title, message, onHelp }: PageIntroProps): ReactElement {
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
      {onHelp && (
        <View style={styles.corner}>
          <IconAction icon="help-buoy-outline" label={commonStrings.help} onPress={onHelp} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
});
