import { expect, test } from 'vitest';
import { DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { getFrameRateHint } from './frame-rate-hint';

const { cameras } = DUAL_CAMERA_PHONE;

test.each([
  [
    ['wide', 'selfie'],
    'PiP needs a rate that both cameras have. For 60 fps, turn PiP off and use the Wide lens.',
  ],
  [['ultra'], 'For 60 fps, use the Wide lens.'],
  [['wide'], undefined],
])('with the cameras %j open, the hint is %j', (openIds, expected) => {
  const openCameras = cameras.filter(({ id }) => openIds.includes(id));
  expect(getFrameRateHint(cameras, openCameras)).toBe(expected);
});
