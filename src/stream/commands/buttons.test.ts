import { describe, expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/double-tap';

describe.each([
  {
    button: 'Privacy',
    toggleName: 'togglePrivacy',
    type: 'setPrivacy',
    field: 'isPrivate',
    hidingValue: true,
  },
  { button: 'Mute', toggleName: 'toggleMute', type: 'setMute', field: 'isMuted', hidingValue: true },
  { button: 'PiP', toggleName: 'togglePip', type: 'setPip', field: 'isPipActive', hidingValue: false },
])('$button', ({ toggleName, type, field, hidingValue }) => {
  /** `changes` lists each later state of the switch. */
  async function createFixture(initialState: 'hidden' | 'revealed') {
    const { buttons, commands } = (await launchTestApp()).runtime;
    const sendState = (state) =>
      commands.runCommand({ type, enabled: (state === 'hidden') === hidingValue, source: { type: 'chat' } });
    await sendState(initialState);
    await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
    const changes = [];
    commands.controls.subscribe((state, previous) => {
      if (state[field] !== previous[field])
        changes.push(state[field] === hidingValue ? 'hidden' : 'revealed');
    });

    /** Taps after each delay, then waits until no reveal can be pending. */
    async function tapAfter(...delaysMs) {
      for (const delayMs of delaysMs) {
        await vi.advanceTimersByTimeAsync(delayMs);
        buttons[toggleName]();
      }
      await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
    }
    return { buttons, changes, sendState, tapAfter };
  }

  test('a tap hides synchronously', async () => {
    const { buttons, changes } = await createFixture('revealed');
    buttons[toggleName]();
    expect(changes).toEqual(['hidden']);
  });

  test('a double tap hides', async () => {
    const { changes, tapAfter } = await createFixture('revealed');
    await tapAfter(0, 200);
    expect(changes).toEqual(['hidden']);
  });

  test('a double tap while hidden does not reveal, even between the taps', async () => {
    const { changes, tapAfter } = await createFixture('hidden');
    await tapAfter(0, DOUBLE_TAP_INTERVAL_MS - 1);
    expect(changes).toEqual([]);
  });

  test('a burst of taps longer than the interval does not reveal', async () => {
    const { changes, tapAfter } = await createFixture('revealed');
    await tapAfter(0, 400, 400, 400);
    expect(changes).toEqual(['hidden']);
  });

  test('a single tap after the interval reveals', async () => {
    const { changes, tapAfter } = await createFixture('revealed');
    await tapAfter(0, DOUBLE_TAP_INTERVAL_MS);
    expect(changes).toEqual(['hidden', 'revealed']);
  });

  test('the reveal is pending for the interval', async () => {
    const { buttons } = await createFixture('hidden');
    buttons[toggleName]();
    expect(buttons.isRevealPending(type)).toBe(true);
    await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
    expect(buttons.isRevealPending(type)).toBe(false);
  });

  test('a tap right after a reveal hides', async () => {
    const { changes, tapAfter } = await createFixture('hidden');
    await tapAfter(0, DOUBLE_TAP_INTERVAL_MS + 100);
    expect(changes).toEqual(['revealed', 'hidden']);
  });

  test('a tap right after an operator hid does not reveal', async () => {
    const { changes, sendState, tapAfter } = await createFixture('revealed');
    await sendState('hidden');
    await tapAfter(200);
    expect(changes).toEqual(['hidden']);
  });

  test('an operator who hides cancels a pending reveal', async () => {
    const { buttons, changes, sendState } = await createFixture('hidden');
    buttons[toggleName]();
    await sendState('hidden');
    await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
    expect(changes).toEqual([]);
  });

  test('a reveal that was pending when the app was suspended is dropped', async () => {
    const { buttons, changes } = await createFixture('hidden');
    buttons[toggleName]();
    vi.setSystemTime(Date.now() + 60_000);
    await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
    expect(changes).toEqual([]);
  });

  test('an explicit value reveals right after a tap', async () => {
    const { buttons, changes, sendState } = await createFixture('revealed');
    buttons[toggleName]();
    await sendState('revealed');
    expect(changes).toEqual(['hidden', 'revealed']);
  });
});

test('the end of a long outage cancels a pending end of Privacy', async () => {
  const { buttons, privacy, session } = (await launchTestApp()).runtime;
  privacy.setEnabled(true);
  await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);

  buttons.togglePrivacy();
  session.events.emit('longOutage');
  await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);

  expect(privacy.getState().isEnabled).toBe(true);
});
