// Text-level checks of the Kotlin and Swift. They catch drift from the generated specs; they are not compilation.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { difference, lowerFirst } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import nitroConfig from '../../modules/stream-engine/nitro.json';
import { findFiles, MODULE_DIRECTORY, PACKAGES_DIRECTORY } from './support';

const VISION_CAMERA_DIRECTORY = path.join(PACKAGES_DIRECTORY, 'react-native-vision-camera');

/** Indexes, and factors between units. */
const COMMON_NUMBERS = [0, 1, 1e3, 1e6, 1e9];
/** Any other number belongs in TypeScript or the core. */
const DICTATED_NUMBERS = {
  'AacEncoder.kt': [1024, 2], // The samples of an AAC frame, and the channels of stereo.
  'AudioEncoder.swift': [1024],
  'AudioSession.swift': [2],
  'MicrophoneCapture.kt': [2],
  'MicrophoneCapture.swift': [2],
  'MicrophoneController.swift': [2],
  'GlContext.kt': [2, 8], // OpenGL ES 2, and the bits of a color channel.
  'HybridIosSocket.swift': [2, 256], // A size as a big-endian uint16.
  'OffscreenPage.kt': [100], // The text zoom, in percent, that changes nothing.
  'ScenePainter.swift': [8, 90, 180, 270], // The bits of a color channel, and right angles.
  'StreamCameraOutput.swift': [90],
  'TemperatureMonitor.kt': [10], // Tenths of a degree.
  'TextureSource.kt': [16], // A 4x4 matrix.
  'TransparentWebView.swift': [26], // The iOS version that has edge effects.
  'VideoEncoder.swift': [8], // Bits per byte.
};

const readText = (file: string) => readFileSync(file, 'utf8');

function listNumbers(source: string) {
  const code = source.replace(/".*?"|\/\/.*|\/\*[\s\S]*?\*\//g, '');
  return (code.match(/\b\d\w*(\.\d+)?/g) ?? []).map((literal) => Number(literal.replace(/_|L$/g, '')));
}

/** Lists the first group of each match, without whitespace, trailing commas or package names. */
function listSignatures(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(([, signature]) =>
    signature.replace(/\s|,(?=\s*\))|\b[a-z]+\./g, ''),
  );
}

describe.each([
  {
    platform: 'android',
    extension: 'kt',
    declaration: /abstract (fun \w+\([^)]*\)|va[lr] \w+)/g,
    definition: /override (fun \w+\([^)]*\)|va[lr] \w+)/g,
  },
  {
    platform: 'ios',
    extension: 'swift',
    declaration: /^ {2}(func \w+\([^)]*\)(?=.*throws)|var \w+(?=.*\{ get))/gm,
    definition: /(func \w+\([^)]*\)|var \w+)/g,
  },
])('on $platform', ({ platform, extension, declaration, definition }) => {
  const files = findFiles(path.join(MODULE_DIRECTORY, platform), new RegExp(`\\.${extension}$`));
  const sources = files.map(readText);
  const ownSpecs = Object.entries(nitroConfig.autolinking)
    .filter(([, platforms]) => platform in platforms)
    .map(([name]) => [name, MODULE_DIRECTORY]);
  const specs = [
    ...ownSpecs,
    ['CameraOutput', VISION_CAMERA_DIRECTORY],
    ['FrameRenderer', VISION_CAMERA_DIRECTORY],
  ];

  test('no source defines a timeout', () => {
    const timeoutConstant = /(?:val|let) \w*(?:timeout|linger|duration|delay)\w* = \d.*/gi;
    expect(sources.flatMap((source) => source.match(timeoutConstant) ?? [])).toEqual([]);
  });

  test('every number is a unit factor, or dictated by an API or a format', () => {
    const unexplainedNumbers = files.flatMap((file) => {
      const fileName = path.basename(file);
      const allowedNumbers = [...COMMON_NUMBERS, ...(DICTATED_NUMBERS[fileName] ?? [])];
      return difference(listNumbers(readText(file)), allowedNumbers).map(
        (number) => `${fileName}: ${number}`,
      );
    });
    expect(unexplainedNumbers).toEqual([]);
  });

  test.each(specs)('every member of %s is implemented', (name, packageDirectory) => {
    const specName = `Hybrid${name}Spec`;
    const [specFile] = findFiles(
      path.join(packageDirectory, 'nitrogen'),
      new RegExp(`/${specName}\\.${extension}$`),
    );
    const implementation = sources.find((source) =>
      new RegExp(`class \\w+[^{]*:\\s+${specName}\\b`).test(source),
    );
    // In Swift, `let` satisfies a read-only property, and the generator wraps `any` types in parentheses.
    const normalize = (source: string) => source.replace(/\blet /g, 'var ').replace(/\((any \w+)\)/g, '$1');

    const expectedMembers = listSignatures(normalize(readText(specFile)), declaration);
    expect(expectedMembers).not.toEqual([]);
    expect(listSignatures(normalize(implementation), definition)).toEqual(
      expect.arrayContaining(expectedMembers),
    );
  });
});

