import { delay, noop } from 'es-toolkit';
import type { CDPSession, Page } from 'playwright-core';
import { createSerialQueue } from '../../src/lib/state/serial-queue';

const WAIT_FOR_PAINT_SCRIPT =
  'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))';

/** Returns a function that sets the highest frame rate. The rate starts at 0, which sends no frame. */
export function createScreencast(
  page: Page,
  session: CDPSession,
  onFrame: (png: Buffer) => void,
): (fps: number) => void {
  const runSerially = createSerialQueue();
  let currentFps = 0;
  let acknowledgedAtMs = 0;

  async function startFrames(): Promise<void> {
    await page.evaluate(WAIT_FOR_PAINT_SCRIPT);
    await session.send('Page.startScreencast', { format: 'png', maxFramesInFlight: 1, sendLastFrame: true });
  }

  async function stopFrames(): Promise<void> {
    await session.send('Page.stopScreencast');
  }

  session.on('Page.screencastFrame', async ({ data, sessionId }) => {
    if (currentFps > 0) {
      onFrame(Buffer.from(data, 'base64'));
      // Chromium encodes the next frame only after this one is acknowledged.
      await delay(Math.max(0, acknowledgedAtMs + 1000 / currentFps - performance.now()));
    }
    acknowledgedAtMs = performance.now();
    session.send('Page.screencastFrameAck', { sessionId }).catch(noop);
  });

  return (fps) => {
    if (fps > 0 && currentFps === 0) runSerially(startFrames).catch(noop);
    if (fps === 0 && currentFps > 0) runSerially(stopFrames).catch(noop);
    currentFps = fps;
  };
}
