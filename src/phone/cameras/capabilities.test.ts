import { expect, test } from 'vitest';
import { describeCapabilities } from './capabilities';

function createDevice(id, position, type, overrides = {}) {
  const supportedFPSRanges = [{ min: 15, max: 30 }];
  const supportsPreviewStabilizationMode = () => false;
  return {
    id,
    position,
    type,
    supportedFPSRanges,
    supportsPreviewStabilizationMode,
    minZoom: 1,
    maxZoom: 8,
    ...overrides,
  };
}

function describeDevices(platform, devices, overrides = {}) {
  return describeCapabilities({
    platform,
    devices,
    defaultIds: [],
    concurrentIdSets: [],
    getStabilizationModes: () => [],
    ...overrides,
  });
}

const wide = createDevice('wide', 'back', 'wide-angle');
const iphoneDevices = [
  createDevice('triple', 'back', 'triple'),
  createDevice('tele', 'back', 'telephoto'),
  wide,
  createDevice('lidar', 'back', 'lidar-depth'),
  createDevice('depth', 'front', 'true-depth'),
  createDevice('selfie', 'front', 'wide-angle'),
];

test('iOS offers each physical lens once', () => {
  const { cameras } = describeDevices('ios', iphoneDevices);
  expect(cameras.map(({ id }) => id)).toEqual(['wide', 'tele', 'selfie']);
});

test('Android offers a logical camera with its ultra-wide zoom range', () => {
  const { cameras } = describeDevices('android', [createDevice('0', 'back', 'triple', { minZoom: 0.5 })]);
  expect(cameras).toMatchObject([{ name: 'Main', minZoom: 0.5 }]);
});

test("the system's default camera comes first", () => {
  const { cameras } = describeDevices('android', [createDevice('portrait', 'back', 'dual'), wide], {
    defaultIds: ['wide'],
  });
  expect(cameras[0].id).toBe('wide');
});

test('lenses of one type get distinct names', () => {
  const { cameras } = describeDevices('android', [
    createDevice('2', 'back', 'telephoto'),
    createDevice('3', 'back', 'telephoto'),
  ]);
  expect(cameras.map(({ name }) => name)).toEqual(['Telephoto', 'Telephoto 2']);
});

test.each([
  ['ios', [24, 25, 30]],
  ['android', []],
])('a range of 15 to 30 fps on %s offers %j', (platform, expected) => {
  expect(describeDevices(platform, [wide]).cameras[0].supportedFps).toEqual(expected);
});

test('Android offers its fixed ranges', () => {
  const supportedFPSRanges = [
    { min: 24, max: 24 },
    { min: 30, max: 30 },
    { min: 15, max: 60 },
  ];
  const { cameras } = describeDevices('android', [{ ...wide, supportedFPSRanges }]);
  expect(cameras[0].supportedFps).toEqual([24, 30]);
});

test('stabilization offers off and the detected modes', () => {
  const { cameras } = describeDevices('ios', [wide], { getStabilizationModes: () => ['eis'] });
  expect(cameras[0].supportedModes).toEqual(['off', 'eis']);
});

test('an unknown zoom range allows no zoom', () => {
  const { cameras } = describeDevices('android', [{ ...wide, minZoom: 0, maxZoom: 0 }]);
  expect(cameras[0]).toMatchObject({ minZoom: 1, maxZoom: 1 });
});

test('digital zoom is limited', () => {
  expect(describeDevices('ios', [{ ...wide, maxZoom: 123 }]).cameras[0].maxZoom).toBe(10);
});

test('concurrent sets become unique pairs of offered cameras', () => {
  const concurrentIdSets = [
    ['wide', 'tele', 'selfie'],
    ['wide', 'selfie'],
    ['triple', 'selfie'],
    ['wide', 'tele'],
  ];
  expect(describeDevices('ios', iphoneDevices, { concurrentIdSets }).concurrentPairs).toEqual([
    { frontId: 'selfie', backId: 'wide' },
    { frontId: 'selfie', backId: 'tele' },
  ]);
});

test.each([
  ['android', true, false],
  ['android', false, true],
  ['ios', false, false],
])('on %s with preview stabilization %s, isEisUnreliable is %s', (platform, isListed, expected) => {
  const device = { ...wide, supportsPreviewStabilizationMode: () => isListed };
  expect(describeDevices(platform, [device]).cameras[0].isEisUnreliable).toBe(expected);
});

test('a camera whose characteristics throw loses only its stabilization', () => {
  const getStabilizationModes = ({ id }) => {
    if (id === 'selfie') throw new Error('Could not unwrap CameraCharacteristics');
    return ['ois'];
  };
  const devices = [wide, createDevice('selfie', 'front', 'wide-angle')];
  const { cameras } = describeDevices('android', devices, { getStabilizationModes });
  expect(cameras.map(({ supportedModes }) => supportedModes)).toEqual([['off', 'ois'], ['off']]);
});
