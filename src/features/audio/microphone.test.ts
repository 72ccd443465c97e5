import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { listNoticeCodes, listNoticeTexts } from '../../../test/stand-ins/notices';

const BUILT_IN = { id: 'built-in', name: 'Built-in' };
const WIRELESS = { id: 'usb', name: 'Wireless mic' };

// Reported against another product: https://github.com/eerimoq/moblin/issues/65
test('a missing input is reported, and used again when it returns', async () => {
  const { runtime, device, deviceState } = await launchTestApp();
  const getStatus = () => [device.startMicrophone.mock.lastCall[0].microphoneId, listNoticeTexts(runtime)[0]];
  deviceState.listener.onMicrophones([BUILT_IN, WIRELESS]);
  await runtime.settings.update({ microphone: WIRELESS });

  deviceState.listener.onMicrophones([BUILT_IN]);
  expect(getStatus()).toEqual([undefined, 'Wireless mic is disconnected. Using the default microphone.']);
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
  const { runtime, device } = await launchTestApp();
  device.startMicrophone.mockClear().mockRejectedValueOnce(new Error('busy'));
  await runtime.settings.update({ stereo: true });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(device.startMicrophone).toHaveBeenCalledTimes(2);
});

test('a capture that fails while running is restarted until it starts', async () => {
  const { device, deviceState } = await launchTestApp();
  const error = new Error('busy');
  device.startMicrophone.mockClear().mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  deviceState.listener.onMicrophoneError('read failed');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(device.startMicrophone).toHaveBeenCalledTimes(3);
});

test('two errors from one capture cause one restart', async () => {
  const { device, deviceState } = await launchTestApp();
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
