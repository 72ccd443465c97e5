import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';
import { copyProject, MODULE_DIRECTORY, ROOT_DIRECTORY, runProgram } from './support';

const projectDirectory = copyProject(ROOT_DIRECTORY, ['app.json', 'package.json', 'assets']);

const readProjectFile = (file: string) => readFileSync(path.join(projectDirectory, file), 'utf8');

async function readManifest(gradleDirectory: string) {
  const manifestPath = path.join(gradleDirectory, 'src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

beforeAll(async () => {
  await runProgram('expo', ['prebuild', '--no-install'], { cwd: projectDirectory });
});

describe('the Android project', () => {
  let manifest;
  let application;

  beforeAll(async () => {
    manifest = await readManifest(path.join(projectDirectory, 'android/app'));
    application = manifest.application[0];
  });

  test('requests only the permissions that the app uses', async () => {
    const moduleManifest = await readManifest(path.join(MODULE_DIRECTORY, 'android'));
    const permissions = [...manifest['uses-permission'], ...moduleManifest['uses-permission']]
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('declares the foreground service with the types of a stream and a relay', async () => {
    const moduleManifest = await readManifest(path.join(MODULE_DIRECTORY, 'android'));
    expect(moduleManifest.application[0].service[0].$).toEqual({
      'android:name': 'com.margelo.nitro.streamengine.ForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'camera|connectedDevice|microphone',
    });
  });

  test("holds the icon of the service's notification", () => {
    const iconPath = 'android/src/main/res/drawable-xxxhdpi/notification_icon.png';
    expect(existsSync(path.join(MODULE_DIRECTORY, iconPath))).toBe(true);
  });

  test("removes the permission of expo-sensors' pedometer", () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.ACTIVITY_RECOGNITION', 'tools:node': 'remove' },
    });
  });

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test("uses the module's data extraction rules", () => {
    const resourcePath = `${application.$['android:dataExtractionRules'].replace('@', '')}.xml`;
    expect(existsSync(path.join(MODULE_DIRECTORY, 'android/src/main/res', resourcePath))).toBe(true);
  });

  test('allows http browser sources', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('follows the sensor in every orientation, despite the rotation lock', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('fullSensor');
  });

  test.each([
    ['a Bluetooth remote', ['keyboard', 'keyboardHidden', 'navigation', 'touchscreen']],
    ['another SIM', ['mcc', 'mnc']],
    ['another display', ['colorMode', 'density', 'screenLayout', 'screenSize', 'smallestScreenSize']],
    ['a text setting', ['fontScale', 'fontWeightAdjustment', 'layoutDirection', 'locale']],
  ])('does not recreate the activity for %s', (_, expectedChanges) => {
    const configChanges = application.activity[0].$['android:configChanges'].split('|');
    expect(configChanges).toEqual(expect.arrayContaining(expectedChanges));
  });

  test('requires Android 10 and a 64-bit processor', () => {
    expect(readProjectFile('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(['android.minSdkVersion=29', 'reactNativeArchitectures=arm64-v8a,x86_64']),
    );
  });
});

describe('the iOS project', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = plist.parse(readProjectFile('ios/IRLStreaming/Info.plist'));
  });

  test('explains only the permissions that the app uses', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('IRL Streaming'),
      NSLocalNetworkUsageDescription: expect.stringContaining('IRL Streaming'),
      NSMicrophoneUsageDescription: expect.stringContaining('IRL Streaming'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('IRL Streaming'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('IRL Streaming'),
    });
  });

  test('runs audio in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('leaves the window to the scene delegate', () => {
    const appDelegate = readProjectFile('ios/IRLStreaming/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('UIWindow(frame:');
  });

  test('allows ws and http at any host', () => {
    // iOS ignores this key beside any narrower `NSAllows` key.
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('allows every orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test('is always dark', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});
