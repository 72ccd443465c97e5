import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DEFAULT_ENVIRONMENT } from '../../../../dev/environment/environment';
import { launchEnvironmentPhone } from '../../../../test/stand-ins/environment-phone';
import { summarizeCheck } from './summary';

const CONTROLS_DIRECTORY = path.resolve(__dirname, '../../../../dev/page/controls');
const LINK_LABELS = {
  wifi: 'Wi.Fi',
  cellular: 'Cellular',
  firstModem: 'Ethernet',
  secondModem: 'Ethernet \\(2\\)',
  firstRelay: 'Spare 1',
  secondRelay: 'Spare 2',
  thirdRelay: 'Old phone in the backpack',
};
const WORKING_ENVIRONMENT = {
  ...DEFAULT_ENVIRONMENT,
  ...Object.fromEntries(Object.keys(LINK_LABELS).map((name) => [name, 'up'])),
};

const PERMISSION_LABELS = { camera: 'camera', microphone: 'microphone', localNetwork: 'local network' };

/** Each is a control, its faulty value, and a pattern for every problem that the check must then report. */
const FAULTS = [
  ...Object.entries(LINK_LABELS).map(([name, label]) => [
    name,
    'off',
    `${label} link warning: Not connected`,
  ]),
  ...Object.entries(PERMISSION_LABELS).flatMap(([name, label]) =>
    ['denied', 'undetermined'].map((status) => [
      'permissions',
      { ...DEFAULT_ENVIRONMENT.permissions, [name]: status },
      `Permissions ${name === 'localNetwork' ? 'warning' : 'failed'}: Not allowed: ${label}.$`,
    ]),
  ),
  ['isAirplaneMode', true, '.* link failed: .* airplane mode'],
  ['stalledCameras', ['front'], '(Front camera|Both cameras) failed: Opened, but no picture'],
  ['stalledCameras', ['back'], '(Back camera .*|Both cameras) failed: Opened, but no picture'],
  ['areCamerasDelayed', true, '.* camera.* warning: The picture arrives 1.6 s late'],
  ['isHeadsetConnected', false, 'Microphone warning: Headset microphone is not connected'],
  ['isMicrophoneSilent', true, 'Microphone failed: .* gives only silence'],
  ['isMicrophoneTaken', true, 'Microphone failed: Another app is using it'],
  ['supportsConcurrentCameras', false, 'Both cameras warning: This phone runs one camera at a time'],
  ['supportsStabilization', false, 'Cameras warning: None has stabilization'],
  ['supportsHevc', true, 'H.265 encoder failed: This browser cannot encode hevc'],
  ['isCallActive', true, 'Cameras and microphone failed: A call'],
  ['isScreenLocked', true, 'The check stopped because the screen was locked'],
  ['isBackgroundRefused', true, 'Background running failed: The phone refuses it'],
  ['isDiskNearlyFull', true, 'Storage warning: Too full'],
  ['heat', { batteryTemperatureC: 50 }, 'Temperature failed: Hot'],
  ['heat', { thermalLevel: 'critical' }, 'Temperature failed: Hot'],
  ['heat', {}, 'Temperature warning: The phone does not report it'],
  ['battery', { levelPct: 9, isCharging: false }, 'Battery warning: Only 9 %'],
];
/** The system reports nothing about these, so only packets can show them. */
const PATH_FAULTS = Object.entries(LINK_LABELS).flatMap(([name, label]) => [
  [name, 'cut', `Destination failed: Over ${label}:`],
  [`${name}RateKbps`, 800, `${label} speed warning: About 0.8 Mbps`],
]);
const FAULTLESS_CONTROLS = [
  'boundNetworkId',
  'cameraSource',
  'fontScale',
  'isChatReplayEnabled',
  'isHotspotEnabled',
  'isStreamerNearby',
  'orientation',
  'phoneSize',
  'qrCodeText',
  'usesRealChatServices',
];

const launchPhone = (changes = {}) =>
  launchEnvironmentPhone({ ...WORKING_ENVIRONMENT, ...changes }, WORKING_ENVIRONMENT);

async function expectProblems({ listProblems, runtime }, pattern, options?) {
  const problems = await listProblems(options);
  const state = runtime.phoneCheck.getState();
  if (state.status !== 'finished') problems.push(summarizeCheck(state, false).text);
  expect(problems).not.toEqual([]);
  for (const problem of problems) expect(problem).toMatch(new RegExp(`^${pattern}`));
}

test("the lists hold every field of the dev page's environment", () => {
  const faultyControls = uniq([...FAULTS, ...PATH_FAULTS].map(([control]) => control));
  expect([...faultyControls, ...FAULTLESS_CONTROLS].sort()).toEqual(Object.keys(DEFAULT_ENVIRONMENT).sort());
});

test('the only other controls post a chat message and crash the web layers', () => {
  const sources = readdirSync(CONTROLS_DIRECTORY).map((name) =>
    readFileSync(path.join(CONTROLS_DIRECTORY, name), 'utf8'),
  );
  const routes = [...sources.join('').matchAll(/requestBackend\(\s*'\w+',\s*'(.+?)'/g)].map(
    ([, route]) => route,
  );
  expect(routes).toEqual(['chat/messages', 'web-layers/crash']);
});

test('the check finds no problem in a working environment', async () => {
  const { listProblems } = await launchPhone();
  expect(await listProblems({ contactsDestination: true })).toEqual([]);
});

test.each(FAULTS)('the check names %s = %j without sending', async (control, value, pattern) => {
  await expectProblems(await launchPhone({ [control]: value }), pattern);
});

test.each(PATH_FAULTS)(
  'the check names %s = %j by contacting the destination',
  async (control, value, pattern) => {
    await expectProblems(await launchPhone({ [control]: value }), pattern, { contactsDestination: true });
  },
);

test('the check names web layers that crash during it', async () => {
  const phone = await launchPhone();
  phone.hardware.webLayerStatus = 'crashed';
  await expectProblems(phone, 'Overlays failed: .*crash');
});
