import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { listNoticeCodes, listNoticeTexts, startAudioLevels } from '../../../test/stand-ins/notices';

const BUILT_IN = { id: 'built-in', name: 'Built-in', kind: 'builtIn' };
const WIRELESS = { id: 'usb', name: 'Wireless mic', kind: 'usb' };
const WIRED = { id: 'wired', name: 'Pixel 9', kind: 'wired' };
const EARBUDS = { id: 'earbuds', name: 'Earbuds', kind: 'bluetooth' };
const FREE_ACCESS = { isInCall: false, isInCommunication: false, isSilenced: false };

async function launchLiveApp() {
  const app = await launchTestApp();
  await app.goLive();
  return app;
}

// Reported against another product: https://github.com/eerimoq/moblin/issues/65
test('a missing input is reported, and used again when it returns', async () => {
  const { runtime, device, deviceState } = await launchTestApp();
  const getStatus = () => [device.startMicrophone.mock.lastCall[0].microphoneId, listNoticeTexts(runtime)[0]];
  deviceState.listener.onMicrophones([BUILT_IN, WIRELESS]);
  await runtime.settings.update({ microphone: WIRELESS });

  deviceState.listener.onMicrophones([BUILT_IN]);
  expect(getStatus()).toEqual(['built-in', 'Wireless mic is disconnected. Using the default microphone.']);
  deviceState.listener.onMicrophones([BUILT_IN, WIRELESS]);
  expect(getStatus()).toEqual(['usb', undefined]);
});

test('eight seconds of silence give a warning that an audio signal clears', async () => {
  const { runtime, core } = await launchTestApp();
  core.emitEvent({ type: 'audioLevel', timeMs: 0, peakDbfs: -96 });
  await vi.advanceTimersByTimeAsync(8000);
  expect(listNoticeCodes(runtime)).toEqual(['microphoneSilent']);
  core.emitEvent({ type: 'audioLevel', timeMs: 8000, peakDbfs: -50 });
  expect(listNoticeCodes(runtime)).toEqual([]);
});

test('the eight seconds of silence count from the last audible level', async () => {
  const { runtime, core } = await launchTestApp();
  await vi.advanceTimersByTimeAsync(5000);
  core.emitEvent({ type: 'audioLevel', timeMs: 5000, peakDbfs: -20 });
  await vi.advanceTimersByTimeAsync(7999);
  expect(listNoticeCodes(runtime)).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(listNoticeCodes(runtime)).toEqual(['microphoneSilent']);
});

test('a missing input does not hide the silence of the default one', async () => {
  const { runtime } = await launchTestApp();
  await runtime.settings.update({ microphone: WIRELESS });
  await vi.advanceTimersByTimeAsync(8000);
  expect(listNoticeCodes(runtime)).toEqual(['microphoneDisconnected', 'microphoneSilent']);
});

test('silence while muted gives no warning', async () => {
  const { runtime } = await launchTestApp();
  runtime.privacy.setMuted(true);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(listNoticeCodes(runtime)).toEqual(['muted']);
});

test('a microphone that fails to start is retried', async () => {
  const { runtime, core, device } = await launchTestApp();
  startAudioLevels(core);
  device.startMicrophone.mockClear().mockRejectedValueOnce(new Error('busy'));
  await runtime.settings.update({ stereo: true });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(device.startMicrophone).toHaveBeenCalledTimes(2);
});

test('a capture that fails while running is restarted until it starts', async () => {
  const { core, device, deviceState } = await launchTestApp();
  startAudioLevels(core);
  const error = new Error('busy');
  device.startMicrophone.mockClear().mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  deviceState.listener.onMicrophoneError('read failed');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(device.startMicrophone).toHaveBeenCalledTimes(3);
});

test('two errors from one capture cause one restart', async () => {
  const { core, device, deviceState } = await launchTestApp();
  startAudioLevels(core);
  device.startMicrophone.mockClear();
  deviceState.listener.onMicrophoneError('stalled');
  deviceState.listener.onMicrophoneError('interrupted');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(device.startMicrophone).toHaveBeenCalledTimes(1);
});