test.each([
  ['NativeCore', 'native_core_jni.cpp'],
  ['Painter', 'painter_jni.cpp'],
])('the external functions of %s match their definitions in %s', (objectName, jniFileName) => {
  const readSource = (fileName: string) =>
    readText(findFiles(path.join(MODULE_DIRECTORY, 'android/src'), new RegExp(`/${fileName}$`))[0]);
  const getJniType = (type: string) => (type === 'ByteBuffer' ? 'jobject' : `j${lowerFirst(type)}`);
  const declarations = listSignatures(readSource(`${objectName}.kt`), /external fun (\w+\([^)]*\))/g).map(
    (signature) =>
      signature
        .replace(/(\w+):(\w+)/g, (_, name, type) => getJniType(type) + name)
        .replace('(', '(JNIEnv*env,jobject,'),
  );
  const definitions = listSignatures(
    readSource(jniFileName),
    new RegExp(`Java_com_margelo_nitro_streamengine_${objectName}_(\\w+\\([^)]*\\))`, 'g'),
  );
  expect(declarations).not.toEqual([]);
  expect(definitions.sort()).toEqual(declarations.sort());
});

test('the Swift sources parse', () => {
  registerDynamicLanguage({ swift: swiftLanguage });
  // The parser represents a missing bracket as an empty leaf, not as an ERROR node.
  const findSyntaxErrors = (node: SgNode): SgNode[] =>
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
      ? [node]
      : node.children().flatMap(findSyntaxErrors);

  const errorLocations = findFiles(path.join(MODULE_DIRECTORY, 'ios'), /\.swift$/).flatMap((file) =>
    findSyntaxErrors(parse('swift', readText(file)).root()).map(
      (node) => `${file}:${node.range().start.line + 1}`,
    ),
  );
  expect(errorLocations).toEqual([]);
});

test('the foreground service never asks for a restart', () => {
  const [file] = findFiles(path.join(MODULE_DIRECTORY, 'android'), /ForegroundService\.kt$/);
  const startResults = readText(file).match(/START_\w+|super\.onStartCommand/g);
  expect(new Set(startResults)).toEqual(new Set(['START_NOT_STICKY']));
});

test('VisionCamera sets the frame duration before the output copies it to the override', () => {
  const session = readText(
    path.join(VISION_CAMERA_DIRECTORY, 'ios/Hybrid Objects/HybridCameraSession.swift'),
  );
  const output = readText(path.join(MODULE_DIRECTORY, 'ios/Video/StreamCameraOutput.swift'));
  expect(session).toMatch(/self\.configureConnection\([^}]*self\.configureOutputs\(/);
  expect(output).toContain('videoMinFrameDurationOverride = input.device.activeVideoMinFrameDuration');
});

test("the Android web view honors the frame script's viewport tag", () => {
  const [file] = findFiles(path.join(MODULE_DIRECTORY, 'android'), /OffscreenPage\.kt$/);
  expect(readText(file)).toContain('settings.useWideViewPort = true');
});
