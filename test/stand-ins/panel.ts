import type { DeviceNetwork } from 'stream-engine';
import { vi } from 'vitest';
import { launchTestApp } from './app';

export const TEST_PIN = '73916428';
export const WIFI: DeviceNetwork = { id: 'en0', type: 'wifi', isDefault: true, localAddress: '192.168.1.20' };

/** The app with its panel enabled, and clients that reach it through the stand-in core. */
export async function launchTestPanel(options?: Parameters<typeof launchTestApp>[0]) {
  const app = await launchTestApp(options);
  const { core, runtime } = app;
  let lastClientId = 0;
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  await runtime.remote.pin.savePin(TEST_PIN);
  await runtime.remote.setEnabled(true);

  async function connectClient(firstRequest: unknown = { pin: TEST_PIN }) {
    const clientId = ++lastClientId;
    const getMessages = (type?: string) =>
      core.commands
        .filter((command) => command.type === 'sendPanelMessage')
        .filter(({ clientIds }) => clientIds.includes(clientId))
        .map(({ text }) => JSON.parse(text))
        .filter((message) => !type || message.type === type);
    const getLatest = (type?: string) => getMessages(type).at(-1);

    /** Sends a string as it is and anything else as JSON. Resolves with the client's latest message. */
    async function sendRequest(request: unknown) {
      const text = typeof request === 'string' ? request : JSON.stringify(request);
      core.emitEvent({ type: 'panelMessage', clientId, text });
      await vi.advanceTimersByTimeAsync(0);
      return getLatest();
    }

    await sendRequest(firstRequest);
    return {
      getMessages,
      getLatest,
      sendRequest,
      isClosed: () =>
        core.commands.some((command) => command.type === 'closePanelClient' && command.clientId === clientId),
      disconnect: () => core.emitEvent({ type: 'panelClientClosed', clientId }),
    };
  }

  return { ...app, connectClient };
}