test('leaving the app while idle cancels a pending restart', async () => {
  const { device, deviceState, setVisible } = await launchTestApp();
  device.startMicrophone.mockClear();
  deviceState.listener.onMicrophoneError('read failed');
  setVisible(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(device.startMicrophone).not.toHaveBeenCalled();
});

test('the level falls to silence when the input stops delivering', async () => {
  const { runtime, core } = await launchTestApp();
  core.emitEvent({ type: 'audioLevel', timeMs: 0, peakDbfs: -20 });
  await vi.advanceTimersByTimeAsync(8000);
  expect(runtime.microphone.peakDbfs.getState()).toBe(-96);
});

test.each([
  { inputs: [EARBUDS, BUILT_IN], expectedId: 'built-in' },
  { inputs: [EARBUDS, BUILT_IN, WIRED], expectedId: 'wired' },
  { inputs: [BUILT_IN, WIRELESS, EARBUDS], expectedId: 'usb' },
])('the default input is $expectedId when that is the best one connected', async ({ inputs, expectedId }) => {
  const { device, deviceState } = await launchTestApp();
  deviceState.listener.onMicrophones(inputs);
  expect(device.startMicrophone.mock.lastCall[0].microphoneId).toBe(expectedId);
});

test.each([
  { launchApp: launchLiveApp, state: 'live', expectedCodes: ['microphoneDisconnected'] },
  { launchApp: launchTestApp, state: 'idle', expectedCodes: [] },
])('losing the default USB input while $state gives $expectedCodes', async ({ launchApp, expectedCodes }) => {
  const { runtime, deviceState } = await launchApp();
  deviceState.listener.onMicrophones([BUILT_IN, WIRELESS]);
  deviceState.listener.onMicrophones([BUILT_IN]);
  expect(listNoticeCodes(runtime)).toEqual(expectedCodes);
});

test('the input is selected again when the system switches to earbuds', async () => {
  const { device, deviceState } = await launchTestApp();
  device.startMicrophone.mockClear();
  deviceState.listener.onMicrophones([BUILT_IN, { ...EARBUDS, isRouted: true }]);
  expect(device.startMicrophone.mock.calls).toMatchObject([[{ microphoneId: 'built-in' }]]);
});

test('the active input is the one that the system records from', async () => {
  const { runtime, deviceState } = await launchTestApp();
  deviceState.listener.onMicrophones([BUILT_IN, { ...EARBUDS, isRouted: true }]);
  expect(runtime.microphone.activeInput.getState().name).toBe('Earbuds');
});

test('a stalled capture is replaced while the app is visible', async () => {
  const { device } = await launchTestApp();
  vi.clearAllMocks();
  await vi.advanceTimersByTimeAsync(2500);
  expect(device.stopMicrophone).toHaveBeenCalledOnce();
  expect(device.startMicrophone).toHaveBeenCalledOnce();
});

test('a stalled capture is resumed but kept in the background', async () => {
  const { device, setVisible } = await launchLiveApp();
  setVisible(false);
  vi.clearAllMocks();
  await vi.advanceTimersByTimeAsync(2500);
  expect(device.stopMicrophone).not.toHaveBeenCalled();
  expect(device.startMicrophone).toHaveBeenCalledOnce();
});

test('the capture is kept through an interruption, and resumed as soon as it ends', async () => {
  const { device, deviceState } = await launchLiveApp();
  vi.clearAllMocks();
  deviceState.listener.onAudioInterruption(true);
  await vi.advanceTimersByTimeAsync(10_000);
  device.startMicrophone.mockClear();
  deviceState.listener.onAudioInterruption(false);
  expect(device.stopMicrophone).not.toHaveBeenCalled();
  expect(device.startMicrophone).toHaveBeenCalledOnce();
});

test.each([
  { levelCount: 2, isInterrupted: true },
  { levelCount: 5, isInterrupted: false },
])(
  'after $levelCount audible levels and no reported end, isInterrupted is $isInterrupted',
  async ({ levelCount, isInterrupted }) => {
    const { runtime, core, deviceState } = await launchLiveApp();
    deviceState.listener.onAudioInterruption(true);
    for (let index = 0; index < levelCount; index++) core.emitEvent({ type: 'audioLevel', peakDbfs: -30 });
    expect(runtime.captureStatus.getState()).toMatchObject({ isInterrupted });
  },
);

test('another app that takes the microphone is reported, and the cameras stay on air', async () => {
  const { runtime, deviceState } = await launchLiveApp();
  deviceState.listener.onMicrophoneAccess({ ...FREE_ACCESS, isSilenced: true });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(listNoticeCodes(runtime)).toEqual(['microphoneTaken']);
  expect(runtime.onAir.getState()).toMatchObject({ video: 'camera', audio: 'silence' });
});

const APP_CALL = { isInCommunication: true, isSilenced: true };
const FAILED_CAPTURE = { isInCommunication: true, isSilenced: undefined };

test.each([
  ['a phone call', true, [{ isInCall: true }]],
  ['a call in an app', true, [APP_CALL]],
  ['a capture that fails during a call in an app', true, [APP_CALL, FAILED_CAPTURE]],
  ['communication mode alone', false, [{ isInCommunication: true }]],
  ['a failed capture in communication mode', false, [FAILED_CAPTURE]],
  ['the end of a call', false, [APP_CALL, FREE_ACCESS]],
])('%s pauses and mutes the stream: %s', async (_, isPaused, reports) => {
  const { runtime, deviceState } = await launchLiveApp();
  for (const report of reports) deviceState.listener.onMicrophoneAccess({ ...FREE_ACCESS, ...report });
  expect(listNoticeCodes(runtime).includes('callInProgress')).toBe(isPaused);
  expect(deviceState.isMuted).toBe(isPaused);
});

test('the core gets the gain and the delay at launch and on each change', async () => {
  const { runtime, core } = await launchTestApp();
  await runtime.settings.update({ audioGainDb: 6, audioDelayMs: -250 });
  expect(core.getCommands('setAudioProcessing')).toMatchObject([
    { gainDb: 0, delayMs: 0 },
    { gainDb: 6, delayMs: -250 },
  ]);
});
