import { randomInt } from 'node:crypto';
import { NEARBY_STREAMER } from '../../dev/environment/moblink-peers';
import { formatPairingCode } from '../../src/features/moblink/protocol/pairing';
import { hasMoved } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { getBox, tapButtons } from './support/gestures';
import { getLongestGapMs } from './support/received-stream';

async function acceptRelays({ app, phone }) {
  await phone.evaluate(
    ({ moblink }, serverPort) => moblink.settings.update({ serverPort }),
    randomInt(20_000, 30_000),
  );
  await tapButtons(app, 'Settings', 'Spare phones');
  await app.getByRole('switch', { name: 'Accept relays' }).click();
  await app.getByRole('button', { name: 'Show pairing code' }).first().click();
  await expect(app.getByRole('img', { name: 'Pairing code' })).toBeVisible();
  await tapButtons(app, 'Back', 'Back');
}

/** Lists the frames given to the encoder, because a slow machine skips some before that. */
async function recordEncodedTimes(phone) {
  const handle = await phone.getMediaWorker().evaluateHandle(() => {
    const timesMs = [];
    const { encode } = VideoEncoder.prototype;
    VideoEncoder.prototype.encode = function (frame, options) {
      timesMs.push(frame.timestamp / 1000);
      encode.call(this, frame, options);
    };
    return timesMs;
  });
  return () => handle.jsonValue();
}

/** The two lists have different origins, and the stream starts at some keyframe after the first. */
function isContiguousRun(receivedTimesMs, encodedTimesMs) {
  return encodedTimesMs.some((startMs, startIndex) => {
    const offsetMs = startMs - receivedTimesMs[0];
    return receivedTimesMs.every(
      (timeMs, index) => Math.abs(timeMs + offsetMs - encodedTimesMs[startIndex + index]) < 1,
    );
  });
}

test('moblink: two relays carry the stream with cellular off, and no frame is lost when one is cut', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await environment.update({
    wifi: 'off',
    cellular: 'off',
    isHotspotEnabled: true,
    firstRelay: 'up',
    secondRelay: 'up',
  });
  await phone.addLocalReceiver({ latencyMs: 2000 });
  await acceptRelays({ app, phone });
  await expect(app.getByLabel(/^Spare \d: Ready, Battery 72%, Cool$/)).toHaveCount(2);
  const getEncodedTimesMs = await recordEncodedTimes(phone);
  await tapButtons(app, 'Go Live');
  await received.waitForFrame();
  await expect(app.getByLabel(/^Spare \d: \d/)).toHaveCount(2);
  const getStates = await phone.recordStates();

  await environment.update({ firstRelay: 'cut' });

  await expect(app.getByLabel(/^Spare 1: Down/)).toBeVisible();
  const frameAtCut = await received.waitForFrame();
  // Twice the latency, so these frames were captured after the cut.
  await received.waitForFrame(
    (frame) => frame.timeMs > frameAtCut.timeMs + 4000 && hasMoved(frameAtCut, frame),
  );
  expect(await getStates()).toEqual(['live']);
  expect(received.decodeErrors).toEqual([]);
  // An audio frame lasts 21.3 ms.
  expect(getLongestGapMs(received.audioFrames.map(({ timeMs }) => timeMs))).toBeLessThan(25);
  expect(isContiguousRun([...received.videoTimesMs], await getEncodedTimesMs())).toBe(true);
});

test('moblink: six links fit in two rows of the small phone’s top bar', async ({
  app,
  phone,
  environment,
}) => {
  await environment.update({ firstModem: 'up', firstRelay: 'up', secondRelay: 'up', thirdRelay: 'up' });
  await phone.goLive();
  await acceptRelays({ app, phone });
  const chips = app.getByLabel(/^(Wi-Fi|Cellular|Ethernet|Spare \d|Old phone in the backpack): \d/);
  await expect(chips).toHaveCount(6);

  await environment.update({ phoneSize: 'small', orientation: 'portrait' });

  const countRows = async () =>
    new Set((await Promise.all((await chips.all()).map(getBox))).map(({ y }) => Math.round(y))).size;
  await phone.getFrame().waitForFunction(() => innerWidth < innerHeight);
  await expect.poll(countRows).toBeLessThanOrEqual(2);
});

// The nearby streamer has a fixed port.
test.describe
  .serial('moblink: as a relay', () => {
    test.beforeEach(async ({ app, environment }) => {
      await environment.update({ isStreamerNearby: true });
      await tapButtons(app, 'Settings', 'Use as a relay');
    });

    test('the phone pairs with one scan, and reconnects by itself', async ({ app, environment }) => {
      await tapButtons(app, 'Scan pairing code');
      await environment.update({ qrCodeText: formatPairingCode(NEARBY_STREAMER) });
      await expect(app.getByText('Connected. Waiting for the stream.')).toBeVisible();

      await environment.update({ isStreamerNearby: false });
      await expect(app.getByText('The streamer does not answer.')).toBeVisible();
      await environment.update({ isStreamerNearby: true });
      await expect(app.getByText('Connected. Waiting for the stream.')).toBeVisible();
    });

    test('a wrong password for a discovered streamer is reported', async ({ app }) => {
      await tapButtons(app, 'Enter address', 'Nearby streamer');
      await app.getByLabel('Password', { exact: true }).fill('1234');
      await tapButtons(app, 'Save');
      await expect(app.getByText('The streamer refused the password.')).toBeVisible();
    });
  });
