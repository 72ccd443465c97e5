import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listAndroidEncoderSetups } from './encoder-setups';

const CONSTANT = {
  name: 'constant',
  isHardwareAccelerated: true,
  supportsConstantBitrate: true,
  supportsHighProfile: true,
};
const VARIABLE = { ...CONSTANT, name: 'variable', supportsConstantBitrate: false };
const SOFTWARE = { ...CONSTANT, name: 'software', isHardwareAccelerated: false };

function listSetups({ videoEncoders = [CONSTANT], aacNames = ['c2.android.aac.encoder'], codec = 'h264' }) {
  return listAndroidEncoderSetups(
    { listVideoEncoders: () => videoEncoders, listAacEncoderNames: () => aacNames },
    codec,
  );
}

test.each([
  ['a constant bitrate comes first', [VARIABLE, CONSTANT], ['constant', 'variable']],
  ['software is no fallback for hardware', [SOFTWARE, VARIABLE], ['variable']],
  ['software is used without hardware', [SOFTWARE], ['software']],
])('among video encoders, %s', (_name, videoEncoders, expected) => {
  expect(uniq(listSetups({ videoEncoders }).map((setup) => setup.videoEncoderName))).toEqual(expected);
});

test('an encoder is tried with the High profile and real-time priority, then without', () => {
  expect(listSetups({}).map((setup) => [setup.usesHighProfile, setup.hasRealtimePriority])).toEqual([
    [true, true],
    [undefined, undefined],
  ]);
});

test("H.265 never gets H.264's High profile", () => {
  expect(listSetups({ codec: 'hevc' }).some((setup) => setup.usesHighProfile)).toBe(false);
});

test.each([
  [['c2.sec.aac.encoder', 'c2.android.aac.encoder'], 'c2.android.aac.encoder'],
  [['c2.sec.aac.encoder'], 'c2.sec.aac.encoder'],
])('the AAC encoder among %o is %s', (aacNames, expected) => {
  expect(listSetups({ aacNames })[0].audioEncoderName).toBe(expected);
});
