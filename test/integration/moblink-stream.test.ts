import { createCoreClient } from 'stream-engine';
import { expect, inject, onTestFinished } from 'vitest';
import { RELAY_PHONES } from '../../dev/environment/moblink-peers';
import { startRelayPhone } from '../../dev/moblink/relay-phone';
import { acceptRelays } from '../../dev/moblink/streamer-phone';
import { selectRelayLinks } from '../../src/features/moblink/streamer/relay-links';
import { CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { REPAIR_LATENCY_MS } from './support/test-core';
import { waitFor } from './support/wait-for';

const HOTSPOT = { name: 'ap0', address: '127.0.0.1', prefixLength: 24 };
const { firstRelay, secondRelay, thirdRelay } = RELAY_PHONES;

/** A streamer with a hotspot and no network of its own. Returns a function that adds a relay. */
async function startHotspotStreamer(core, serverPort) {
  const client = createCoreClient({
    sendCommand: core.sendCommand,
    setEventListener: (listener) =>
      core.setEventListener((json) => {
        core.events.push(JSON.parse(json));
        listener(json);
      }),
  });
  core.send({ type: 'setNetworks', networks: [] });
  const pairing = { address: HOTSPOT.address, port: 0, password: 'madeUpPass12' };
  const { relays } = acceptRelays(client, pairing, { host: '127.0.0.1', port: serverPort });
  const getLinks = () =>
    selectRelayLinks({ relays: relays.getState(), localNetworks: [HOTSPOT], networks: [], modes: {} });
  relays.subscribe(() => core.send({ type: 'setRelayLinks', links: getLinks() }));
  const { port } = await core.waitForEvent('moblinkListening');

  return async (phone) => {
    const relay = startRelayPhone({
      ...phone,
      pairing: { ...pairing, port },
      routeServer: async (server) => server,
      executablePath: inject('coreExecutablePath'),
    });
    onTestFinished(relay.close);
    await waitFor(() => expect(getLinks().map(({ name }) => name)).toContain(phone.name));
    return relay;
  };
}

test('relays join and leave a live stream without a broken frame', async ({ core, servers, loopClip }) => {
  const clip = await encodeClip('h264');
  const listener = await servers.startListener();
  const receiver = await servers.startReceiver(listener.port);
  const addRelay = await startHotspotStreamer(core, receiver.port);
  const leavingRelay = await addRelay(firstRelay);
  await addRelay(secondRelay);
  core.startStream({ port: receiver.port, bonding: true, latencyMs: REPAIR_LATENCY_MS });
  await core.waitForEvent('connected');

  loopClip(clip);
  await listener.waitForFrames(1);
  await leavingRelay.close();
  await addRelay(thirdRelay);
  await waitFor(() =>
    expect(core.getEvents('linkChanged')).toContainEqual(
      expect.objectContaining({ linkId: `relay:${thirdRelay.id}`, up: true }),
    ),
  );

  const stream = await listener.waitForFrames(2 * CLIP_FRAME_COUNT);
  expect(await decodePixelHashes(stream)).toEqual([...clip.pixelHashes, ...clip.pixelHashes]);
  expect(core.getEvents('disconnected')).toEqual([]);
});
