import type { CommandAction } from '../../stream/commands/command';
import type { Commands } from '../../stream/commands/commands';
import type { ControlState } from '../../stream/commands/control-state';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { resolveOverlay, resolveSwap, resolveSwitch } from '../../stream/commands/toggles';
import type { RemoteCommand } from './requests';
import { REPEAT_INTERVAL_MS, type ToggleGuard } from './toggle-guard';

const MESSAGE_AUTHOR = 'Remote panel';
const REPEATED_TOGGLE_MESSAGE = `Still hidden. To reveal, wait ${REPEAT_INTERVAL_MS / 1000} s or send "enabled".`;

function resolveAction(state: ControlState, command: RemoteCommand): CommandAction {
  switch (command.cmd) {
    case 'start':
      return { type: 'startStream' };
    case 'stop':
      return { type: 'stopStream' };
    case 'swap':
      return resolveSwap(state);
    case 'mute':
      return resolveSwitch(state, 'setMute', command.enabled);
    case 'privacy':
      return resolveSwitch(state, 'setPrivacy', command.enabled);
    case 'pip':
      return resolveSwitch(state, 'setPip', command.enabled);
    case 'overlay':
      return resolveOverlay(state, command.overlay, command.enabled);
    case 'reload':
      return { type: 'reloadOverlays', idOrName: command.overlay };
    case 'record':
      return { type: (command.enabled ?? !state.isRecording) ? 'startRecording' : 'stopRecording' };
    case 'bitrate':
      return { type: 'setMaxBitrate', bitrateKbps: command.kbps };
    case 'link':
      return { type: 'setLinkMode', linkId: command.link, mode: command.mode };
    case 'scene':
      return { type: 'setObsScene', sceneName: command.scene };
    case 'say':
      return { type: 'showMessage', author: MESSAGE_AUTHOR, text: command.text };
  }
}

/** Resolves to a message for the operator if the command is refused. */
export async function runRemoteCommand(
  { controls, runCommand }: Commands,
  toggleGuard: ToggleGuard,
  command: RemoteCommand,
): Promise<string | undefined> {
  if (toggleGuard.recordCommand(command)) return REPEATED_TOGGLE_MESSAGE;
  const action = resolveAction(controls.getState(), command);
  const refusal = await runCommand({ ...action, source: { type: 'panel' } });
  return refusal && REFUSAL_MESSAGES[refusal];
}
