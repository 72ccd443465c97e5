// The app's session machine, bitrate policy and core with no screen. It reads H.264 frames from standard
// input (see ../core/framing.ts) and prints states, bitrates and keyframe requests as JSON lines.
import { createCoreClient, createStreamEngine } from 'stream-engine';
import { createSession } from '../../src/stream/session';
import { startCoreProcess } from '../core/core-process';
import { createMessageDecoder } from '../core/framing';
import { runMain } from '../run-main';
import { clock } from '../services/clock';
import { parseFlags } from './flags';

const DIAGNOSTIC_EVENT_TYPES = ['stats', 'linkChanged', 'framesDropped'] as const;

function printLine(event: object): void {
  process.stdout.write(`${JSON.stringify(event)}\n`);
}

async function forwardInput(pushVideo: (data: Uint8Array, timeUs: number) => void): Promise<void> {
  const decodeChunk = createMessageDecoder(({ payload, timeUs }) => pushVideo(payload, timeUs));
  for await (const chunk of process.stdin) decodeChunk(chunk);
}

runMain(async () => {
  const { config, networks, linkModes } = parseFlags(process.argv.slice(2));
  const coreProcess = startCoreProcess();
  const core = createCoreClient(coreProcess);
  const session = createSession(
    createStreamEngine(core, {
      start: async ({ bitrateKbps }) => printLine({ type: 'bitrate', kbps: bitrateKbps }),
      setBitrate: (kbps) => printLine({ type: 'bitrate', kbps }),
      stop: () => {},
    }),
    clock,
  );
  session.status.subscribe(({ state, cause }) => printLine({ type: 'state', state, cause }));
  coreProcess.onKeyframeRequest(() => printLine({ type: 'keyframe' }));
  coreProcess.onBitrateRequest((kbps) => printLine({ type: 'bitrate', kbps }));
  for (const type of DIAGNOSTIC_EVENT_TYPES) core.on(type, printLine);

  const failure = new Promise<never>((_resolve, reject) => {
    session.status.subscribe(({ state, isActive, cause }) => {
      if (state === 'error' && !isActive) reject(new Error(`The stream failed: ${cause}`));
    });
    core.on('commandRejected', ({ message }) => reject(new Error(`The core rejected a command: ${message}`)));
    process.stdout.on('error', reject);
    coreProcess.exited.then((status) => reject(new Error(`The core exited with ${status}`)));
  });

  core.send({ type: 'setNetworks', networks });
  core.send({ type: 'setLinkModes', modes: linkModes });
  session.start(config);
  try {
    await Promise.race([forwardInput(coreProcess.pushVideo), failure]);
    session.stop();
  } finally {
    await coreProcess.close();
  }
});
