import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { parseAddress } from './parse-address';

/** Model-labelled, with made-up hosts and keys. */
const CASES = JSON.parse(readFileSync('test/cases/dashboards.json', 'utf8'));

function parseDashboard(lines) {
  return parseAddress(`URL: srtla://relay.example.com:5000\n${lines}`);
}

describe.each([
  ['as copied', '\n'],
  ['with Windows line ends', '\r\n'],
  ['joined by a text field', ' '],
])('stored cases %s', (_form, lineEnd) => {
  test.each(CASES)('$note', ({ input, expect: expected }) => {
    expect(parseAddress(input.replaceAll('\n', lineEnd))).toMatchObject({ ...expected, keyCandidates: [] });
  });
});

describe('labels', () => {
  test.each([
    ['Stream ID: server:abc', 'server:abc'],
    ['Stream ID:\nurl=abc', 'url=abc'],
    ['Stream ID: #!::r=walk,latency=5,m=publish', '#!::r=walk,latency=5,m=publish'],
    ['Playback Stream ID: watch_xyz\nStream ID: live_abc', 'live_abc'],
    ['Stream ID (playback): watch_xyz\nStream ID (publish): live_abc', 'live_abc'],
    ['**Stream ID:** `live_abc`', 'live_abc'],
    ['Stream ID: live_abc (keep this secret)', 'live_abc'],
    ['Stream ID\tlive_abc\tCopy', 'live_abc'],
    ['Stream ID: live_abc Region: Europe', 'live_abc'],
    ['Always keep your stream key secret', null],
    ['Stream ID:\nPassphrase: madeUpPass12', null],
  ])('%j gives the stream id %j', (lines, streamId) => {
    expect(parseDashboard(lines)).toMatchObject({ streamId, keyCandidates: [] });
  });

  test('an address labelled for playback is not a destination', () => {
    const text = 'Playback URL: srt://relay.example.com:4001\nPublish URL: srtla://relay.example.com:5000';
    expect(parseAddress(text)).toMatchObject({ port: 5000, otherAddresses: [] });
  });
});

describe('an ambiguous key is left for the user to choose', () => {
  test.each([
    ['two values', 'Stream ID: first\nStream ID: second', ['first', 'second']],
    ['words after it', 'Stream ID: abc for the phone', ['abc', 'abc for the phone']],
    ['a second host', 'URL: srt://other.example.com:4000\nStream ID: abc', ['abc']],
  ])('with %s', (_cause, lines, values) => {
    expect(parseDashboard(lines)).toMatchObject({
      streamId: null,
      keyCandidates: values.map((value) => ({ key: 'streamId', value })),
    });
  });
});

describe('an unusable line is left out with a warning', () => {
  test.each([
    ['Latency: automatic', 'latency-left-out'],
    ['Latency: 2000-4000 ms', 'latency-left-out'],
    ['Passphrase: short', 'passphrase-left-out'],
    ['Passphrase: ••••••••••••', 'passphrase-left-out'],
  ])('%s', (line, warning) => {
    expect(parseDashboard(`Stream ID: abc\n${line}`)).toMatchObject({
      streamId: 'abc',
      passphrase: null,
      latencyMs: null,
      warnings: expect.arrayContaining([warning]),
    });
  });
});
