import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/double-tap';

async function createFixture({ enabled, isCover = true }) {
  const { browserSources, buttons, commands } = (await launchTestApp()).runtime;
  await browserSources.saveSource({ name: 'Break', enabled, content: { html: '<p></p>' } });
  const getSource = () => browserSources.getState()[0];
  return {
    getSource,
    tapSwitch: () => buttons.toggleOverlay({ ...getSource(), isCover }),
    enableFromChat: () =>
      commands.runCommand({ type: 'setOverlay', idOrName: 'break', enabled: true, source: { type: 'chat' } }),
  };
}

test('a tap turns off an overlay that is no cover at once', async () => {
  const { getSource, tapSwitch } = await createFixture({ enabled: true, isCover: false });
  tapSwitch();
  expect(getSource().enabled).toBe(false);
});

test('a single tap turns a cover off after the interval', async () => {
  const { getSource, tapSwitch } = await createFixture({ enabled: true });
  tapSwitch();
  expect(getSource().enabled).toBe(true);
  await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
  expect(getSource().enabled).toBe(false);
});

test('a tap right after a moderator turned a cover on leaves it on', async () => {
  const { enableFromChat, getSource, tapSwitch } = await createFixture({ enabled: false });
  await enableFromChat();
  tapSwitch();
  await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
  expect(getSource().enabled).toBe(true);
});

test('a moderator who turns a cover on cancels its pending removal', async () => {
  const { enableFromChat, getSource, tapSwitch } = await createFixture({ enabled: true });
  tapSwitch();
  await enableFromChat();
  await vi.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
  expect(getSource().enabled).toBe(true);
});
