import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { MODULE_DIRECTORY, PACKAGES_DIRECTORY, runProgram } from './support';

async function listLinkedPackages(platform: string) {
  const args = ['react-native-config', '--platform', platform, '--json'];
  return JSON.parse(await runProgram('expo-modules-autolinking', args)).dependencies;
}

const readGradleFile = (packageDirectory: string) =>
  readFileSync(path.join(packageDirectory, 'android/build.gradle'), 'utf8');

test("Android autolinking finds the module's package class", async () => {
  const packages = await listLinkedPackages('android');
  expect(packages['stream-engine'].platforms.android).toMatchObject({
    packageImportPath: 'import com.margelo.nitro.streamengine.StreamEnginePackage;',
    packageInstance: 'new StreamEnginePackage()',
  });
});

test("iOS autolinking finds the module's pod", async () => {
  const packages = await listLinkedPackages('ios');
  expect(path.basename(packages['stream-engine'].platforms.ios.podspecPath)).toBe('StreamEngine.podspec');
});

test("the module uses VisionCamera's CameraX version", () => {
  const visionCamera = readGradleFile(path.join(PACKAGES_DIRECTORY, 'react-native-vision-camera'));
  const [, expectedVersion] = visionCamera.match(/camerax_version = "(.+)"/);
  expect(readGradleFile(MODULE_DIRECTORY)).toContain(`cameraxVersion = "${expectedVersion}"`);
});
