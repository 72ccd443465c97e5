import { describe, expect, test } from 'vitest';
import { TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { CELLULAR, launchCheckedPhone, WIFI } from '../../../../test/stand-ins/checked-phone';
import { DUAL_CAMERA_PHONE } from '../../../../test/stand-ins/device';

const CAMERA_STEPS = ['Back camera (Wide)', 'Back camera (Ultra wide)', 'Front camera', 'Both cameras'];
const MODEM = { id: 'usb', type: 'ethernet', isDefault: false, interfaceName: 'eth0' };

const repeatForCameras = (text) => CAMERA_STEPS.map((name) => `${name} ${text}`);
const repeatForCodecs = (text) => [`H.264 ${text}`, `H.265 ${text}`];
const setHardware = (changes) => (phone) => Object.assign(phone.hardware, changes);
const setDeviceState = (changes) => (phone) => Object.assign(phone.deviceState, changes);
const setNetworks = (networks) => (phone) => phone.core.emitEvent({ type: 'networks', networks });

async function expectProblems({ launchOptions, injectFault, expected }) {
  const phone = await launchCheckedPhone(launchOptions);
  await injectFault?.(phone);
  expect(await phone.listProblems()).toEqual(expected.map((text) => expect.stringContaining(text)));
}

describe('among the faults of the dev page, the check names', () => {
  test.each([
    {
      fault: 'a link that is off',
      injectFault: setNetworks([WIFI]),
      expected: ['Cellular link warning: Not connected'],
    },
    {
      fault: 'an unplugged modem',
      injectFault: (phone) => {
        setNetworks([WIFI, CELLULAR, MODEM])(phone);
        setNetworks([WIFI, CELLULAR])(phone);
      },
      expected: ['link warning: Not connected'],
    },
    {
      fault: 'a spare phone that has left',
      injectFault: ({ runtime }) => {
        runtime.links.setRelays([{ id: 'relay:1', name: 'Pixel', host: '127.0.0.1', port: 5000 }]);
        runtime.links.setRelays([]);
      },
      expected: ['Pixel link warning: Not connected'],
    },
    { fault: 'airplane mode', injectFault: setNetworks([]), expected: ['airplane mode', 'airplane mode'] },
    {
      fault: 'a stalled camera',
      injectFault: setDeviceState({ stalledFacings: ['front'] }),
      expected: ['Front camera failed: Opened, but no picture', 'Both cameras failed'],
    },
    {
      fault: 'delayed cameras',
      injectFault: setDeviceState({ cameraDelayMs: 1600 }),
      expected: repeatForCameras('warning: The picture arrives 1.6 s late'),
    },
    {
      fault: 'no concurrent cameras',
      launchOptions: { capabilities: { ...DUAL_CAMERA_PHONE, concurrentPairs: [] } },
      expected: ['Both cameras warning: This phone runs one camera at a time'],
    },
    {
      fault: 'no stabilization',
      launchOptions: {
        capabilities: {
          ...DUAL_CAMERA_PHONE,
          cameras: DUAL_CAMERA_PHONE.cameras.map((camera) => ({ ...camera, supportedModes: ['off'] })),
        },
      },
      expected: ['Cameras warning: None has stabilization'],
    },
    {
      fault: 'an offered H.265 encoder that does not start',
      injectFault: ({ device }) =>
        device.startEncoders
          .mockImplementationOnce(device.startEncoders.getMockImplementation())
          .mockRejectedValueOnce(new Error('This browser cannot encode hevc')),
      expected: ['H.265 encoder failed: This browser cannot encode hevc'],
    },
    {
      fault: 'a disconnected headset',
      injectFault: ({ runtime }) =>
        runtime.settings.update({ microphone: { id: 'headset', name: 'Headset' } }),
      expected: ['Microphone warning: Headset is not connected'],
    },
    {
      fault: 'a silent microphone',
      injectFault: setHardware({ peakDbfs: -96 }),
      expected: ['gives only silence'],
    },
    {
      fault: 'a microphone that another app has taken',
      injectFault: ({ deviceState }) => deviceState.listener.onMicrophoneAccess({ isSilenced: true }),
      expected: ['Microphone failed: Another app is using it'],
    },
    {
      fault: 'a call',
      injectFault: ({ deviceState }) => deviceState.listener.onMicrophoneAccess({ isInCall: true }),
      expected: ['Cameras and microphone failed: A call'],
    },
    {
      fault: 'a denied camera',
      launchOptions: { permissions: { camera: 'denied' } },
      expected: ['Permissions failed: Not allowed: camera.'],
    },
    {
      fault: 'a denied microphone',
      launchOptions: { permissions: { microphone: 'denied' } },
      expected: ['Permissions failed: Not allowed: microphone.'],
    },
    {
      fault: 'a denied local network',
      launchOptions: { permissions: { localNetwork: 'denied' } },
      expected: ['Permissions warning: Not allowed: local network.'],
    },
    {
      fault: 'a nearly full disk',
      launchOptions: { freeBytes: 100e6 },
      expected: ['Storage warning: Too full'],
    },
    {
      fault: 'heat',
      injectFault: ({ deviceState }) => deviceState.listener.onHeat({ thermalLevel: 'critical' }),
      expected: ['Temperature failed: Hot'],
    },
    {
      fault: 'an unreadable temperature',
      injectFault: ({ deviceState }) => deviceState.listener.onHeat({}),
      expected: ['Temperature warning: The phone does not report it'],
    },
    {
      fault: 'a low battery',
      injectFault: (phone) => phone.setBattery({ levelPct: 9, isCharging: false }),
      expected: ['Battery warning: Only 9 %'],
    },
  ])('$fault', expectProblems);

  test('a silently cut link, if it may contact the destination', async () => {
    const { core, listProblems, runtime } = await launchCheckedPhone();
    await runtime.destinations.saveDestination(TEST_DESTINATION);
    setTimeout(() => {
      core.emitEvent({
        type: 'connectionTestStep',
        linkId: 'cellular',
        result: 'failed',
        cause: 'noResponse',
      });
      core.emitEvent({ type: 'connectionTestFinished' });
    }, 5000);

    expect(await listProblems({ contactsDestination: true })).toEqual([
      expect.stringContaining('Destination failed: Over Cellular'),
    ]);
  });
});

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
