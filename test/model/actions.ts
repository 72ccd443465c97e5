import { attemptAsync } from 'es-toolkit';
import { vi } from 'vitest';
import { TEST_DESTINATION } from '../stand-ins/app';
import { TEST_PIN } from '../stand-ins/panel';
import type { ConditionName, Platform } from './environment';
import { COVER_HTML } from './page-model';
import { type Simulation, startSimulation } from './simulation';
import type { Damage } from './storage-model';

const COVER_ID = 'cover';
const DOUBLE_TAP_GAP_MS = 200;

type Origin = 'phone' | 'panel';
type Control = 'privacy' | 'mute';

export type Action =
  | { type: 'start' | 'stop' | 'swap' | 'pip'; origin: Origin }
  | { type: 'tap'; control: Control; origin: Origin }
  /** The panel's page filters its own double clicks, and sends explicit commands. */
  | { type: 'doubleTap'; control: Control; origin: 'phone' }
  /** A script's explicit command. */
  | { type: 'set'; control: Control; enabled: boolean; origin: 'panel' }
  | { type: 'cover'; enabled: boolean; origin: Origin }
  | { type: 'condition'; name: ConditionName; value: string }
  | { type: 'restart'; damage: Damage }
  | { type: 'clockJump'; offsetMs: number }
  | { type: 'wait' | 'suspend'; durationMs: number };

export interface Scenario {
  platform: Platform;
  /** An overlay is a cover only because its page is seen to be opaque. */
  coverRole?: 'cover' | 'overlay';
  actions: Action[];
}

let lastClientId = 0;

/** The streamer does not wait for a handler's promise, which may need the virtual clock to advance. */
async function callHandler(handler: () => unknown) {
  void attemptAsync(async () => handler());
  await vi.advanceTimersByTimeAsync(0);
}

/** Sends `command` through the panel, or calls what the phone's own button calls. */
async function runCommand({ getApp }: Simulation, origin: Origin, command: object, pressButton?) {
  if (origin === 'phone') return callHandler(pressButton);
  const { core } = getApp();
  const clientId = ++lastClientId;
  core.emitEvent({ type: 'panelMessage', clientId, text: JSON.stringify({ pin: TEST_PIN, ...command }) });
  await vi.advanceTimersByTimeAsync(0);
  core.emitEvent({ type: 'panelClientClosed', clientId });
}

/** The streamer means the opposite of what the button shows, except that a double tap never means to reveal. */
function tapButton(simulation: Simulation, { control, origin }, { isDoubleTap }) {
  const { buttons, privacy } = simulation.getApp().runtime;
  const isLatched = control === 'privacy' ? privacy.getState().isEnabled : privacy.getState().isMuted;
  simulation.intent[control] = isDoubleTap || !isLatched;
  const pressButton = control === 'privacy' ? buttons.togglePrivacy : buttons.toggleMute;
  return runCommand(simulation, origin, { cmd: control }, pressButton);
}

async function restartApp(simulation: Simulation, damage: Damage) {
  await simulation.restartApp(damage);
  const { notices, pipLayout } = simulation.getApp().runtime;
  // Swap hides nothing, so a full disk or damage may lose it.
  simulation.intent.mainCamera = pipLayout.getState().mainCamera;
  // Privacy takes the place of a cover that the app reports as lost.
  if (notices.getState().some(({ code }) => code === 'privacyAfterCoverLost'))
    simulation.intent.cover = 'off';
}

async function runAction(simulation: Simulation, action: Action) {
  const { intent } = simulation;
  const { buttons, commands, destinations, remote, settings } = simulation.getApp().runtime;
  const isPanelServed = settings.getState().remoteEnabled && remote.pin.getState() === TEST_PIN;
  if (action.origin === 'panel' && !isPanelServed) return;

  switch (action.type) {
    case 'start':
      // Damage to storage can lose the destination.
      if (!destinations.active.getState())
        await callHandler(() =>
          destinations.saveDestination({
            ...TEST_DESTINATION,
            name: `Relay ${destinations.getState().length}`,
          }),
        );
      return runCommand(simulation, action.origin, { cmd: 'start' }, buttons.startStream);
    case 'stop':
      return runCommand(simulation, action.origin, { cmd: 'stop' }, buttons.stopStream);
    case 'swap':
      intent.mainCamera = intent.mainCamera === 'back' ? 'front' : 'back';
      return runCommand(simulation, action.origin, { cmd: 'swap' }, buttons.swapCameras);
    case 'pip':
      return runCommand(simulation, action.origin, { cmd: 'pip' }, buttons.togglePip);
    case 'tap':
      return tapButton(simulation, action, { isDoubleTap: false });
    case 'doubleTap':
      await tapButton(simulation, action, { isDoubleTap: true });
      await simulation.advanceTime(DOUBLE_TAP_GAP_MS);
      return tapButton(simulation, action, { isDoubleTap: true });
    case 'set':
      intent[action.control] = action.enabled;
      return runCommand(simulation, action.origin, { cmd: action.control, enabled: action.enabled });
    case 'cover':
      if (!action.enabled) intent.cover = 'off';
      else if (intent.cover === 'off') intent.cover = 'loading';
      return runCommand(
        simulation,
        action.origin,
        { cmd: 'overlay', overlay: COVER_ID, enabled: action.enabled },
        () =>
          commands.runCommand({
            type: 'setOverlay',
            idOrName: COVER_ID,
            enabled: action.enabled,
            source: { type: 'phone' },
          }),
      );
    case 'condition':
      return simulation.setCondition(action.name, action.value);
    case 'restart':
      return restartApp(simulation, action.damage);
    case 'clockJump':
      return void vi.setSystemTime(Date.now() + action.offsetMs);
    case 'suspend':
      return simulation.suspendApp(action.durationMs);
    case 'wait':
      return simulation.advanceTime(action.durationMs);
  }
}

/** Runs the actions on a new install that has the panel enabled, and an opaque source turned off. */
export async function runScenario({ platform, coverRole = 'cover', actions }: Scenario) {
  const simulation = await startSimulation(platform);
  const { browserSources, remote } = simulation.getApp().runtime;
  await simulation.advanceTime(1000);
  await remote.pin.savePin(TEST_PIN);
  await remote.setEnabled(true);
  await browserSources.saveSource(
    { name: 'Cover', role: coverRole, content: { html: COVER_HTML } },
    COVER_ID,
  );
  await browserSources.setEnabled(COVER_ID, false);

  for (const action of actions) await runAction(simulation, action);
  return { violations: [...simulation.violations], reception: simulation.reception };
}
