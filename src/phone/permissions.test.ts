import { expect, test } from 'vitest';
import { createTestLibraries } from '../../test/stand-ins/phone-libraries';
import { createPermissions } from './permissions';

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])("VisionCamera's status %s reads as %s", async (status, expected) => {
  const libraries = createTestLibraries('ios');
  libraries.visionCamera.cameraPermissionStatus = status;
  expect(await createPermissions(libraries).getStatus('camera')).toBe(expected);
});

test('a request resolves to the status after the prompt', async () => {
  const libraries = createTestLibraries('ios');
  libraries.visionCamera.requestMicrophonePermission = async () => {
    libraries.visionCamera.microphonePermissionStatus = 'authorized';
    return true;
  };
  expect(await createPermissions(libraries).request('microphone')).toBe('granted');
});

test('a first refusal on Android stays undetermined, because the system would prompt again', async () => {
  const libraries = createTestLibraries('android');
  libraries.visionCamera.requestCameraPermission = async () => false;
  expect(await createPermissions(libraries).request('camera')).toBe('undetermined');
});

test.each([
  ['android', 'granted'],
  ['ios', 'undetermined'],
])('on %s, the local network is %s before a request', async (platform, expected) => {
  expect(await createPermissions(createTestLibraries(platform)).getStatus('localNetwork')).toBe(expected);
});

test('the next launch on iOS knows that the local network was requested', async () => {
  const libraries = createTestLibraries('ios');
  await createPermissions(libraries).request('localNetwork');
  expect(await createPermissions(libraries).getStatus('localNetwork')).toBe('granted');
});

test.each([
  [32, 0],
  [33, 1],
])('Android API level %i gets %i notification prompts', async (apiLevel, promptCount) => {
  const libraries = createTestLibraries('android');
  libraries.reactNative.Platform.Version = apiLevel;
  await createPermissions(libraries).requestNotifications();
  expect(libraries.reactNative.PermissionsAndroid.request).toHaveBeenCalledTimes(promptCount);
});
