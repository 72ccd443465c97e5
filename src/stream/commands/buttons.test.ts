import { describe, expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/double-tap';

describe.each([
  { button: 'Privacy', toggleName: 'togglePrivacy', setterName: 'setEnabled', field: 'isEnabled' },
  { button: 'Mute', toggleName: 'toggleMute', setterName: 'setMuted', field: 'isMuted' },
])('$button', ({ toggleName, setterName, field }) => {
  /** Taps after each delay, and returns the switch's state after each tap. */
  async function tapButton({ runtime: { buttons, privacy } }, delaysMs) {
    const states = [];
    for (const delayMs of delaysMs) {
      await vi.advanceTimersByTimeAsync(delayMs);
      buttons[toggleName]();
      states.push(privacy.getState()[field]);
    }
    return states;
  }

  test('a double tap hides', async () => {
    expect(await tapButton(await launchTestApp(), [0, 200])).toEqual([true, true]);
  });

  test('a burst of taps longer than the interval does not reveal', async () => {
    expect(await tapButton(await launchTestApp(), [0, 400, 400, 400])).not.toContain(false);
  });

  test('a tap after the interval reveals', async () => {
    expect(await tapButton(await launchTestApp(), [0, DOUBLE_TAP_INTERVAL_MS])).toEqual([true, false]);
  });

  test('a tap right after a reveal hides', async () => {
    expect(await tapButton(await launchTestApp(), [0, 5000, 100])).toEqual([true, false, true]);
  });

  test('a tap right after an operator hid does not reveal', async () => {
    const app = await launchTestApp();
    app.runtime.privacy[setterName](true);
    expect(await tapButton(app, [200])).toEqual([true]);
  });

  test('an explicit value reveals right after a tap', async () => {
    const { buttons, privacy } = (await launchTestApp()).runtime;
    buttons[toggleName]();
    privacy[setterName](false);
    expect(privacy.getState()[field]).toBe(false);
  });
});
