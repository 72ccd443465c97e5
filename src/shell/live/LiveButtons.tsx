import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../lib/state/use-store';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';
import { GoLiveButton } from './GoLiveButton';

interface ButtonGroupProps {
  isVertical: boolean;
}

/** The buttons used during a stream, nearest the thumb. */
export function PrimaryButtons({ isVertical }: ButtonGroupProps): ReactElement {
  const { buttons, privacy } = useRuntime();
  const isMuted = useStore(privacy, (state) => state.isMuted);
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  return (
    <ButtonGroup isVertical={isVertical}>
      <Button
        layout="stacked"
        label="Swap"
        accessibilityLabel="Swap cameras"
        icon={SwitchCamera}
        onPress={buttons.swapCameras}
      />
      <Button
        layout="stacked"
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'latched' : 'neutral'}
        onPress={buttons.toggleMute}
      />
      <Button
        layout="stacked"
        label="Privacy"
        accessibilityLabel={isPrivate ? 'End privacy' : 'Privacy'}
        icon={EyeOff}
        variant={isPrivate ? 'latched' : 'neutral'}
        onPress={buttons.togglePrivacy}
      />
      <GoLiveButton />
    </ButtonGroup>
  );
}

export function SecondaryButtons({
  isVertical,
  onOpenTools,
}: ButtonGroupProps & { onOpenTools: () => void }): ReactElement {
  const { buttons, cameraManager, showToast } = useRuntime();
  const isPipActive = useStore(cameraManager.selection, (state) => state.isPipActive);

  async function togglePip(): Promise<void> {
    const refusal = await buttons.togglePip();
    if (refusal) showToast(REFUSAL_MESSAGES[refusal]);
  }

  return (
    <ButtonGroup isVertical={isVertical}>
      <Button
        layout="stacked"
        label="Settings"
        icon={Settings}
        onPress={() => router.navigate('/settings')}
      />
      <Button layout="stacked" label="Overlays" icon={Layers} onPress={() => router.navigate('/overlays')} />
      <Button
        layout="stacked"
        label={isPipActive ? 'PiP on' : 'PiP off'}
        icon={PictureInPicture}
        variant={isPipActive ? 'latched' : 'neutral'}
        onPress={togglePip}
      />
      <Button layout="stacked" label="Tools" icon={SlidersHorizontal} onPress={onOpenTools} />
    </ButtonGroup>
  );
}

function ButtonGroup({ isVertical, children }: PropsWithChildren<ButtonGroupProps>): ReactElement {
  return (
    <View style={isVertical ? styles.column : styles.row}>
      {Children.map(children, (child) => (
        <View style={!isVertical && styles.rowCell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-start', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowCell: { flex: 1 },
});
