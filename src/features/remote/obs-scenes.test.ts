import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { OBS_PASSWORD, startTestObs } from '../../../test/stand-ins/obs-server';
import { launchTestPanel } from '../../../test/stand-ins/panel';

async function launchWithObs() {
  const server = await startTestObs();
  const { runtime, connectClient } = await launchTestPanel();
  const client = await connectClient();
  const obs = { url: server.url, password: OBS_PASSWORD, privacySceneName: '' };
  const id = await runtime.destinations.saveDestination({ ...TEST_DESTINATION, obs });
  onTestFinished(() => runtime.destinations.deleteDestination(id));
  while (client.getLatest('state').obs.connection !== 'connected') await setImmediate();
  return { server, client };
}

test('an operator gets the scenes of OBS, without its address or password', async () => {
  const { client } = await launchWithObs();
  expect(client.getLatest('state').obs).toEqual({
    connection: 'connected',
    isOutputActive: false,
    isStreaming: false,
    sceneName: 'Live',
    sceneNames: ['Live', 'BRB', 'Ending'],
  });
});

test('scene switches the scene of OBS', async () => {
  const { server, client } = await launchWithObs();
  await client.sendRequest({ cmd: 'scene', scene: 'BRB' });
  while (!client.getLatest('result')) await setImmediate();
  expect(server.state.sceneName).toBe('BRB');
});
