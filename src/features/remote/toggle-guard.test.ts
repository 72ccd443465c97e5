import { describe, expect, test, vi } from 'vitest';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';

const COVER = { name: 'Cover', role: 'cover', content: { html: '<p>Back soon</p>' } };

describe.each([
  { request: { cmd: 'privacy' }, hidingValue: true, getValue: (state) => state.isPrivate },
  { request: { cmd: 'mute' }, hidingValue: true, getValue: (state) => state.isMuted },
  { request: { cmd: 'pip' }, hidingValue: false, getValue: (state) => state.isPipActive },
  {
    request: { cmd: 'overlay', overlay: 'cover' },
    hidingValue: true,
    getValue: (state) => state.overlays[0].enabled,
  },
])('$request.cmd', ({ request, hidingValue, getValue }) => {
  async function launchRevealedApp() {
    const { connectClient, runtime } = await launchTestPanel();
    await runtime.browserSources.saveSource(COVER);

    /** Each run of a script has a connection of its own. */
    async function runScript(delayMs, enabled) {
      await vi.advanceTimersByTimeAsync(delayMs);
      return (await connectClient({ pin: TEST_PIN, ...request, enabled })).getLatest('result');
    }
    await runScript(0, !hidingValue);
    await vi.advanceTimersByTimeAsync(60_000);
    return { runScript, isHidden: () => getValue(runtime.commands.controls.getState()) === hidingValue };
  }

  test('a second toggle within 2 s does not reveal', async () => {
    const { runScript, isHidden } = await launchRevealedApp();
    await runScript(0);
    expect(await runScript(1999)).toMatchObject({ ok: false, error: expect.stringContaining('"enabled"') });
    expect(isHidden()).toBe(true);
  });

  test('a series of toggles that lasts longer than 2 s does not reveal', async () => {
    const { runScript, isHidden } = await launchRevealedApp();
    for (const delayMs of [0, 900, 900, 900]) await runScript(delayMs);
    expect(isHidden()).toBe(true);
  });

  test('a toggle right after someone else hid does not reveal', async () => {
    const { runScript, isHidden } = await launchRevealedApp();
    await runScript(0, hidingValue);
    await runScript(500);
    expect(isHidden()).toBe(true);
  });

  test('a toggle after 2 s reveals', async () => {
    const { runScript, isHidden } = await launchRevealedApp();
    await runScript(0);
    await runScript(2000);
    expect(isHidden()).toBe(false);
  });

  test('a toggle right after a reveal hides', async () => {
    const { runScript, isHidden } = await launchRevealedApp();
    for (const delayMs of [0, 2000, 0]) await runScript(delayMs);
    expect(isHidden()).toBe(true);
  });

  test('an explicit value reveals at once', async () => {
    const { runScript, isHidden } = await launchRevealedApp();
    await runScript(0);
    await runScript(0, !hidingValue);
    expect(isHidden()).toBe(false);
  });
});
