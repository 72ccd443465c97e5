import { expect, test } from 'vitest';
import { createTestFileSystem } from '../../test/stand-ins/expo-file-system';
import { createMarkerFiles } from './marker-files';

function createFixture() {
  const fileSystem = createTestFileSystem();
  return { fileSystem, markers: createMarkerFiles({ fileSystem }) };
}

test('the first launch has no markers', () => {
  expect(createFixture().markers.listNames()).toEqual([]);
});

test('the next launch lists a marker that was created before any listing', () => {
  const { fileSystem, markers } = createFixture();
  markers.createFile('mute-off');
  expect(createMarkerFiles({ fileSystem }).listNames()).toEqual(['mute-off']);
});

test('a deletion removes only its marker', () => {
  const { markers } = createFixture();
  markers.createFile('mute-off');
  markers.createFile('privacy-off');
  markers.deleteFile('mute-off');
  expect(markers.listNames()).toEqual(['privacy-off']);
});

test('a creation throws on a full disk, although the library does not on iOS', () => {
  const { fileSystem, markers } = createFixture();
  fileSystem.state.isDiskFull = true;
  expect(() => markers.createFile('mute-off')).toThrow('"mute-off"');
});
