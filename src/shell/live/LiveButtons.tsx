import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minimize from 'lucide-react-native/icons/minimize-2';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useStore } from '../../lib/state/use-store';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { Button } from '../../ui/Button';
import { useRuntime } from '../runtime/use-runtime';
import type { LayoutProps } from './layout-props';

export function PrivacyButton(): ReactElement {
  const { buttons, privacy } = useRuntime();
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  return (
    <Button
      layout="stacked"
      label="Privacy"
      accessibilityLabel={isPrivate ? 'End privacy' : 'Privacy'}
      icon={EyeOff}
      variant={isPrivate ? 'latched' : 'neutral'}
      onPress={buttons.togglePrivacy}
    />
  );
}

export function MuteButton(): ReactElement {
  const { buttons, privacy } = useRuntime();
  const isMuted = useStore(privacy, (state) => state.isMuted);
  return (
    <Button
      layout="stacked"
      label={isMuted ? 'Unmute' : 'Mute'}
      icon={isMuted ? MicOff : Mic}
      variant={isMuted ? 'latched' : 'neutral'}
      onPress={buttons.toggleMute}
    />
  );
}

export function FoldButton({ areButtonsFolded, onFoldedChange }: LayoutProps): ReactElement {
  const label = areButtonsFolded ? 'More' : 'Fold';
  return (
    <Button
      layout="stacked"
      label={label}
      accessibilityLabel={`${label} buttons`}
      icon={areButtonsFolded ? LayoutGrid : Minimize}
      onPress={() => onFoldedChange(!areButtonsFolded)}
    />
  );
}

export function SwapButton(): ReactElement {
  const { buttons } = useRuntime();
  return (
    <Button
      layout="stacked"
      label="Swap"
      accessibilityLabel="Swap cameras"
      icon={SwitchCamera}
      onPress={buttons.swapCameras}
    />
  );
}

export function PipButton(): ReactElement {
  const { buttons, cameraManager, showToast } = useRuntime();
  const isPipActive = useStore(cameraManager.selection, (state) => state.isPipActive);

  async function togglePip(): Promise<void> {
    const refusal = await buttons.togglePip();
    if (refusal) showToast(REFUSAL_MESSAGES[refusal]);
  }

  return (
    <Button
      layout="stacked"
      label={isPipActive ? 'PiP on' : 'PiP off'}
      icon={PictureInPicture}
      variant={isPipActive ? 'latched' : 'neutral'}
      onPress={togglePip}
    />
  );
}

export function ToolsButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button layout="stacked" label="Tools" icon={SlidersHorizontal} onPress={onPress} />;
}

export function OverlaysButton(): ReactElement {
  return (
    <Button layout="stacked" label="Overlays" icon={Layers} onPress={() => router.navigate('/overlays')} />
  );
}

export function SettingsButton(): ReactElement {
  return (
    <Button layout="stacked" label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
  );
}
