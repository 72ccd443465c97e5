import { parseNumber } from '../../../lib/parsing/parse-number';
import { MAX_MESSAGE_LENGTH } from '../protocol';
import type { PanelConnection } from './connection';
import { getElement, setText } from './dom';

// Each form gives its command an id, so that the result appears beside its field.

export function mountBitrateForm({ events, sendCommand }: PanelConnection): void {
  const input = getElement<HTMLInputElement>('#max-bitrate');
  const result = getElement('#max-bitrate-result');
  let maxBitrateKbps: number | undefined;

  input.oninput = () => setText(result, '');
  getElement('#max-bitrate-form').onsubmit = (event) => {
    event.preventDefault();
    const kbps = parseNumber(input.value, 'kbps');
    if (Number.isInteger(kbps)) sendCommand({ cmd: 'bitrate', kbps, id: input.id });
    else setText(result, 'Enter a whole number of kbps, such as 4500.', 'danger');
  };
  events.on('message', (message) => {
    if (message.type === 'result' && message.id === input.id)
      setText(result, message.error ?? 'Saved.', message.ok ? 'good' : 'danger');
    // Any other change of state leaves typed text alone.
    if (message.type === 'state' && message.maxBitrateKbps !== maxBitrateKbps) {
      maxBitrateKbps = message.maxBitrateKbps;
      input.value = String(maxBitrateKbps);
      setText(result, '');
    }
  });
}

export function mountMessageForm({ events, sendCommand }: PanelConnection): void {
  const input = getElement<HTMLInputElement>('#message');
  const result = getElement('#message-result');

  input.maxLength = MAX_MESSAGE_LENGTH;
  input.oninput = () => setText(result, '');
  getElement('#message-form').onsubmit = (event) => {
    event.preventDefault();
    if (input.value.trim()) sendCommand({ cmd: 'say', text: input.value, id: input.id });
  };
  events.on('message', (message) => {
    if (message.type !== 'result' || message.id !== input.id) return;
    setText(result, message.error ?? 'It is on the streamer’s screen.', message.ok ? 'good' : 'danger');
    if (message.ok) input.value = '';
  });
}
