import { describe, expect, test } from 'vitest';
import { CELLULAR, launchCheckedPhone } from '../../../../test/stand-ins/checked-phone';

const CAMERA_STEPS = ['Back camera (Wide)', 'Back camera (Ultra wide)', 'Front camera', 'Both cameras'];

const repeatForCameras = (text) => CAMERA_STEPS.map((name) => `${name} ${text}`);
const repeatForCodecs = (text) => [`H.264 ${text}`, `H.265 ${text}`];
const setHardware = (changes) => (phone) => Object.assign(phone.hardware, changes);
const setDeviceState = (changes) => (phone) => Object.assign(phone.deviceState, changes);

async function expectProblems({ injectFault, expected }) {
  const phone = await launchCheckedPhone();
  await injectFault(phone);
  expect(await phone.listProblems()).toEqual(expected.map((text) => expect.stringContaining(text)));
}

describe('among the faults that only a phone has, the check names', () => {
  test.each([
    {
      fault: 'a camera that does not open, with its native message',
      injectFault: ({ cameras }) => cameras.open.mockRejectedValueOnce(new Error('CAMERA_IN_USE')),
      expected: ['Back camera (Wide) failed: CAMERA_IN_USE'],
    },
    {
      fault: 'slow cameras',
      injectFault: setHardware({ cameraFps: 10 }),
      expected: repeatForCameras('warning: Only 10 of 30 fps'),
    },
    {
      fault: 'camera timestamps on another clock',
      injectFault: setDeviceState({ cameraDelayMs: -50_000 }),
      expected: repeatForCameras('failed: Its timestamps are off by -50000 ms'),
    },
    {
      fault: 'an encoder without video',
      injectFault: setHardware({ video: { frameCount: 0 } }),
      expected: repeatForCodecs('encoder failed: It gives no picture'),
    },
    {
      fault: 'an encoder without audio',
      injectFault: setHardware({ audio: { frameCount: 0 } }),
      expected: repeatForCodecs('encoder failed: It gives no sound'),
    },
    {
      fault: 'timestamps in the wrong unit',
      injectFault: setHardware({ video: { timestampSpanMs: 60 } }),
      expected: repeatForCodecs('encoder failed: Its timestamps count 60 ms of picture'),
    },
    {
      fault: 'an encoder that ignores the bitrate',
      injectFault: setHardware({ getEncodedKbps: () => 6000 }),
      expected: repeatForCodecs('bitrate failed: It does not follow'),
    },
    {
      fault: 'a microphone that delivers nothing',
      injectFault: setHardware({ peakDbfs: undefined }),
      expected: ['did not start'],
    },
    {
      fault: 'a crashing web view',
      injectFault: setHardware({ webLayerStatus: 'crashed' }),
      expected: ['Overlays failed: A test page was not drawn (crash)'],
    },
    {
      fault: 'a link that refuses sockets',
      injectFault: setHardware({ blockedNetworkIds: [CELLULAR.id] }),
      expected: ['Cellular link failed: Connected, but the app cannot open it'],
    },
    {
      fault: 'a locked keychain',
      injectFault: ({ storage }) => storage.secrets.setLocked(true),
      expected: ['Keychain failed: User interaction is not allowed'],
    },
  ])('$fault', expectProblems);
});
