import { START_REFUSAL_MESSAGES } from '../../stream/messages';
import type { RemoteDependencies } from './dependencies';
import { setOverlayEnabled } from './overlays';
import type { RemoteCommand } from './requests';

/** Resolves to a message for the operator if the command fails. */
export type RunCommand = (command: RemoteCommand) => Promise<string | undefined>;

/** Maps each command to the action of the phone's own button. */
export function createCommandRunner(dependencies: RemoteDependencies): RunCommand {
  const { broadcast, cameraManager, privacy } = dependencies;

  return async (command) => {
    switch (command.cmd) {
      case 'start': {
        const refusal = await broadcast.startStream();
        return refusal && START_REFUSAL_MESSAGES[refusal];
      }
      case 'stop':
        broadcast.stopStream();
        return undefined;
      case 'swap':
        cameraManager.swapCameras();
        return undefined;
      case 'mute':
        privacy.setMuted(command.enabled ?? !privacy.getState().isMuted);
        return undefined;
      case 'privacy':
        privacy.setEnabled(command.enabled ?? !privacy.getState().isEnabled);
        return undefined;
      case 'pip':
        return cameraManager.setPipEnabled(
          command.enabled ?? !cameraManager.selection.getState().isPipActive,
        );
      case 'overlay':
        return setOverlayEnabled(dependencies, command.overlay, command.enabled);
    }
  };
}
