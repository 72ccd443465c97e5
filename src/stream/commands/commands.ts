import { createNanoEvents, type Emitter } from 'nanoevents';
import type { CameraFacing, LinkMode } from 'stream-engine';
import type { ReadonlyStore } from '../../lib/state/store';
import type { Command, CommandAction, CommandRefusal } from './command';
import { type ControlState, findOverlays } from './control-state';

/** The shell binds these to the features. A handler that can hide something is synchronous. */
export interface CommandHandlers {
  startStream(): Promise<CommandRefusal | undefined>;
  stopStream(): void;
  startRecording(): Promise<CommandRefusal | undefined>;
  stopRecording(): void;
  setMainCamera(facing: CameraFacing): void;
  setPrivacy(enabled: boolean): void;
  setMute(enabled: boolean): void;
  setPip(enabled: boolean): CommandRefusal | undefined;
  setOverlay(id: string, enabled: boolean): void;
  reloadOverlay(id: string): void;
  setMaxBitrate(bitrateKbps: number): CommandRefusal | undefined;
  setObsScene(sceneName: string): Promise<CommandRefusal | undefined>;
  setObsStreaming(enabled: boolean): Promise<CommandRefusal | undefined>;
  reopenObsSources(): Promise<CommandRefusal | undefined>;
  setLinkMode(linkId: string, mode: LinkMode): CommandRefusal | undefined;
  showMessage(author: string, text: string): void;
}

interface CommandEvents {
  finished(command: Command, refusal: CommandRefusal | undefined): void;
}

/** The entry point for every source of commands. */
export interface Commands {
  controls: ReadonlyStore<ControlState>;
  events: Emitter<CommandEvents>;
  /** A command that hides takes effect before this returns. */
  runCommand(command: Command): Promise<CommandRefusal | undefined>;
}

export function createCommands(controls: ReadonlyStore<ControlState>, handlers: CommandHandlers): Commands {
  const events = createNanoEvents<CommandEvents>();

  function applyToOverlay(idOrName: string, applyChange: (id: string) => void): CommandRefusal | undefined {
    const [overlay, ...otherMatches] = findOverlays(controls.getState().overlays, idOrName);
    if (!overlay) return 'overlayNotFound';
    if (otherMatches.length > 0) return 'overlayAmbiguous';
    applyChange(overlay.id);
    return undefined;
  }

  function reloadOverlays(idOrName: string | undefined): CommandRefusal | undefined {
    if (idOrName !== undefined) return applyToOverlay(idOrName, handlers.reloadOverlay);
    for (const { id, enabled } of controls.getState().overlays) if (enabled) handlers.reloadOverlay(id);
    return undefined;
  }

  function applyAction(
    action: CommandAction,
  ): Promise<CommandRefusal | undefined> | CommandRefusal | undefined {
    switch (action.type) {
      case 'startStream':
      case 'startRecording':
      case 'reopenObsSources':
        return handlers[action.type]();
      case 'setObsScene':
        return handlers.setObsScene(action.sceneName);
      case 'setObsStreaming':
        return handlers.setObsStreaming(action.enabled);
      case 'stopStream':
        handlers.stopStream();
        return undefined;
      case 'stopRecording':
        handlers.stopRecording();
        return undefined;
      case 'setMainCamera':
        handlers.setMainCamera(action.facing);
        return undefined;
      case 'setPrivacy':
        handlers.setPrivacy(action.enabled);
        return undefined;
      case 'setMute':
        handlers.setMute(action.enabled);
        return undefined;
      case 'setPip':
        return handlers.setPip(action.enabled);
      case 'setOverlay':
        return applyToOverlay(action.idOrName, (id) => handlers.setOverlay(id, action.enabled));
      case 'reloadOverlays':
        return reloadOverlays(action.idOrName);
      case 'setMaxBitrate':
        return handlers.setMaxBitrate(action.bitrateKbps);
      case 'setLinkMode':
        return handlers.setLinkMode(action.linkId, action.mode);
      case 'showMessage':
        handlers.showMessage(action.author, action.text);
        return undefined;
    }
  }

  return {
    controls,
    events,
    runCommand: async (command) => {
      const refusal = await applyAction(command);
      events.emit('finished', command, refusal);
      return refusal;
    },
  };
}
