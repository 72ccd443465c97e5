import { describeStatus } from '../../obs/describe-status';
import type { PanelConnection } from './connection';
import { getElement, renderChoices, setText } from './dom';

export function mountObsScenes({ events, sendCommand }: PanelConnection): void {
  events.on('message', (message) => {
    if (message.type !== 'state') return;
    const { connection, sceneName, sceneNames } = message.obs;
    const { text, tone } = describeStatus(message.obs);
    const choices =
      connection === 'connected' ? sceneNames.map((name) => ({ value: name, label: name })) : [];
    getElement('#obs').hidden = connection === 'none';
    setText(getElement('#obs-status'), text, tone);
    renderChoices(getElement('#obs-scenes'), choices, sceneName, (scene) =>
      sendCommand({ cmd: 'scene', scene }),
    );
  });
}
