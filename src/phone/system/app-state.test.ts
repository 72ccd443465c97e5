import { expect, test, vi } from 'vitest';
import { createTestAppState } from '../../../test/stand-ins/app-state';
import { createScreenSwitch } from './app-state';

const flushPromises = () => new Promise(setImmediate);

async function createEnabledSwitch() {
  const appState = createTestAppState();
  const disable = vi.fn(async () => {});
  const enable = vi.fn(async () => disable);
  const setEnabled = createScreenSwitch(appState, enable);
  setEnabled(true);
  await flushPromises();
  const setAppState = (state) => {
    appState.setState(state);
    return flushPromises();
  };
  return { enable, disable, setEnabled, setAppState };
}

test('a screen setting is undone when the app is no longer active', async () => {
  const { disable, setAppState } = await createEnabledSwitch();
  await setAppState('inactive');
  expect(disable).toHaveBeenCalledOnce();
});

test('a screen setting is applied again after Android destroyed the activity', async () => {
  const { enable, disable, setAppState } = await createEnabledSwitch();
  disable.mockRejectedValue(new Error('The current activity is no longer available'));
  await setAppState('background');
  await setAppState('active');
  expect(enable).toHaveBeenCalledTimes(2);
});

test('a screen setting that was turned off in the background stays off', async () => {
  const { enable, setEnabled, setAppState } = await createEnabledSwitch();
  await setAppState('background');
  setEnabled(false);
  await setAppState('active');
  expect(enable).toHaveBeenCalledOnce();
});
