import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/frame/BarButton';
import { FloatingBar } from '@/components/frame/FloatingBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { CORNER } from '@/constants/metrics';
import { commonStrings } from '@/content/strings/common';
import { playerStrings } from '@/content/strings/player';
import { useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';

const labels = playerStrings.controls;

type ControlProps = { icon: IconName; label: string; onPress: () => void; isOn?: boolean };

function Control({ icon, label, onPress, isOn }: ControlProps): ReactElement {
  const color = isOn ? 'accent' : 'textSecondary';
  return (
    <BarButton
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      label={label}
      color={color}
      onPress={onPress}
      graphic={
        <View style={[layoutStyles.center, styles.graphic]}>
          <Icon name={icon} color={color} />
        </View>
      }
    />
  );
}

export type PlayerControlsProps = {
  isPaused: boolean;
  /** Without it, Help takes the position of Skip. */
  onSkip?: () => void;
  onEnd: () => void;
  onHelp: () => void;
};

export const PlayerControls = memo(function PlayerControls({
  isPaused,
  onSkip,
  onEnd,
  onHelp,
}: PlayerControlsProps): ReactElement {
  const { palette } = useAppearance();
  const isHapticsOn = useAppStore('session', (state) => state.isHapticsOn);
  const isVoiceOn = useAppStore('session', (state) => state.isVoiceOn);
  const toggleHaptics = useAppStore('session', (state) => state.toggleHaptics);
  const toggleVoice = useAppStore('session', (state) => state.toggleVoice);
  const dispatchEvent = useAppStore('session', (state) => state.dispatchEvent);

  return (
    <FloatingBar edge="bottom">
      <Control
        icon={isHapticsOn ? 'radio-outline' : 'remove-circle-outline'}
        label={labels.haptics}
        isOn={isHapticsOn}
        onPress={toggleHaptics}
      />
      <Control
        icon={isVoiceOn ? 'volume-medium-outline' : 'volume-mute-outline'}
        label={labels.voice}
        isOn={isVoiceOn}
        onPress={toggleVoice}
      />
      <BarButton
        label={isPaused ? labels.resume : labels.pause}
        color="text"
        onPress={() => dispatchEvent(isPaused ? 'resume' : 'pause')}
        graphic={
          <View style={[layoutStyles.center, styles.graphic, { backgroundColor: palette.text }]}>
            <Icon name={isPaused ? 'play' : 'pause'} size={18} color="bar" />
          </View>
        }
      />
      {onSkip ? (
        <Control icon="play-skip-forward-outline" label={labels.skip} onPress={onSkip} />
      ) : (
        <Control icon="help-buoy-outline" label={commonStrings.help} onPress={onHelp} />
      )}
      <Control icon="stop-outline" label={labels.end} onPress={onEnd} />
    </FloatingBar>
  );
});

const styles = StyleSheet.create({ graphic: { width: 30, height: 30, borderRadius: CORNER.pill } });
