import { expect, test } from 'vitest';
import { getDisplayNames, listRecordings } from './recording-list';

const MP4_FILE = { fileName: 'stream-2026-05-01T10-00-40-000Z.mp4', sizeBytes: 1e6 };
const TS_FILE = {
  fileName: 'stream-2026-05-01T10-00-05-000Z.ts',
  sizeBytes: 1e6,
  modifiedAtMs: Date.parse('2026-05-01T10:00:35Z'),
};

function listFiles(files, readFirstBytes?) {
  return listRecordings({ listFiles: async () => files, readFirstBytes });
}

test('an MP4 file has the duration of its header', async () => {
  const header = Buffer.from('000000146d6568640100000000000000000004d2', 'hex');
  expect(await listFiles([MP4_FILE], async () => header)).toEqual([{ ...MP4_FILE, durationMs: 1234 }]);
});

test('an MPEG-TS file is listed, and lasts until its last write', async () => {
  expect(await listFiles([TS_FILE])).toEqual([{ ...TS_FILE, durationMs: 30_000 }]);
});

test('an unreadable file is listed without a duration', async () => {
  expect(await listFiles([MP4_FILE], () => Promise.reject(new Error('EIO')))).toEqual([MP4_FILE]);
});

test('an empty file is not listed', async () => {
  expect(await listFiles([{ ...MP4_FILE, sizeBytes: 0 }])).toEqual([]);
});

test('the later of two recordings of one minute gets a number', () => {
  const names = getDisplayNames([MP4_FILE.fileName, TS_FILE.fileName]);
  expect(names.get(MP4_FILE.fileName)).toBe(`${names.get(TS_FILE.fileName)} (2)`);
});
