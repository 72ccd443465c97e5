import { EyeOff, Mic, MicOff, PictureInPicture2, Radio, Square, SwitchCamera } from 'lucide';
import type { SwitchType } from '../../../stream/commands/command';
import { createSwitchButtons } from '../../../stream/commands/toggles';
import { createDoubleTapDetector } from '../../../ui/double-tap';
import type { StateMessage } from '../protocol';
import type { PanelConnection } from './connection';
import { getElement, renderButton, setText } from './dom';

/** Each switch sends the value that its operator chose, so two who click together do not cancel out. */
export function mountControls({ events, status, sendCommand }: PanelConnection): void {
  const stopDialog = getElement<HTMLDialogElement>('#stop-dialog');
  const startTaps = createDoubleTapDetector();
  const switches = createSwitchButtons();
  const isPending = (type: SwitchType): boolean => switches.guards[type].isRevealPending.getState();
  let previousState: StateMessage | undefined;

  function renderButtons(state: StateMessage): void {
    const { isActive, isMuted, isPipActive, isPrivate, mainCamera } = state;
    renderButton('#start', {
      label: 'Start',
      icon: Radio,
      isHidden: isActive,
      onClick: () => {
        startTaps.recordTap();
        sendCommand({ cmd: 'start' });
      },
    });
    renderButton('#stop', {
      label: 'Stop',
      icon: Square,
      isHidden: !isActive,
      onClick: () => {
        if (!startTaps.isRepeatTap()) stopDialog.showModal();
      },
    });
    renderButton('#swap', { label: 'Swap', icon: SwitchCamera, onClick: () => sendCommand({ cmd: 'swap' }) });
    renderButton('#pip', {
      label: isPipActive ? 'PiP on' : 'PiP off',
      icon: PictureInPicture2,
      isLatched: isPipActive,
      isBusy: isPending('setPip'),
      onClick: () => switches.handleTap(state, 'setPip', (enabled) => sendCommand({ cmd: 'pip', enabled })),
    });
    renderButton('#mute', {
      label: isMuted ? 'Unmute' : 'Mute',
      icon: isMuted ? MicOff : Mic,
      isLatched: isMuted,
      isBusy: isPending('setMute'),
      onClick: () => switches.handleTap(state, 'setMute', (enabled) => sendCommand({ cmd: 'mute', enabled })),
    });
    renderButton('#privacy', {
      label: isPrivate ? 'End privacy' : 'Privacy',
      icon: EyeOff,
      isLatched: isPrivate,
      isBusy: isPending('setPrivacy'),
      onClick: () =>
        switches.handleTap(state, 'setPrivacy', (enabled) => sendCommand({ cmd: 'privacy', enabled })),
    });
    setText(getElement('#main-camera'), `Main camera: ${mainCamera}`);
  }

  function renderRecordSwitch({ isRecording }: StateMessage): void {
    const toggle = getElement('#record');
    toggle.setAttribute('aria-checked', String(isRecording));
    toggle.onclick = () => sendCommand({ cmd: 'record', enabled: !isRecording });
  }

  for (const { isRevealPending } of Object.values(switches.guards))
    isRevealPending.subscribe(() => previousState && renderButtons(previousState));
  getElement('#confirm-stop').onclick = () => sendCommand({ cmd: 'stop' });
  status.subscribe(() => stopDialog.close());
  events.on('message', (message) => {
    if (message.type === 'result' && message.id === undefined)
      setText(getElement('#command-error'), message.error ?? '');
    if (message.type !== 'state') return;
    setText(getElement('#command-error'), '');
    if (!message.isActive) stopDialog.close();
    if (previousState) switches.recordChanges(message, previousState);
    previousState = message;
    renderButtons(message);
    renderRecordSwitch(message);
  });
}
