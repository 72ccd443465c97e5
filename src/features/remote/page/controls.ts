import { EyeOff, type IconNode, Mic, MicOff, PictureInPicture2, Radio, Square, SwitchCamera } from 'lucide';
import type { Overlay } from '../../../stream/commands/control-state';
import { createTapResolver } from '../../../stream/commands/toggles';
import { createDoubleTapDetector } from '../../../ui/double-tap';
import type { StateMessage } from '../protocol';
import type { PanelConnection } from './connection';
import { createIcon, getElement, setText } from './dom';

interface ButtonOptions {
  label: string;
  icon: IconNode;
  isLatched?: boolean;
  isHidden?: boolean;
  onClick(): void;
}

function renderButton(
  selector: string,
  { label, icon, isLatched = false, isHidden = false, onClick }: ButtonOptions,
): void {
  const button = getElement(selector);
  if (button.textContent !== label) button.replaceChildren(createIcon(icon), label);
  button.classList.toggle('latched', isLatched);
  button.hidden = isHidden;
  button.onclick = onClick;
}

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

  /** Reuses the buttons, so an update keeps the keyboard focus. */
  function renderOverlays(overlays: Overlay[]): void {
    const list = getElement('#overlays');
    const buttons = [...list.querySelectorAll('button')];
    for (const button of buttons.slice(overlays.length)) button.remove();
    for (const [index, { id, name, enabled }] of overlays.entries()) {
      const button = buttons[index] ?? list.appendChild(document.createElement('button'));
      button.className = 'switch';
      button.setAttribute('role', 'switch');
      button.setAttribute('aria-checked', String(enabled));
      button.onclick = () => sendCommand({ cmd: 'overlay', overlay: id, enabled: !enabled });
      setText(button, name);
    }
    getElement('#no-overlays').hidden = overlays.length > 0;
  }

  getElement('#confirm-stop').onclick = () => sendCommand({ cmd: 'stop' });
  status.subscribe(() => stopDialog.close());
  events.on('message', (message) => {
    if (message.type === 'result') setText(getElement('#command-error'), message.error ?? '');
    if (message.type !== 'state') return;
    setText(getElement('#command-error'), '');
    if (!message.isActive) stopDialog.close();
    if (previousState) taps.recordChanges(message, previousState);
    previousState = message;
    renderButtons(message);
    renderOverlays(message.overlays);
  });
}
