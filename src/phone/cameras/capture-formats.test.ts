import { expect, test } from 'vitest';
import { listCaptureFormats, listConstraints } from './capture-formats';

test('size steps down before frame rate', () => {
  const formats = listCaptureFormats({ widthPx: 1920, heightPx: 1080, fps: 60 }, 'android');
  expect(formats.map(({ heightPx, fps }) => `${heightPx}p${fps}`)).toEqual(['1080p60', '720p60', '720p30']);
});

test('a small format has no fallback on Android', () => {
  expect(listCaptureFormats({ widthPx: 854, heightPx: 480, fps: 24 }, 'android')).toHaveLength(1);
});

test('a small format falls back to binning on iOS', () => {
  const request = { widthPx: 854, heightPx: 480, fps: 24 };
  expect(listCaptureFormats(request, 'ios')[1]).toEqual({ ...request, isBinned: true });
});

test('iOS ranks frame rate above size and size above binning', () => {
  const output = {};
  expect(listConstraints({ fps: 30, isBinned: true }, output, 'ios')).toEqual([
    { fps: 30 },
    { resolutionBias: output },
    { binned: true },
  ]);
});

test('Android gets no constraints', () => {
  expect(listConstraints({ fps: 30 }, {}, 'android')).toEqual([]);
});
