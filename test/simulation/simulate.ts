import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { meanBy, once, sortBy, sumBy } from 'es-toolkit';
import type { CapacityEvent } from 'stream-engine';
import { buildTarget } from '../../dev/core/build';
import { createBitratePolicy } from '../../src/stream/bitrate-policy';
import type { IntervalReport, Scenario, SimulationResult } from './types';

export const SIMULATOR_TARGET = 'stream_core_simulator';
const MIN_BITRATE_KBPS = 500;

/** Returns the path of the executable. */
export const buildSimulator = once(async (): Promise<string> => {
  const variables = { CMAKE_CXX_FLAGS: '-O2' };
  return path.join(
    await buildTarget({ name: 'release', target: SIMULATOR_TARGET, variables }),
    SIMULATOR_TARGET,
  );
});

/** Another build of the simulator, and its environment variables. */
export interface SimulatorVariant {
  executablePath: string;
  env: Record<string, string>;
}

/** Runs the core's sender and the app's bitrate policy in lockstep, on a virtual clock. */
export async function simulate(scenario: Scenario, variant?: SimulatorVariant): Promise<SimulationResult> {
  const { encoder, isAdaptive = true, hasFastRecovery } = scenario;
  const policy = createBitratePolicy({
    minKbps: MIN_BITRATE_KBPS,
    maxKbps: encoder.videoKbps,
    isAdaptive,
    hasFastRecovery,
  });
  const simulator = spawn(variant?.executablePath ?? (await buildSimulator()), {
    env: { ...process.env, ...variant?.env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const changes = sortBy(scenario.changes ?? [], ['atS']);
  simulator.stdin.write(
    `${JSON.stringify({ ...scenario, changes, isAdaptive, minBitrateKbps: MIN_BITRATE_KBPS })}\n`,
  );

  const pendingEvents: CapacityEvent[] = [];
  for await (const line of createInterface({ input: simulator.stdout })) {
    const message: CapacityEvent | SimulationResult = JSON.parse(line);
    if (message.type === 'result') return message;
    pendingEvents.push(message);
    if (!isPolicyBlocked(scenario, message.timeMs / 1000)) {
      for (const event of pendingEvents.splice(0)) policy.handleEvent(event, message.timeMs);
    }
    simulator.stdin.write(`${policy.getBitrateKbps()}\n`);
  }
  throw new Error('The simulator exited without a result');
}

function isPolicyBlocked({ blockedPolicy }: Scenario, timeS: number): boolean {
  return blockedPolicy !== undefined && timeS >= blockedPolicy.fromS && timeS < blockedPolicy.toS;
}

export function summarizeIntervals(intervals: IntervalReport[]): {
  brokenS: number;
  playedKbps: number;
  sentPerPlayed: number;
} {
  const playedKbps = meanBy(intervals, (interval) => interval.playedKbps);
  return {
    brokenS: sumBy(intervals, (interval) => interval.brokenS),
    playedKbps,
    sentPerPlayed: meanBy(intervals, (interval) => interval.sentKbps) / playedKbps,
  };
}
