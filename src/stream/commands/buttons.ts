import type { CommandAction, CommandRefusal } from './command';
import type { Commands } from './commands';
import { createTapResolver, resolveSwap, resolveSwitch } from './toggles';

type CommandResult = Promise<CommandRefusal | undefined>;

/** The commands that the phone's own buttons send. */
export interface Buttons {
  startStream(): CommandResult;
  stopStream(): CommandResult;
  startRecording(): CommandResult;
  stopRecording(): CommandResult;
  swapCameras(): CommandResult;
  togglePip(): CommandResult;
  toggleMute(): CommandResult;
  togglePrivacy(): CommandResult;
  setOverlay(id: string, enabled: boolean): CommandResult;
}

export function createButtons({ controls, runCommand }: Commands): Buttons {
  const taps = createTapResolver();
  const runAction = (action: CommandAction): CommandResult =>
    runCommand({ ...action, source: { type: 'phone' } });
  const tapSwitch = (type: 'setPrivacy' | 'setMute'): CommandResult =>
    runAction({ type, enabled: taps.resolveTap(controls.getState(), type) });

  controls.subscribe(taps.recordChanges);

  return {
    startStream: () => runAction({ type: 'startStream' }),
    stopStream: () => runAction({ type: 'stopStream' }),
    startRecording: () => runAction({ type: 'startRecording' }),
    stopRecording: () => runAction({ type: 'stopRecording' }),
    swapCameras: () => runAction(resolveSwap(controls.getState())),
    togglePip: () => runAction(resolveSwitch(controls.getState(), 'setPip')),
    toggleMute: () => tapSwitch('setMute'),
    togglePrivacy: () => tapSwitch('setPrivacy'),
    setOverlay: (id, enabled) => runAction({ type: 'setOverlay', idOrName: id, enabled }),
  };
}
