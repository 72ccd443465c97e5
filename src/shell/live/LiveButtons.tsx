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
import { type ReactElement, use } from 'react';
import { useDerived } from '../../lib/state/use-derived';
import { useStore } from '../../lib/state/use-store';
import { Button } from '../../ui/Button';
import { BlockTouchesContext } from '../../ui/DoubleTapGuard';
import { useRuntime } from '../runtime/use-runtime';
import type { LayoutProps } from './layout-props';

export function PrivacyButton(): ReactElement {
  const { buttons, privacy } = useRuntime();
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  const isRevealPending = useDerived(() => buttons.isRevealPending('setPrivacy'));
  return (
    <Button
      layout="stacked"
      label="Privacy"
      accessibilityLabel={isPrivate ? 'End privacy' : 'Privacy'}
      icon={EyeOff}
      variant={isPrivate ? 'latched' : 'neutral'}
      isBusy={isRevealPending}
      onPress={buttons.togglePrivacy}
    />
  );
}

export function MuteButton(): ReactElement {
  const { buttons, privacy } = useRuntime();
  const isMuted = useStore(privacy, (state) => state.isMuted);
  const isRevealPending = useDerived(() => buttons.isRevealPending('setMute'));
  return (
    <Button
      layout="stacked"
      label={isMuted ? 'Unmute' : 'Mute'}
      icon={isMuted ? MicOff : Mic}
      variant={isMuted ? 'latched' : 'neutral'}
      isBusy={isRevealPending}
      onPress={buttons.toggleMute}
    />
  );
}

export function FoldButton({ areButtonsFolded, onFoldedChange }: LayoutProps): ReactElement {
  const label = areButtonsFolded ? 'More' : 'Fold';
  const blockTouches = use(BlockTouchesContext);

  function toggleFolded(): void {
    blockTouches();
    onFoldedChange(!areButtonsFolded);
  }

  return (
    <Button
      layout="stacked"
      label={label}
      accessibilityLabel={`${label} buttons`}
      icon={areButtonsFolded ? LayoutGrid : Minimize}
      onPress={toggleFolded}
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
  const { buttons, cameraManager } = useRuntime();
  const isPipActive = useStore(cameraManager.selection, (state) => state.isPipActive);
  const isRevealPending = useDerived(() => buttons.isRevealPending('setPip'));
  return (
    <Button
      layout="stacked"
      label={isPipActive ? 'PiP on' : 'PiP off'}
      icon={PictureInPicture}
      variant={isPipActive ? 'latched' : 'neutral'}
      isBusy={isRevealPending}
      onPress={buttons.togglePip}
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
