import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PhaseVisual } from '@/components/visuals/PhaseVisual';
import { SPACE } from '@/constants/metrics';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { playerStrings } from '@/content/strings/player';
import { useAppearance } from '@/hooks/useAppearance';
import { useSessionMotion } from '@/hooks/useSessionMotion';
import { getResetStep } from '@/lib/session/guidanceSchedule';
import type { ActiveSession } from '@/store/sessionStore';

import { ResetSteps } from './ResetSteps';
import { getSessionDisplay } from './sessionDisplay';

const MIN_VISUAL_SIZE = 110;
const MAX_VISUAL_SIZE = 480;
/** Reserved even without a caption, so that the visual keeps its size between lines. */
const CAPTION_LINE_COUNT = 3;

function getLabelVariant(visualSize: number): TextVariant {
  if (visualSize >= 400) return 'title';
  if (visualSize >= 250) return 'heading';
  return visualSize >= 190 ? 'subheading' : 'label';
}

type PlayerStageProps = { session: ActiveSession; onCloseEyes?: () => void };

/** The phase's visual with the breath step on it, and the caption below. */
export function PlayerStage({ session, onCloseEyes }: PlayerStageProps): ReactElement {
  const { textScale, isShort } = useAppearance();
  const [size, setSize] = useState(MIN_VISUAL_SIZE);
  const motion = useSessionMotion(session.plan, session.progress);
  const { phase, stepLabel, isPaused } = getSessionDisplay(session);
  const resetStep = getResetStep(session.schedule, session.progress.planPositionMs);
  const captionHeight = CAPTION_LINE_COUNT * Math.round(TEXT_VARIANTS.body.lineHeight * textScale);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.min(MAX_VISUAL_SIZE, layout.width, layout.height));
  }

  return (
    <>
      <View onLayout={handleLayout} style={[layoutStyles.center, styles.stage]}>
        <View
          aria-hidden
          testID="phase-visual"
          style={[styles.visual, { width: size, height: size }]}
        >
          <PhaseVisual motion={motion} phase={phase} resetStep={resetStep} />
        </View>
        <AppText testID="breath-step" variant={getLabelVariant(size)} maxScale={1.1}>
          {stepLabel}
        </AppText>
        {onCloseEyes && !isPaused && (
          <View style={styles.corner}>
            <IconAction
              icon="moon-outline"
              label={playerStrings.eyesClosed}
              onPress={onCloseEyes}
            />
          </View>
        )}
      </View>
      {phase.kind === 'reset' && <ResetSteps activeStep={resetStep} />}
      <View
        style={[styles.caption, { minHeight: captionHeight, marginBottom: isShort ? 0 : SPACE.sm }]}
      >
        <AppText testID="caption" color="textSecondary" isCentered>
          {isPaused ? playerStrings.pausedMessage : session.caption}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_VISUAL_SIZE },
  visual: { position: 'absolute' },
  corner: { position: 'absolute', top: 0, right: 0 },
  caption: { justifyContent: 'center' },
});
