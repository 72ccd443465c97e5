import { expect, onTestFinished, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { formatTimeline } from './timeline-text';

async function goLiveInTokyo() {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  onTestFinished(() => void vi.unstubAllEnvs());
  const app = await launchTestApp();
  vi.setSystemTime('2027-01-09T20:30:00+09:00');
  await app.goLive();
  return app;
}

const getLines = (runtime) => formatTimeline(runtime.timeline.getState()).split('\n');

test('shared text has local clock times and names the time zone', async () => {
  const { runtime, suspend } = await goLiveInTokyo();
  suspend(65_000);
  runtime.broadcast.stopStream();

  expect(getLines(runtime)).toEqual([
    expect.stringContaining('started Sat Jan 09 2027 20:30:00 GMT+0900'),
    '20:30:00  0:00:00  Went live',
    '20:31:05  0:01:05  Stopped',
  ]);
});

test('setting the clock back changes the clock time but not the time since Go Live', async () => {
  const { runtime } = await goLiveInTokyo();
  vi.setSystemTime(Date.now() - 3_600_000);
  await vi.advanceTimersByTimeAsync(5000);
  runtime.broadcast.stopStream();

  expect(getLines(runtime).at(-1)).toBe('19:30:05  0:00:05  Stopped');
});
