import { expect, test } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { launchTestPanel } from '../../../test/stand-ins/panel';

const getIntervalMs = (core) => core.getCommands('setAudioLevelInterval').at(-1).intervalMs;

test('levels are frequent until the last meter is removed', async () => {
  const { core, runtime } = await launchTestApp();
  const removeFirstMeter = runtime.microphone.addMeter('phone');
  const removeSecondMeter = runtime.microphone.addMeter('phone');
  removeFirstMeter();
  expect(getIntervalMs(core)).toBe(100);
  removeSecondMeter();
  expect(getIntervalMs(core)).toBe(500);
});

test('a meter on the phone does not count in the background', async () => {
  const { core, runtime, goLive, setVisible } = await launchTestApp();
  await goLive();
  runtime.microphone.addMeter('phone');
  setVisible(false);
  expect(getIntervalMs(core)).toBe(500);
});

test('levels are frequent while an operator is signed in', async () => {
  const { core, connectClient } = await launchTestPanel();
  const operator = await connectClient();
  expect(getIntervalMs(core)).toBe(100);
  operator.disconnect();
  expect(getIntervalMs(core)).toBe(500);
});

test('levels are frequent again for the next operator', async () => {
  const { core, connectClient } = await launchTestPanel();
  (await connectClient()).disconnect();
  await connectClient();
  expect(getIntervalMs(core)).toBe(100);
});

test('levels are frequent during an interruption', async () => {
  const { core, deviceState } = await launchTestApp();
  deviceState.listener.onAudioInterruption(true);
  expect(getIntervalMs(core)).toBe(100);
});
