import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { findFreeUdpPort, LOOPBACK_ADDRESS, startUdpServer } from './udp';

/** The reorder tolerance, in packets, that BELABOX recommends behind an SRTLA receiver. */
const LOSS_MAX_TTL = 40;

export interface SrtListenerOptions {
  /** Receives whole MPEG-TS packets at their play time. */
  onData(data: Buffer): void;
  onConnectionChange?(isConnected: boolean): void;
  port?: number;
  /** The larger of this and the caller's latency applies. */
  latencyMs?: number;
  passphrase?: string;
  /** Further parameters of the listener's URL, such as `{ tsbpdmode: 'false' }`. */
  socketOptions?: Record<string, string>;
}

export interface SrtListener {
  port: number;
  close(): Promise<void>;
}

/** Runs a libsrt listener that serves one caller at a time and listens again after each disconnect. */
export async function startSrtListener(options: SrtListenerOptions): Promise<SrtListener> {
  const output = await startUdpServer(0, (data) => options.onData(data));
  const port = options.port ?? (await findFreeUdpPort());
  const args = ['-verbose', formatListenerUrl(port, options), `udp://${LOOPBACK_ADDRESS}:${output.port}`];
  let isConnected = false;
  let hasListened = false;
  let onListening = (): void => {};

  function setConnected(value: boolean): void {
    if (value === isConnected) return;
    isConnected = value;
    options.onConnectionChange?.(value);
  }

  function handleLogLine(line: string): void {
    if (line.includes('Accepted SRT source connection')) setConnected(true);
    if (!line.includes('listen...')) return;
    hasListened = true;
    setConnected(false);
    onListening();
  }

  let child: ChildProcessWithoutNullStreams;
  let isKilled = false;

  function killChild(): void {
    isKilled = true;
    child.kill();
  }

  // srt-live-transmit 1.5.1 exits if its caller disconnects during a read.
  async function runUntilKilled(): Promise<void> {
    process.once('exit', killChild);
    try {
      do {
        hasListened = false;
        child = spawn('srt-live-transmit', args);
        createInterface({ input: child.stderr }).on('line', handleLogLine);
        await once(child, 'close').catch(() => {
          throw new Error('Missing system package: srt-tools (Homebrew: srt)');
        });
        if (!hasListened && !isKilled) throw new Error(`srt-live-transmit cannot listen on port ${port}`);
      } while (!isKilled);
    } finally {
      process.off('exit', killChild);
      await output.close();
    }
  }

  const closed = runUntilKilled();
  await new Promise<void>((resolve, reject) => {
    onListening = resolve;
    closed.catch(reject);
  });
  return {
    port,
    close: () => {
      killChild();
      return closed;
    },
  };
}

function formatListenerUrl(
  port: number,
  { latencyMs = 20, passphrase, socketOptions }: SrtListenerOptions,
): string {
  const query = `mode=listener&adapter=${LOOPBACK_ADDRESS}&lossmaxttl=${LOSS_MAX_TTL}&latency=${latencyMs}`;
  const parameters = Object.entries({ passphrase, ...socketOptions }).map(([name, value]) =>
    value ? `&${name}=${value}` : '',
  );
  return `srt://${LOOPBACK_ADDRESS}:${port}?${query}${parameters.join('')}`;
}
