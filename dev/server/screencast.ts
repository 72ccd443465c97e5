import { delay, noop } from 'es-toolkit';
import type { CDPSession, Page } from 'playwright-core';
import { createSerialQueue } from '../../src/lib/state/serial-queue';

const WAIT_FOR_PAINT_SCRIPT =
  'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))';

export interface Screencast {
  /** The highest frame rate. It starts at 0, which sends no frame. */
  setRate(fps: number): void;
  /** Lets the next frame pass at once, as iOS takes a snapshot after each script. */
  skipInterval(): void;
}

export function createScreencast(
  page: Page,
  session: CDPSession,
  onFrame: (png: Buffer) => void,
): Screencast {
  const runSerially = createSerialQueue();
  let currentFps = 0;
  let acknowledgedAtMs = 0;
  let intervalController = new AbortController();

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
      const remainingMs = Math.max(0, acknowledgedAtMs + 1000 / currentFps - performance.now());
      intervalController = new AbortController();
      await delay(remainingMs, { signal: intervalController.signal }).catch(noop);
    }
    acknowledgedAtMs = performance.now();
    session.send('Page.screencastFrameAck', { sessionId }).catch(noop);
  });

  return {
    skipInterval: () => intervalController.abort(),
    setRate: (fps) => {
      if (fps > 0 && currentFps === 0) runSerially(startFrames).catch(noop);
      if (fps === 0 && currentFps > 0) runSerially(stopFrames).catch(noop);
      currentFps = fps;
    },
  };
}
