import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { parseDocument } from '../lib/storage/parse-document';
import { SETTINGS_DOCUMENT } from './settings';

const { defaults } = SETTINGS_DOCUMENT;

test.each([
  [{ videoBitrateMinKbps: 499 }, 'Enter a number from 500 to 20000 kbps'],
  [{ videoBitrateMaxKbps: 20_001 }, 'Enter a number from 500 to 20000 kbps'],
  [{ videoBitrateMaxKbps: Number.NaN }, 'Enter a number from 500 to 20000 kbps'],
  [{ videoBitrateMinKbps: 6000 }, 'The minimum bitrate must be below the maximum'],
  [{ audioBitrateKbps: 321 }, 'Enter a number from 64 to 320 kbps'],
  [{ audioBitrateKbps: 128.5 }, 'Enter a whole number'],
  [{ tempWarnC: 45 }, 'The warning temperature must be below the critical one'],
  [{ tempWarnC: 42.5 }, undefined],
])('%j gives the error %j', async (changes, expected) => {
  const { runtime } = await launchTestApp();
  expect(runtime.settings.findError(changes)).toBe(expected);
});

test('an invalid stored field falls back and leaves the others', () => {
  const valid = { videoBitrateMinKbps: 8000, videoBitrateMaxKbps: 12_000, stereo: true };
  const json = JSON.stringify({ ...valid, fps: 500, resolution: '4k' });
  expect(parseDocument(SETTINGS_DOCUMENT, json).value).toEqual({ ...defaults, ...valid });
});

test.each(['', '{"fps":', 'null', '[1]'])('stored JSON %j gives the defaults', (json) => {
  expect(parseDocument(SETTINGS_DOCUMENT, json).value).toEqual(defaults);
});

test('a failed write is shown, and the next write stores the value', async () => {
  const { runtime, storage, showToast } = await launchTestApp();
  vi.spyOn(storage.sql, 'executeQuery').mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await runtime.settings.update({ stereo: true })).toBe(false);
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Could not save'));
  await runtime.settings.update({ fps: 24 });
  expect((await launchTestApp({ storage })).runtime.settings.getState()).toMatchObject({
    stereo: true,
    fps: 24,
  });
});
