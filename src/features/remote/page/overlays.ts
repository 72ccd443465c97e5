import { RotateCw } from 'lucide';
import { createOverlaySwitches } from '../../../stream/commands/overlay-switches';
import type { StateMessage } from '../protocol';
import type { PanelConnection } from './connection';
import { createIcon, getElement, renderList, setText } from './dom';

export function mountOverlays({ events, sendCommand }: PanelConnection): void {
  getElement('.reload', getElement<HTMLTemplateElement>('#overlay-row').content).append(createIcon(RotateCw));
  const switches = createOverlaySwitches();
  let previousState: StateMessage | undefined;

  function renderOverlays({ coverIds, overlays, sources }: StateMessage): void {
    getElement('#no-overlays').hidden = overlays.length > 0;
    renderList(getElement('#overlays'), '#overlay-row', overlays, (row, { id, name, enabled }) => {
      const source = sources.find((candidate) => candidate.id === id);
      const toggle = getElement('.switch', row);
      toggle.setAttribute('aria-checked', String(enabled));
      toggle.onclick = () =>
        switches.handleTap({ id, enabled, isCover: coverIds.includes(id) }, (isEnabled) =>
          sendCommand({ cmd: 'overlay', overlay: id, enabled: isEnabled }),
        );
      setText(toggle, name);

      const reloadButton = getElement('.reload', row);
      reloadButton.hidden = !source;
      reloadButton.setAttribute('aria-label', `Reload ${name}`);
      reloadButton.onclick = () => sendCommand({ cmd: 'reload', overlay: id });

      const statusLine = getElement('.status', row);
      if (source?.status === 'failed') setText(statusLine, source.problem, 'warning');
      else setText(statusLine, source?.status === 'loading' ? 'Loading' : '', 'textMuted');
    });
  }

  events.on('message', (message) => {
    if (message.type !== 'state') return;
    if (previousState) switches.recordChanges(message, previousState);
    previousState = message;
    renderOverlays(message);
  });
}
