import type { Session } from '../session';
import type { CommandAction, CommandRefusal, SwitchType } from './command';
import type { Commands } from './commands';
import { findOverlays } from './control-state';
import { createOverlaySwitches, type OverlaySwitch } from './overlay-switches';
import { REFUSAL_MESSAGES } from './refusal-messages';
import type { RevealGuard } from './reveal-guard';
import { createSwitchButtons, resolveSwap } from './toggles';

type CommandResult = Promise<CommandRefusal | undefined>;

/** The commands that the phone's own buttons send. */
export interface Buttons {
  startStream(): CommandResult;
  stopStream(): CommandResult;
  startRecording(): CommandResult;
  stopRecording(): CommandResult;
  swapCameras(): CommandResult;
  /** The three toggles follow the rule of `RevealGuard`, and show a refusal as a toast. */
  togglePip(): void;
  toggleMute(): void;
  togglePrivacy(): void;
  /** It reads a store, so a derived value can depend on it. */
  isRevealPending(type: SwitchType): boolean;
  toggleOverlay(overlay: OverlaySwitch): void;
}

interface Dependencies {
  commands: Commands;
  session: Pick<Session, 'events'>;
  showToast(text: string): void;
}

export function createButtons({ commands, session, showToast }: Dependencies): Buttons {
  const { controls, events, runCommand } = commands;
  const switches = createSwitchButtons();
  const overlaySwitches = createOverlaySwitches();
  const runAction = (action: CommandAction): CommandResult =>
    runCommand({ ...action, source: { type: 'phone' } });

  function tapSwitch(type: SwitchType): void {
    switches.handleTap(controls.getState(), type, async (enabled) => {
      const refusal = await runAction({ type, enabled });
      if (refusal) showToast(REFUSAL_MESSAGES[refusal]);
    });
  }

  function listGuards(action: CommandAction): RevealGuard[] {
    switch (action.type) {
      case 'setPrivacy':
      case 'setMute':
      case 'setPip':
        return [switches.guards[action.type]];
      case 'setOverlay':
        return findOverlays(controls.getState().overlays, action.idOrName).map(({ id }) =>
          overlaySwitches.getGuard(id),
        );
      default:
        return [];
    }
  }

  controls.subscribe(switches.recordChanges);
  controls.subscribe(overlaySwitches.recordChanges);
  // Hiding what is already hidden changes no control, but it must cancel a pending reveal too.
  events.on('finished', (command) => {
    if (command.source.type === 'phone') return;
    for (const guard of listGuards(command)) guard.recordChange();
  });
  session.events.on('longOutage', switches.guards.setPrivacy.recordChange);

  return {
    startStream: () => runAction({ type: 'startStream' }),
    stopStream: () => runAction({ type: 'stopStream' }),
    startRecording: () => runAction({ type: 'startRecording' }),
    stopRecording: () => runAction({ type: 'stopRecording' }),
    swapCameras: () => runAction(resolveSwap(controls.getState())),
    togglePip: () => tapSwitch('setPip'),
    toggleMute: () => tapSwitch('setMute'),
    togglePrivacy: () => tapSwitch('setPrivacy'),
    isRevealPending: (type) => switches.guards[type].isRevealPending.getState(),
    toggleOverlay: (overlay) =>
      overlaySwitches.handleTap(overlay, (enabled) =>
        runAction({ type: 'setOverlay', idOrName: overlay.id, enabled }),
      ),
  };
}
