import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { chunk } from 'es-toolkit';
import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { getLongestGapMs } from './support/received-stream';

test.use({ initialSettings: { resolution: '480p', recordingEnabled: true } });

function readAudioTimesMs(filePath) {
  const flags = '-v error -select_streams a -show_entries frame=pts_time -of json'.split(' ');
  const { frames } = JSON.parse(execFileSync('ffprobe', [...flags, filePath], { encoding: 'utf8' }));
  return frames.map((frame) => frame.pts_time * 1000);
}

/** Returns ffmpeg's errors, and the camera that the top center of each video frame shows. */
function decodeVideo(filePath) {
  const flags =
    '-vf crop=2:2:iw/2:ih/20,scale=1:1 -vsync passthrough -enc_time_base 1/90000 -pix_fmt rgb24 -f rawvideo -'.split(
      ' ',
    );
  const { stdout, stderr } = spawnSync('ffmpeg', ['-v', 'error', '-i', filePath, ...flags]);
  const cameras = chunk([...stdout], 3).map(([red, green, blue]) => identifyCamera({ red, green, blue }));
  return { errors: stderr.toString(), cameras };
}

test('recording: with no stream it plays in ffmpeg, with the card while Privacy is on', async ({
  app,
  phone,
  backend,
}) => {
  const getElapsedMs = () => phone.evaluate(({ recorder }) => recorder.getElapsedMs());
  await tapButtons(app, 'Tools', 'Start recording', 'Close');
  await expect(app.getByLabel(/Recorded time: 0:00:(0[4-9]|[1-5])/)).toBeVisible();
  await expect(app.getByLabel('State: Idle')).toBeVisible();
  await tapButtons(app, 'Privacy');
  await expect.poll(getElapsedMs).toBeGreaterThan((await getElapsedMs()) + 2000);
  await tapButtons(app, 'Tools', 'Stop recording');
  await phone.restart();

  const filePath = path.join(backend.recordingsDirectory, readdirSync(backend.recordingsDirectory)[0]);
  const { errors, cameras } = decodeVideo(filePath);
  expect(errors).toBe('');
  expect(cameras).toContain('back');
  expect(cameras.at(-1)).toBeUndefined();
  const timesMs = readAudioTimesMs(filePath);
  expect(timesMs.at(-1) - timesMs[0]).toBeGreaterThan(3000);
});

test('recording: the local copy has no gap where the stream has one', async ({
  app,
  phone,
  environment,
  backend,
}) => {
  await phone.goLive();
  await expect(app.getByLabel('Recording')).toBeVisible();
  await environment.update({ wifi: 'cut', cellular: 'cut' });
  await phone.waitForState('reconnecting');
  await environment.update({ wifi: 'up', cellular: 'up' });
  await phone.waitForState('live');
  await expect(app.getByLabel(/Elapsed time: 0:00:(0[5-9]|[1-5])/)).toBeVisible();

  await phone.restart();

  const [fileName] = readdirSync(backend.recordingsDirectory);
  const timesMs = readAudioTimesMs(path.join(backend.recordingsDirectory, fileName));
  expect(timesMs.at(-1) - timesMs[0]).toBeGreaterThan(3000);
  expect(getLongestGapMs(timesMs)).toBeLessThan(25);
});

test('recording: a finished copy can be shared and deleted', async ({ app, phone, backend, received }) => {
  await phone.goLive();
  await received.waitForFrame();
  await tapButtons(app, 'Stop', 'Stop stream', 'Settings', 'Recordings');
  await expect(app.getByText(/^0:00:\d\d · [\d.]+ MB$/)).toBeVisible();

  await app.getByRole('button', { name: /^Share / }).click();
  expect((await phone.getActivity()).shares).toEqual(readdirSync(backend.recordingsDirectory));

  await app.getByRole('button', { name: /^Delete / }).click();
  await tapButtons(app, 'Delete');
  await expect(app.getByText('No recordings yet')).toBeVisible();
  expect(readdirSync(backend.recordingsDirectory)).toEqual([]);
});

test('recording: a nearly full disk stops it with a warning until there is room', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await environment.update({ isDiskNearlyFull: true });

  await phone.goLive();

  await expect(app.getByRole('alert')).toContainText('storage is almost full');
  await received.waitForFrame();

  await environment.update({ isDiskNearlyFull: false });

  await expect
    .poll(() => phone.evaluate(({ recorder }) => recorder.getState()))
    .toMatchObject({ activeFileName: expect.any(String), failure: undefined });
});

test('recording: the formats are locked with no stream', async ({ app }) => {
  await tapButtons(app, 'Tools', 'Start recording', 'Close', 'Settings', 'Video and sound');
  await expect(app.getByRole('radio', { name: '720p' })).toBeDisabled();
});
