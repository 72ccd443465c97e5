import type { Route } from '@playwright/test';
import { TEST_MICROPHONES } from '../../dev/device/audio/inputs';
import { hasMoved, identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { getLongestGapMs, SILENCE_DBFS } from './support/received-stream';

// The `deadlines` benchmark checks the limit of 5 s.
test('check 3: Go Live leads to Live, and the receiver decodes moving video with audio', async ({
  app,
  phone,
  received,
}) => {
  await phone.addLocalReceiver();

  await app.getByRole('button', { name: 'Go Live' }).click();

  await expect(app.getByLabel('State: Live')).toBeVisible();
  const firstFrame = await received.waitForFrame(
    (frame) => identifyCamera(frame.getColor(0.5, 0.3)) === 'back',
  );
  expect([firstFrame.widthPx, firstFrame.heightPx]).toEqual([854, 480]);
  await received.waitForFrame((frame) => hasMoved(firstFrame, frame));
  await received.waitForAudio(({ peakDbfs }) => Math.abs(peakDbfs - TEST_MICROPHONES.builtIn.peakDbfs) < 1);
  expect(received.decodeErrors).toEqual([]);
});

for (const [wifi, description] of [
  ['off', 'switched off'],
  ['cut', 'silently cut'],
] as const) {
  test(`check 4: the stream stays live and keeps playing with Wi-Fi ${description}`, async ({
    app,
    phone,
    environment,
    received,
  }) => {
    await phone.goLive({ latencyMs: 2000 });
    await received.waitForFrame();
    await expect(app.getByLabel(/^Wi-Fi: \d/)).toBeVisible();
    const getStates = await phone.recordStates();

    await environment.update({ wifi });

    await expect(app.getByLabel('Wi-Fi: Down')).toBeVisible();
    const frameAtCut = await received.waitForFrame();
    // Twice the latency, so these frames were captured after the cut.
    await received.waitForFrame(
      (frame) => frame.timeMs > frameAtCut.timeMs + 4000 && hasMoved(frameAtCut, frame),
    );
    expect(await getStates()).toEqual(['live']);
    expect(received.decodeErrors).toEqual([]);
    // A slow machine skips video frames before encoding, but never an audio frame, which lasts 21.3 ms.
    expect(getLongestGapMs(received.audioFrames.map(({ timeMs }) => timeMs))).toBeLessThan(25);
  });
}

test('check 5: airplane mode leads to Reconnecting, then Error, and the stream returns by itself', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await phone.goLive();
  await received.waitForFrame();

  const outageStartMs = performance.now();
  await environment.update({ isAirplaneMode: true });

  await expect(app.getByLabel('State: Reconnecting')).toBeVisible();
  await expect(app.getByLabel('State: Error')).toBeVisible();
  expect(performance.now() - outageStartMs).toBeGreaterThanOrEqual(30_000);

  await environment.update({ isAirplaneMode: false });

  await expect(app.getByLabel('State: Live')).toBeVisible();
  const frameAfterOutage = await received.waitForFrame();
  await received.waitForFrame((frame) => hasMoved(frameAfterOutage, frame));
});

test("the stream keeps playing while the app's JavaScript thread is stalled", async ({
  page,
  phone,
  received,
}) => {
  await phone.goLive({ latencyMs: 1000 });
  await received.waitForFrame();
  const getStates = await phone.recordStates();
  let blockingRoute: Route | undefined;
  await page.route('**/stall', (route) => {
    blockingRoute = route;
  });

  // A synchronous request blocks the thread until it is answered.
  const stall = phone.getFrame().evaluate(() => {
    const request = new XMLHttpRequest();
    request.open('GET', '/stall', false);
    request.send();
  });
  await expect.poll(() => blockingRoute).toBeDefined();

  const frameAtStall = await received.waitForFrame();
  // Twice the latency, so this media was captured during the stall.
  const isLater = ({ timeMs }) => timeMs > frameAtStall.timeMs + 2000;
  await received.waitForFrame((frame) => isLater(frame) && hasMoved(frameAtStall, frame));
  await received.waitForAudio((frame) => isLater(frame) && frame.peakDbfs > SILENCE_DBFS);
  await blockingRoute.fulfill();
  await stall;
  expect(await getStates()).toEqual(['live']);
  expect(received.decodeErrors).toEqual([]);
});
