import { vi } from 'vitest';
import { launchTestApp } from '../stand-ins/app';
import { createCoreModel } from './core-model';
import { createDeviceModel } from './device-model';
import { createEnvironment, type Environment, type Platform, STEP_MS } from './environment';
import { createHidingRule, type Intent } from './hiding-rule';
import { createReceiver } from './receiver';
import { createStatementRule } from './statement-rule';
import { createStorageModel, type Damage } from './storage-model';

const START_TIME_MS = Date.parse('2026-06-15T12:00:00Z');
const LONG_OUTAGE_MS = 10 * 60_000;

/** A new virtual clock discards the timers of the previous process, as a kill does. */
async function launchProcess(environment: Environment, storage, wallTimeMs: number) {
  vi.useRealTimers();
  vi.useFakeTimers({ now: wallTimeMs });
  const deviceModel = createDeviceModel(environment);
  const coreModel = createCoreModel(environment);
  const app = await launchTestApp({ storage, core: coreModel.core, testDevice: deviceModel.testDevice });
  return { ...app, deviceModel, coreModel };
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

/** The real runtime between the models of the device and the core. Both rules are checked at every step. */
export async function startSimulation(platform: Platform) {
  const environment = createEnvironment(platform);
  const intent: Intent = {
    privacy: false,
    mute: false,
    isAfterLongOutage: false,
    cover: 'off',
    mainCamera: 'back',
  };
  const receiver = createReceiver(environment);
  const hidingRule = createHidingRule(environment, intent);
  const statementRule = createStatementRule(environment, receiver);
  const violations = new Set<string>();
  const storageModel = await createStorageModel(environment);
  let app = await launchProcess(environment, storageModel.storage, START_TIME_MS);
  let onlineAtMs = 0;
  let returnedStream: object | undefined;

  /** The changes of intent that no action causes. */
  function updateIntent(stream?: { startedAtMs: number }) {
    if (intent.cover === 'loading' && app.deviceModel.paintScene().hasCover) intent.cover = 'covering';
    // The streamer relies on a latched button, also if the app latched it, unless it shows that it is ending.
    const { buttons, privacy } = app.runtime;
    const { isEnabled, isMuted } = privacy.getState();
    intent.privacy ||= isEnabled && !buttons.isRevealPending('setPrivacy');
    intent.mute ||= isMuted && !buttons.isRevealPending('setMute');
    if (environment.network === 'working') {
      if (stream && environment.nowMs - Math.max(onlineAtMs, stream.startedAtMs) >= LONG_OUTAGE_MS)
        returnedStream = stream;
      onlineAtMs = environment.nowMs;
    }
    if (isEnabled) returnedStream = undefined;
    intent.isAfterLongOutage = stream !== undefined && stream === returnedStream;
  }

  async function runStep() {
    const { deviceModel, coreModel, runtime } = app;
    environment.nowMs += STEP_MS;
    coreModel.deliverEvents();
    await vi.advanceTimersByTimeAsync(STEP_MS);
    deviceModel.updateSources();
    if (deviceModel.isMicrophoneDelivering()) coreModel.pushMicrophoneSamples();

    const stream = coreModel.getStream();
    const media = stream?.sendMedia(deviceModel.encodeMedia()) ?? {};
    receiver.receiveMedia(media);
    updateIntent(stream);
    const leaks = hidingRule.listLeaks(media);
    const falseStatements = statementRule.listFalseStatements(runtime, {
      streamStartedAtMs: stream?.startedAtMs ?? 0,
      camerasOpenedAtMs: deviceModel.getCamerasOpenedAtMs(),
    });
    for (const violation of [...leaks, ...falseStatements]) violations.add(violation);
  }

  return {
    intent,
    reception: receiver.reception,
    violations,
    getApp: () => app,
    advanceTime: async (durationMs: number) => {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) await runStep();
    },
    setCondition: (name: string, value: string) => {
      environment[name] = value;
      environment.changedAtMs = environment.nowMs;
      storageModel.applyConditions();
      app.setVisible(environment.screen === 'unlocked');
    },
    suspendApp: (durationMs: number) => {
      environment.nowMs += durationMs;
      environment.changedAtMs = environment.nowMs;
      app.suspend(durationMs);
    },
    restartApp: async (damage: Damage) => {
      await vi.advanceTimersByTimeAsync(0);
      await storageModel.applyDamage(damage);
      environment.screen = 'unlocked';
      app = await launchProcess(environment, storageModel.storage, Date.now());
    },
  };
}
