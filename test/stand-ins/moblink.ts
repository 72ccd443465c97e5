import { vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from './app';
import { computeReferenceProof, STREAMER_PEERS } from './moblink-peers';

export const WIFI = { id: 'w', type: 'wifi', isDefault: true, localAddress: '192.168.1.20' };
export const CELLULAR = { id: 'c', type: 'cellular', isDefault: false, localAddress: '10.40.0.7' };
export const HOTSPOT = { name: 'bridge100', address: '172.20.10.1', prefixLength: 28 };
export const PAIRING = { address: '192.168.1.30', port: 7777, password: '1234' };

async function launchOnNetworks(options) {
  const app = await launchTestApp(options);
  function setNetworks(networks, otherInterfaces = []) {
    const interfaces = networks.map(({ id, localAddress }) => ({
      name: id,
      address: localAddress,
      prefixLength: 24,
    }));
    app.core.emitEvent({ type: 'networks', networks });
    app.core.emitEvent({ type: 'interfaces', interfaces: [...interfaces, ...otherInterfaces] });
  }
  setNetworks([WIFI, CELLULAR]);
  return { ...app, ...app.runtime.moblink, setNetworks };
}

/** An app that accepts relays and has a bonded destination. */
export async function launchStreamerApp(options = {}) {
  const app = await launchOnNetworks(options);
  const { core, streamer } = app;
  if (!options.storage) await app.runtime.destinations.saveDestination(TEST_DESTINATION);
  await streamer.setEnabled(true);
  await vi.advanceTimersByTimeAsync(0);
  let lastClientId = 0;

  function openClient({ remoteAddress = '192.168.1.31', localAddress = WIFI.localAddress } = {}) {
    const clientId = ++lastClientId;
    const getMessages = () =>
      core
        .getCommands('sendMoblinkMessage')
        .filter(({ clientIds }) => clientIds.includes(clientId))
        .map(({ text }) => JSON.parse(text));
    const getRequests = (kind) =>
      getMessages().flatMap(({ request }) => (request?.data[kind] ? [request] : []));
    const sendText = (text) => core.emitEvent({ type: 'moblinkMessage', clientId, text });
    const computeProof = (password = streamer.password.getState()) =>
      computeReferenceProof(password, getMessages()[0].hello.authentication);
    core.emitEvent({ type: 'moblinkClientOpened', clientId, remoteAddress, localAddress });
    return {
      getMessages,
      getRequests,
      sendText,
      computeProof,
      sendIdentify: ({ id = `id${clientId}`, name = 'Spare', password = undefined } = {}) =>
        sendText(JSON.stringify({ identify: { id, name, authentication: computeProof(password) } })),
      sendResponse: (kind, data, id = getRequests(kind).at(-1).id) =>
        sendText(JSON.stringify({ response: { id, result: { ok: {} }, data: { [kind]: data } } })),
      isClosed: () => core.getCommands('closeMoblinkClient').some((command) => command.clientId === clientId),
      disconnect: () => core.emitEvent({ type: 'moblinkClientClosed', clientId }),
    };
  }

  return {
    ...app,
    openClient,
    /** Identifies a client and opens its tunnel. */
    connectRelay: (relay = {}) => {
      const client = openClient(relay);
      client.sendIdentify(relay);
      client.sendResponse('startTunnel', { port: 50_000 });
      return client;
    },
    getRelayLinks: () => core.getCommands('setRelayLinks').at(-1)?.links ?? [],
  };
}

function createTestSocket(url: string) {
  const socket = {
    url,
    messages: [],
    send: (text) => socket.messages.push(JSON.parse(text)),
    close: vi.fn(),
    receiveText: (data) => socket.onmessage?.({ data }),
  };
  return socket;
}

/** An app that has been paired with a streamer, unless `options.storage` restarts an earlier one. */
export async function launchRelayApp(options = {}) {
  const sockets = [];
  const openWebSocket = (url) => {
    sockets.push(createTestSocket(url));
    return sockets.at(-1);
  };
  const app = await launchOnNetworks({ ...options, network: { openWebSocket } });
  if (!options.storage) await app.relay.savePairing(PAIRING);
  const emitTunnelEvent = (event) =>
    app.core.emitEvent({ ...event, tunnelId: app.core.getCommands('startTunnel').at(-1).tunnelId });

  return {
    ...app,
    sockets,
    emitTunnelEvent,
    /** Plays the streamer's part up to a running tunnel. */
    openTunnel: ({ hello, tunnelRequest } = STREAMER_PEERS[0]) => {
      for (const text of [hello, '{"identified":{"result":{"ok":{}}}}', tunnelRequest])
        sockets.at(-1).receiveText(text);
      emitTunnelEvent({ type: 'tunnelStarted', port: 50_000 });
    },
  };
}
