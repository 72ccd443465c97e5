import { PIN_FORMAT_MESSAGE, parsePin } from '../pin';
import type { RefusedMessage } from '../protocol';
import type { ConnectionStatus, PanelConnection } from './connection';
import { getElement, setText } from './dom';

const COUNTDOWN_INTERVAL_MS = 250;
const UNREACHABLE_MESSAGE = 'The phone did not answer. Check that the app is open and on this network.';

function formatRefusal(refusal: RefusedMessage | undefined): string {
  if (refusal?.reason !== 'wrongPin') return refusal?.message ?? '';
  return `${refusal.message} ${refusal.attemptsLeft} ${refusal.attemptsLeft === 1 ? 'try' : 'tries'} left.`;
}

export function mountSignInForm(connection: PanelConnection): void {
  const form = getElement('#sign-in');
  const input = getElement<HTMLInputElement>('#pin');
  const button = getElement<HTMLButtonElement>('#connect');
  const error = getElement('#sign-in-error');

  function renderCountdown(unlockAtMs: number): void {
    const remainingS = Math.ceil((unlockAtMs - Date.now()) / 1000);
    const isLocked = remainingS > 0;
    button.disabled = isLocked;
    setText(getElement('#lock-countdown'), isLocked ? `Try again in ${remainingS} s.` : '');
    if (isLocked) setTimeout(() => renderCountdown(unlockAtMs), COUNTDOWN_INTERVAL_MS);
    else setText(error, '');
  }

  function renderStatus(status: ConnectionStatus): void {
    form.hidden = status.phase === 'connected' || status.phase === 'stale';
    button.disabled = status.phase !== 'signedOut';
    setText(button, status.phase === 'signingIn' ? 'Connecting…' : 'Connect');
    setText(error, '');
    if (status.phase !== 'signedOut') return;
    setText(error, status.isUnreachable ? UNREACHABLE_MESSAGE : formatRefusal(status.refusal));
    if (status.refusal?.reason === 'locked') renderCountdown(Date.now() + status.refusal.retryAfterMs);
    input.focus();
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const pin = parsePin(input.value);
    if (pin) {
      input.value = '';
      connection.signIn(pin);
    } else {
      setText(error, PIN_FORMAT_MESSAGE);
    }
  });
  connection.status.subscribe(renderStatus);
  renderStatus(connection.status.getState());
}
