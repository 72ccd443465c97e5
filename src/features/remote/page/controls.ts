import { EyeOff, Mic, MicOff, PictureInPicture2, Radio, Square, SwitchCamera } from 'lucide';
import { createTapResolver } from '../../../stream/commands/toggles';
import { createDoubleTapDetector } from '../../../ui/double-tap';
import type { StateMessage } from '../protocol';
import type { PanelConnection } from './connection';
import { getElement, renderButton, setText } from './dom';

/** Each switch sends the value that its operator chose, so two who click together do not cancel out. */
export function mountControls({ events, status, sendCommand }: PanelConnection): void {
  const stopDialog = getElement<HTMLDialogElement>('#stop-dialog');
  const startTaps = createDoubleTapDetector();
  const taps = createTapResolver();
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
      onClick: () => sendCommand({ cmd: 'pip', enabled: !isPipActive }),
    });
    renderButton('#mute', {
      label: isMuted ? 'Unmute' : 'Mute',
      icon: isMuted ? MicOff : Mic,
      isLatched: isMuted,
      onClick: () => sendCommand({ cmd: 'mute', enabled: taps.resolveTap(state, 'setMute') }),
    });
    renderButton('#privacy', {
      label: isPrivate ? 'End privacy' : 'Privacy',
      icon: EyeOff,
      isLatched: isPrivate,
      onClick: () => sendCommand({ cmd: 'privacy', enabled: taps.resolveTap(state, 'setPrivacy') }),
    });
    setText(getElement('#main-camera'), `Main camera: ${mainCamera}`);
  }

  function renderRecordSwitch({ isRecording }: StateMessage): void {
    const toggle = getElement('#record');
    toggle.setAttribute('aria-checked', String(isRecording));
    toggle.onclick = () => sendCommand({ cmd: 'record', enabled: !isRecording });
  }

  getElement('#confirm-stop').onclick = () => sendCommand({ cmd: 'stop' });
  status.subscribe(() => stopDialog.close());
  events.on('message', (message) => {
    if (message.type === 'result' && message.id === undefined)
      setText(getElement('#command-error'), message.error ?? '');
    if (message.type !== 'state') return;
    setText(getElement('#command-error'), '');
    if (!message.isActive) stopDialog.close();
    if (previousState) taps.recordChanges(message, previousState);
    previousState = message;
    renderButtons(message);
    renderRecordSwitch(message);
  });
}
