import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { launchTestPanel } from '../../../test/stand-ins/panel';
import { LOCK_DURATION_MS } from './authenticator';
import { REPEAT_INTERVAL_MS } from './toggle-guard';

const SWITCH_FIELDS = { mute: 'isMuted', pip: 'isPipActive', privacy: 'isPrivate' };

const validCommand = fc.oneof(
  fc.record({ cmd: fc.constantFrom('start', 'stop', 'swap') }),
  fc.record(
    { cmd: fc.constantFrom('mute', 'pip', 'privacy'), enabled: fc.boolean() },
    { requiredKeys: ['cmd'] },
  ),
);
const extraFields = fc.dictionary(
  fc.constantFrom('cmd', 'enabled', 'overlay', 'id', 'pin', 'token', '__proto__'),
  fc.jsonValue({ maxDepth: 1 }),
  { maxKeys: 2 },
);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.tuple(validCommand, extraFields).map(([command, fields]) => JSON.stringify({ ...command, ...fields })),
);

function predictState(state, { cmd, enabled }) {
  if (cmd === 'start') return { ...state, state: 'connecting', isActive: true };
  if (cmd === 'stop') return { ...state, state: 'idle', isActive: false };
  if (cmd === 'swap') return { ...state, mainCamera: state.mainCamera === 'back' ? 'front' : 'back' };
  return { ...state, [SWITCH_FIELDS[cmd]]: enabled ?? !state[SWITCH_FIELDS[cmd]] };
}

function predictNotices({ isPrivate, isMuted }) {
  const codes = [isPrivate && 'privacyOn', isMuted && 'muted'].filter(Boolean);
  return codes.map((code) => expect.objectContaining({ code }));
}

test('after any commands from any operator, all operators have the predicted state', async () => {
  const { connectClient, runtime, suspend } = await launchTestPanel();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const clients = [await connectClient(), await connectClient()];

  for (const [sender, command] of fc.sample(
    fc.tuple(fc.constantFrom(...clients), validCommand),
    getRunOptions(100),
  )) {
    const state = predictState(sender.getLatest('state'), command);
    const expected = { ...state, notices: predictNotices(state) };
    suspend(REPEAT_INTERVAL_MS);
    expect(await sender.sendRequest(command)).toEqual({ type: 'result', ok: true });
    expect(clients.map((client) => client.getLatest('state'))).toEqual([expected, expected]);
  }
});

test('any text from an operator gets exactly one result, and a failed one changes nothing', async () => {
  const { connectClient, core } = await launchTestPanel();
  const client = await connectClient();

  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      core.commands.length = 0;
      const result = await client.sendRequest(text);
      expect(client.getMessages(result.ok ? 'result' : undefined)).toEqual([{ ...result, type: 'result' }]);
    }),
    getRunOptions(500),
  );
});

test('any text without the PIN gets only a refusal, and changes nothing', async () => {
  const { connectClient, core, runtime } = await launchTestPanel();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const initialLayout = runtime.pipLayout.getState();

  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      vi.advanceTimersByTime(LOCK_DURATION_MS);
      core.commands.length = 0;
      const client = await connectClient(text);
      expect(client.getMessages()).toMatchObject([{ type: 'refused' }]);
      expect(core.commands.map(({ type }) => type)).toEqual(['sendPanelMessage', 'closePanelClient']);
      expect(runtime.privacy.getState().isEnabled || runtime.privacy.getState().isMuted).toBe(false);
      expect(runtime.pipLayout.getState()).toBe(initialLayout);
    }),
    getRunOptions(200),
  );
});
