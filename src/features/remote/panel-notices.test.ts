import { expect, test, vi } from 'vitest';
import { createTestChatNetwork } from '../../../test/stand-ins/chat-network';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { launchTestPanel, WIFI } from '../../../test/stand-ins/panel';

test('`error` and `warnings` hold the texts of the failure and of the other problems', async () => {
  const { connectClient, runtime, core, goLive, setBattery } = await launchTestPanel();
  const client = await connectClient();
  await goLive();
  runtime.privacy.setMuted(true);
  setBattery({ levelPct: 5, isCharging: false });
  core.emitEvent({ type: 'disconnected', cause: 'closedByServer', isRetrying: true });
  expect(client.getLatest('state')).toMatchObject({
    notices: [{ code: 'streamDropped' }, { code: 'batteryLow' }, { code: 'muted' }],
    error: 'The server closed the connection. Still trying.',
    warnings: ['The battery is low. Plug in a charger.'],
  });
});

test('a failed source is reported by name', async () => {
  const { connectClient, runtime, deviceState } = await launchTestPanel();
  const client = await connectClient();
  await runtime.browserSources.saveSource({ name: 'Alerts', content: { url: 'https://example.com/token' } });
  deviceState.listener.onWebLayerStatus(runtime.browserSources.getState()[0].id, 'failed');
  expect(client.getLatest('state').warnings).toEqual(['The source “Alerts” did not load.']);
});

test('offline chat is reported until it reconnects', async () => {
  const network = createTestChatNetwork();
  const { connectClient, runtime } = await launchTestPanel({ network: network.service });
  runtime.chat.channels.saveChannel({ platform: 'twitch', name: 'walks' });
  const client = await connectClient();
  network.sockets[0].close();
  await vi.advanceTimersByTimeAsync(1000);
  expect(client.getMessages('state').map(({ warnings }) => warnings)).toEqual([
    [],
    ['Twitch chat is offline.'],
    [],
  ]);
});

test('the action of the paused panel’s notice serves it on the new address', async () => {
  const { runtime, core } = await launchTestPanel();
  core.emitEvent({ type: 'networks', networks: [{ ...WIFI, localAddress: '10.0.0.77' }] });
  runtime.notices.runAction('panelPaused');
  expect(JSON.stringify(core.getCommands('startPanel').at(-1))).toContain('10.0.0.77');
});

test('wrong PINs that lock the panel give a notice', async () => {
  const { runtime, connectClient } = await launchTestPanel();
  for (let index = 0; index < 5; index++) await connectClient({ pin: '0000' });
  expect(listNoticeCodes(runtime)).toEqual(['panelLocked']);
});
