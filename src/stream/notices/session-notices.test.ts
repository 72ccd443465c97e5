import { expect, test } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { listNoticeTexts } from '../../../test/stand-ins/notices';
import { WIFI } from '../../../test/stand-ins/panel';

const setWifiMode = ({ dataBudget }, wifi) =>
  dataBudget.plan.update({ modes: { wifi, cellular: 'on', ethernet: 'on' } });

async function launchWithLinksOff({ isRetrying }) {
  const { runtime, core } = await launchTestApp();
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  await runtime.broadcast.startStream();
  if (isRetrying) core.emitEvent({ type: 'connected', latencyMs: 2000 });
  await setWifiMode(runtime, 'off');
  core.emitEvent({ type: 'disconnected', cause: 'noNetwork', isRetrying });
  return runtime;
}

test('with the links off in the app, the advice is to turn one on there', async () => {
  const runtime = await launchWithLinksOff({ isRetrying: false });
  expect(listNoticeTexts(runtime)).toEqual([
    'The stream has no link to use.',
    'Every available link is off. Turn one on under Settings > Links and data.',
  ]);
});

test('turning a link on clears the failure that links off caused', async () => {
  const runtime = await launchWithLinksOff({ isRetrying: false });
  await setWifiMode(runtime, 'on');
  expect(runtime.session.status.getState().state).toBe('idle');
  expect(listNoticeTexts(runtime)).toEqual([]);
});

test('turning a link on while reconnecting ends the advice to turn one on', async () => {
  const runtime = await launchWithLinksOff({ isRetrying: true });
  await setWifiMode(runtime, 'on');
  expect(listNoticeTexts(runtime)).toEqual(['No link can reach the server. Still trying.']);
});

test.each([
  [['video'], 'Viewers have no picture.'],
  [['audio'], 'Viewers hear nothing.'],
  [['video', 'audio'], 'Viewers have no picture and hear nothing.'],
])('stalled tracks %j: %s', async (stalledTracks, expected) => {
  const { runtime, core, goLive } = await launchTestApp();
  await goLive();
  core.emitEvent({ type: 'tracksChanged', stalledTracks });
  expect(listNoticeTexts(runtime)).toEqual([`The encoder stopped and is restarting. ${expected}`]);
});
