import { expect, test } from 'vitest';
import { parseFlags } from './flags';

const parseLine = (line) => parseFlags(line.split(' '));

test('an srtla URL bonds the given links', () => {
  const { config, networks } = parseLine(
    '--url srtla://127.0.0.1:5000 --link wifi=127.0.0.2 --link wifi=127.0.0.3',
  );
  expect(config.server).toEqual({ host: '127.0.0.1', port: 5000, bonding: true, latencyMs: 2000 });
  expect(networks).toEqual([
    { id: 'wifi-0', type: 'wifi', localAddress: '127.0.0.2', isDefault: true },
    { id: 'wifi-1', type: 'wifi', localAddress: '127.0.0.3', isDefault: false },
  ]);
});

test('an srt URL uses the default route', () => {
  const { config, networks } = parseLine('--url srt://[::1]:5000');
  expect(config.server).toMatchObject({ host: '::1', bonding: false });
  expect(networks).toEqual([{ id: 'ethernet-0', type: 'ethernet', isDefault: true }]);
});

test.each([
  [
    'rtmp://localhost/live/walk',
    { protocol: 'rtmp', host: 'localhost', port: 1935, app: 'live', streamKey: 'walk' },
  ],
  [
    'rtmps://[::1]/live/east/walk?token=a/b',
    { protocol: 'rtmps', host: '::1', port: 443, app: 'live/east', streamKey: 'walk?token=a/b' },
  ],
])('%s ends in the stream key', (url, expected) => {
  expect(parseLine(`--url ${url}`).config.server).toEqual(expected);
});

test('--fast-recovery turns fast recovery on', () => {
  expect(parseLine('--url srt://localhost:5000 --fast-recovery').config.bitrate.hasFastRecovery).toBe(true);
});

test('--backup sets the mode of one link type', () => {
  expect(parseLine('--url srtla://localhost:5000 --backup cellular').linkModes).toEqual({
    wifi: 'on',
    cellular: 'backup',
    ethernet: 'on',
  });
});

test.each([
  ['--fixed', '--url must be srt[la]://HOST:PORT'],
  ['--url rtmp://localhost:1935', '--url must be srt[la]://HOST:PORT'],
  ['--url srt://localhost', '--url must be srt[la]://HOST:PORT'],
  ['--url srt://localhost:1?streamid=walk', '--url must be srt[la]://HOST:PORT'],
  ['--url srt://localhost:1 --link radio=127.0.0.2', '--link needs the type'],
  ['--url srt://localhost:1 --link wifi', '--link needs an IPv4 address'],
  ['--url srt://localhost:1 --latency 2s', '--latency must be an integer from 20 to 8000'],
  ['--url srt://localhost:1 --min-kbps 7000', '--min-kbps must not exceed --max-kbps'],
  ['--url srt://localhost:1 --passphrase short', '--passphrase must have 10 to 79 characters'],
  ['--url srt://localhost:1 --speed 3', "Unknown option '--speed'"],
])('rejects %s', (line, message) => {
  expect(() => parseLine(line)).toThrow(message);
});
