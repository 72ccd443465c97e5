import { Mutex } from 'es-toolkit';
import type { CoreCommand } from 'stream-engine';
import type { WebSocket } from 'ws';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import type { Store } from '../../src/lib/state/store';
import { CORE_BUSY_MESSAGE, CORE_READY_MESSAGE } from '../backend-protocol';
import { startCoreProcess } from '../core/core-process';
import { KEYFRAME_REQUEST_LINE } from '../core/framing';
import type { Environment } from '../environment/environment';
import { emulateDisk } from './emulated-disk';
import type { EmulatedLinks } from './emulated-links';

export interface CoreBridge {
  /**
   * Runs a core process until the socket closes. Text messages are commands, and binary messages are
   * framed media. There is one phone, so a second socket waits for the first to close.
   */
  serveSocket(socket: WebSocket): Promise<void>;
  /** Resolves when every served socket's process has exited. */
  waitForExit(): Promise<void>;
}

export function createCoreBridge(environment: Store<Environment>, links: EmulatedLinks): CoreBridge {
  const mutex = new Mutex();

  async function routeCommand(command: CoreCommand): Promise<CoreCommand> {
    if (command.type === 'startTunnel') return { ...command, ...(await links.routeServer(command)) };
    // The emulated networks have loopback addresses, which have no route to any other.
    if (command.type === 'startSocketCheck') return { ...command, host: '127.0.0.1' };
    if (!('server' in command)) return command;
    const { server } = command;
    Object.assign(
      server,
      await ('protocol' in server ? links.routeRtmpServer(server) : links.routeServer(server)),
    );
    return command;
  }

  async function runCore(socket: WebSocket): Promise<void> {
    const core = startCoreProcess();
    const sendCommand = (command: CoreCommand): void => core.sendCommand(JSON.stringify(command));
    const disk = emulateDisk(environment, sendCommand);
    // A command may wait for a DNS look-up, and nothing may overtake it.
    const runSerially = createSerialQueue();

    core.onReplyLine((line) => socket.send(line));
    core.setEventListener((json) => socket.send(JSON.stringify(disk.mapEvent(JSON.parse(json)))));
    core.onKeyframeRequest(() => socket.send(KEYFRAME_REQUEST_LINE));
    core.onBitrateRequest((bitrateKbps) =>
      socket.send(JSON.stringify({ type: 'bitrateRequest', bitrateKbps })),
    );
    socket.on('message', (data: Buffer, isBinary) => {
      runSerially(async () => {
        if (isBinary) core.write(data);
        else sendCommand(disk.mapCommand(await routeCommand(JSON.parse(data.toString()))));
      }).catch(() => socket.terminate());
    });
    socket.send(CORE_READY_MESSAGE);

    await Promise.race([new Promise((resolve) => socket.once('close', resolve)), core.exited]);
    socket.close();
    disk.close();
    await runSerially(core.close);
  }

  return {
    serveSocket: async (socket) => {
      if (mutex.isLocked) socket.send(CORE_BUSY_MESSAGE);
      await mutex.acquire();
      try {
        if (socket.readyState === socket.OPEN) await runCore(socket);
      } finally {
        mutex.release();
      }
    },
    waitForExit: () => mutex.acquire(),
  };
}
