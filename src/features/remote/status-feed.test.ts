import { expect, test, vi } from 'vitest';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { createLinkStat } from '../../../test/stand-ins/core';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';

test('a change on the phone reaches operators, and no refused client', async () => {
  const { connectClient, runtime } = await launchTestPanel();
  const operator = await connectClient();
  const refusedClient = await connectClient({ pin: '0000' });
  runtime.privacy.setMuted(true);
  expect(operator.getLatest()).toMatchObject({ type: 'state', isMuted: true });
  expect(refusedClient.getMessages()).toMatchObject([{ type: 'refused' }]);
});

test('stats arrive once a second while idle', async () => {
  const { connectClient, deviceState } = await launchTestPanel();
  const client = await connectClient();
  deviceState.listener.onHeat({ batteryTemperatureC: 41 });
  await vi.advanceTimersByTimeAsync(3000);
  expect(client.getMessages('stats')).toHaveLength(4);
  expect(client.getLatest('stats').heat).toMatchObject({ severity: 'warning', temperatureC: 41 });
});

test('while live, each of the core’s samples is sent once, with the elapsed time', async () => {
  const { connectClient, core, goLive } = await launchTestPanel();
  await goLive();
  const client = await connectClient();
  await vi.advanceTimersByTimeAsync(2500);
  core.emitEvent({ type: 'stats', bitrateKbps: 3000, links: [createLinkStat()] });
  expect(client.getMessages('stats').slice(1)).toMatchObject([
    { elapsedMs: 2500, bitrateKbps: 3000, links: [{ type: 'wifi', up: true, rttMs: 30 }] },
  ]);
});

test('setting the system clock does not change the elapsed time', async () => {
  const { connectClient, goLive } = await launchTestPanel();
  await goLive();
  await vi.advanceTimersByTimeAsync(2500);
  vi.setSystemTime(Date.now() - 3_600_000);
  expect((await connectClient()).getLatest('stats').elapsedMs).toBe(2500);
});

test('an operator who joins late gets the last two minutes', async () => {
  const { connectClient, core, goLive } = await launchTestPanel();
  await goLive();
  for (let bitrateKbps = 1; bitrateKbps <= 150; bitrateKbps++) {
    core.emitEvent({ type: 'stats', bitrateKbps, links: [createLinkStat()] });
  }
  const { samples } = (await connectClient()).getLatest('history');
  expect([samples[0].bitrateKbps, samples.at(-1).bitrateKbps]).toEqual([31, 150]);
});

test('no secret appears in any panel message or in the page', async () => {
  const { connectClient, core, runtime } = await launchTestPanel();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  for (const content of [
    { url: 'https://user:secret-login@alerts.example.com/secret-path?key=secret-query' },
    { html: '<script>const key = "secret-html"</script>' },
  ]) {
    await runtime.browserSources.saveSource({ name: '', content });
  }

  const client = await connectClient({ pin: TEST_PIN, cmd: 'start' });
  core.emitEvent({ type: 'connected', latencyMs: 2000 });
  core.emitEvent({ type: 'stats', bitrateKbps: 3000, links: [createLinkStat()] });
  core.emitEvent({ type: 'disconnected', cause: 'wrongPassphrase', isRetrying: true });
  for (const { id } of client.getLatest('state').overlays)
    await client.sendRequest({ cmd: 'overlay', overlay: id });
  for (const cmd of ['swap', 'mute', 'pip', 'privacy', 'unknown', 'stop'])
    await client.sendRequest({ pin: TEST_PIN, cmd });
  await connectClient();
  await connectClient({ pin: '0000' });

  const sentText = JSON.stringify([
    ...core.getCommands('sendPanelMessage'),
    ...core.getCommands('startPanel'),
  ]);
  expect(sentText).toContain('alerts.example.com');
  expect(JSON.stringify(core.getStartedOutputs('srt'))).toContain('secret-');
  expect(sentText).not.toMatch(new RegExp(`secret-|${TEST_PIN}|relay\\.example\\.com`));
});

test('the audio level includes the gain', async () => {
  const { connectClient, core, runtime } = await launchTestPanel();
  await runtime.settings.update({ audioGainDb: 6 });
  const client = await connectClient();
  core.emitEvent({ type: 'audioLevel', timeMs: 0, peakDbfs: -20.2 });
  expect(client.getLatest('audioLevel').levelDbfs).toBe(-14);
});
