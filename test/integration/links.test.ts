import { getLinkId } from 'stream-engine';
import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { CELLULAR_ADDRESS, REPAIR_LATENCY_MS, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

const FIRST_MODEM = { id: '1', type: 'ethernet', interfaceName: 'eth0', isDefault: true };
const SECOND_MODEM = { id: '2', type: 'ethernet', interfaceName: 'eth1', isDefault: false };
const CELLULAR = { id: '3', type: 'cellular', interfaceName: 'rmnet_data1', isDefault: false };

async function startBondedStream({ core, servers }, serverOverrides?) {
  const listener = await servers.startListener();
  const receiver = await servers.startReceiver(listener.port);
  const emulator = await servers.startEmulator(receiver.port);
  core.startStream({ port: emulator.port, bonding: true, ...serverOverrides });
  await core.waitForEvent('connected');
  return { listener, receiver, emulator };
}

/** Stats list every link that has a socket. The next event may predate the last command, so this skips it. */
async function listOpenLinkIds(core) {
  const { links } = await core.waitForEvent('stats', core.getEvents('stats').length + 1);
  return links.map(({ id }) => id);
}

describe.concurrent('links', () => {
  test('have the same ids in the core and in TypeScript', async ({ core, servers }) => {
    const networks = [FIRST_MODEM, SECOND_MODEM, CELLULAR];
    core.send({ type: 'setNetworks', networks });
    await startBondedStream({ core, servers });
    const expectedIds = ['ethernet:eth0', 'ethernet:eth1', 'cellular'];
    expect(await listOpenLinkIds(core)).toEqual(expectedIds);
    expect(networks.map(getLinkId)).toEqual(expectedIds);
  });

  test('that are off get no socket when they reappear as new networks', async ({ core, servers }) => {
    core.send({ type: 'setNetworks', networks: [FIRST_MODEM, SECOND_MODEM, CELLULAR] });
    core.send({ type: 'setLinkModes', modes: { 'ethernet:eth1': 'off', cellular: 'off' } });
    await startBondedStream({ core, servers });
    core.send({ type: 'setNetworks', networks: [FIRST_MODEM] });
    const newNetworks = [
      { ...SECOND_MODEM, id: '4' },
      { ...CELLULAR, id: '5', interfaceName: 'rmnet_data2' },
    ];
    core.send({ type: 'setNetworks', networks: [FIRST_MODEM, ...newNetworks] });
    expect(await listOpenLinkIds(core)).toEqual(['ethernet:eth0']);
  });

  test('take the mode of their type unless they have their own', async ({ core, servers }) => {
    core.send({ type: 'setNetworks', networks: [FIRST_MODEM, SECOND_MODEM] });
    core.send({ type: 'setLinkModes', modes: { ethernet: 'off', 'ethernet:eth1': 'on' } });
    await startBondedStream({ core, servers });
    expect(await listOpenLinkIds(core)).toEqual(['ethernet:eth1']);
  });
});

describe.concurrent('a relay link', () => {
  test('joins while live, and carries every frame when the others are cut', async ({
    core,
    servers,
    loopClip,
  }) => {
    const clip = await encodeClip('h264');
    const { listener, receiver, emulator } = await startBondedStream(
      { core, servers },
      { latencyMs: REPAIR_LATENCY_MS },
    );
    const relay = await servers.startCapture(receiver.port);
    core.send({ type: 'setRelayLinks', links: [{ id: 'relay:a', host: '127.0.0.1', port: relay.port }] });
    const joinEvent = { type: 'linkChanged', linkId: 'relay:a', linkType: 'relay', up: true };
    await waitFor(() => expect(core.events).toContainEqual(expect.objectContaining(joinEvent)));

    for (const address of [WIFI_ADDRESS, CELLULAR_ADDRESS])
      emulator.setConditions(address, { isUplinkCut: true, isDownlinkCut: true });
    loopClip(clip);
    const stream = await listener.waitForFrames(CLIP_FRAME_COUNT);
    expect(await decodePixelHashes(stream)).toEqual(clip.pixelHashes);
  });

  test('that is off gets no packet', async ({ core, servers }) => {
    const relay = await servers.startSilentServer();
    core.send({ type: 'setLinkModes', modes: { 'relay:a': 'off' } });
    core.send({ type: 'setRelayLinks', links: [{ id: 'relay:a', host: '127.0.0.1', port: relay.port }] });
    await startBondedStream({ core, servers });
    expect(await relay.takePackets()).toEqual([]);
  });

  test('cannot take the id of a built-in link', async ({ core }) => {
    core.send({ type: 'setRelayLinks', links: [{ id: 'cellular', host: '127.0.0.1', port: 7000 }] });
    expect((await core.waitForEvent('commandRejected')).message).toContain('starts with relay:');
  });
});
