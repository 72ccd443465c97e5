import { noop } from 'es-toolkit';
import { type CoreCommand, createCoreClient } from 'stream-engine';
import { WebSocket as NodeWebSocket } from 'ws';
import type { Pairing } from '../../src/features/moblink/protocol/pairing';
import { startRelayClient } from '../../src/features/moblink/relay/relay-client';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { startCoreProcess } from '../core/core-process';
import type { RelayPhone } from '../environment/moblink-peers';
import type { Endpoint } from '../network/udp';

const UPLINK_NETWORK_ID = 'cellular';

interface RelayPhoneOptions extends RelayPhone {
  pairing: Pairing;
  /** Returns the endpoint through which the uplink reaches `server`. */
  routeServer(server: Endpoint): Promise<Endpoint>;
  executablePath?: string;
}

/** Runs the app's relay client on a core process of its own. */
export function startRelayPhone({
  id,
  name,
  address,
  pairing,
  routeServer,
  executablePath,
}: RelayPhoneOptions): { corePid: number; close(): Promise<void> } {
  const coreProcess = startCoreProcess(executablePath);
  const runSerially = createSerialQueue();

  async function routeCommand(command: CoreCommand): Promise<void> {
    const endpoint = command.type === 'startTunnel' ? await routeServer(command) : {};
    coreProcess.sendCommand(JSON.stringify({ ...command, ...endpoint }));
  }

  function openWebSocket(url: string): WebSocket {
    // A close event follows each error.
    return new NodeWebSocket(url, { localAddress: address }).on('error', noop) as unknown as WebSocket;
  }

  const core = createCoreClient({
    setEventListener: coreProcess.setEventListener,
    sendCommand: (json) => void runSerially(() => routeCommand(JSON.parse(json))),
  });
  core.send({
    type: 'setNetworks',
    networks: [{ id: UPLINK_NETWORK_ID, type: 'cellular', isDefault: true, localAddress: address }],
  });
  const stopClient = startRelayClient(
    {
      core,
      network: { openWebSocket },
      getHealth: () => ({ batteryPercentage: 72, thermalState: 'white' }),
      getRemainingBytes: () => undefined,
    },
    { id, name, pairing, localAddress: address, uplinkNetworkId: UPLINK_NETWORK_ID },
    noop,
  );

  return {
    corePid: coreProcess.pid,
    close: () => {
      stopClient();
      return runSerially(coreProcess.close);
    },
  };
}
