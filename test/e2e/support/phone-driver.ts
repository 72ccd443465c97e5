import { expect, type Frame, type Page, type Worker } from '@playwright/test';
import { PHONE_FRAME_NAME } from '../../../dev/phone/phone-handle';
import type { DestinationInput } from '../../../src/features/destinations/destinations';
import type { Runtime } from '../../../src/shell/runtime/runtime';
import type { SessionState } from '../../../src/stream/session-machine';
import type { Settings } from '../../../src/stream/settings';
import { createRgbaBitmap } from './bitmap';
import { captureScreenshot, type ScreenshotOptions } from './screenshot';
import { EVENT_TIMEOUT_MS } from './timeouts';

/** Half the app's default, to shorten tests. It still outlasts the stalls of a busy machine. */
const TEST_LATENCY_MS = 1000;

/** Resolves once the mounted preview is no longer black. */
export async function waitForPreview(page: Page, timeoutMs = EVENT_TIMEOUT_MS): Promise<void> {
  await page.waitForFunction(
    () => {
      const canvas = window.frames[0]?.document.querySelector<HTMLCanvasElement>(
        '[data-testid=preview] canvas',
      );
      if (!canvas) return false;
      // The media worker owns the canvas, so the page can read only a copy.
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(canvas, -canvas.width / 2, -canvas.height / 2);
      return context?.getImageData(0, 0, 1, 1).data.subarray(0, 3).some(Boolean);
    },
    undefined,
    { timeout: timeoutMs },
  );
}

export type PhoneDriver = ReturnType<typeof createPhoneDriver>;

/** Drives the app below its screens. */
export function createPhoneDriver(page: Page, url: string) {
  function getFrame(): Frame {
    const frame = page.frame(PHONE_FRAME_NAME);
    if (!frame) throw new Error('The app is not launched');
    return frame;
  }

  /** The worker that paints and encodes. */
  function getMediaWorker(): Worker {
    const worker = page.workers().findLast((candidate) => candidate.url().includes('media-worker'));
    if (!worker) throw new Error('The media worker is not running');
    return worker;
  }

  /** Runs `callback` in the app's window. It is serialized, so it sees only its two parameters. */
  async function evaluate<Result, Argument = undefined>(
    callback: (runtime: Runtime, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const runtime = await getFrame().evaluateHandle(() => window.phone.runtime);
    return runtime.evaluate(callback as (runtime: Runtime, argument: unknown) => Result, argument);
  }

  async function updateSettings(changes: Partial<Settings>) {
    await evaluate(({ settings }, argument) => settings.update(argument), changes);
  }

  function addLocalReceiver(overrides: Partial<DestinationInput> = {}) {
    return getFrame().evaluate((input) => window.phone.addLocalReceiver(input), {
      latencyMs: TEST_LATENCY_MS,
      ...overrides,
    });
  }

  function waitForState(state: SessionState, timeoutMs = EVENT_TIMEOUT_MS) {
    return expect
      .poll(() => evaluate(({ session }) => session.status.getState()), {
        timeout: timeoutMs,
        intervals: [100],
      })
      .toMatchObject({ state });
  }

  return {
    getFrame,
    getMediaWorker,
    evaluate,
    updateSettings,
    addLocalReceiver,
    waitForState,
    waitForPreview: () => waitForPreview(page),
    /** Kills the app, if it runs, and launches it. Saved data and the environment's state stay. */
    restart: async () => {
      await page.goto(url);
      await page.waitForFunction(() => Boolean(window.frames[0]?.phone), undefined, {
        timeout: EVENT_TIMEOUT_MS,
      });
    },
    /** Streams to the local receiver, and resolves once the session is live. */
    goLive: async (destinationOverrides?: Partial<DestinationInput>) => {
      await addLocalReceiver(destinationOverrides);
      expect(await evaluate(({ broadcast }) => broadcast.startStream())).toBeUndefined();
      await waitForState('live');
    },
    /** Returns a function that lists the session's states from now on, so that a brief one is not missed. */
    recordStates: async () => {
      const recordedStates = await getFrame().evaluateHandle(() => {
        const { status } = window.phone.runtime.session;
        const states = [status.getState().state];
        status.subscribe(({ state }) => state !== states.at(-1) && states.push(state));
        return states;
      });
      return () => recordedStates.jsonValue();
    },
    getActivity: () => getFrame().evaluate(() => window.phone.activity.getState()),
    openRoute: (route: string) => getFrame().evaluate((argument) => window.phone.openRoute(argument), route),
    pressBack: () => getFrame().evaluate(() => window.phone.pressBackButton()),
    /** The pixels of the mounted preview, without the controls over it. */
    capturePreview: async () => {
      const { rgbaBase64, width, height } = await getFrame()
        .getByTestId('preview')
        .locator('canvas')
        .evaluate((canvas: HTMLCanvasElement) => {
          const { width, height } = canvas;
          const context = new OffscreenCanvas(width, height).getContext('2d');
          context?.drawImage(canvas, 0, 0);
          const rgba = context?.getImageData(0, 0, width, height).data ?? [];
          return {
            width,
            height,
            rgbaBase64: new Uint8Array(rgba).toBase64(),
          };
        });
      return createRgbaBitmap(Buffer.from(rgbaBase64, 'base64'), width, height);
    },
    captureScreenshot: (name: string, options?: ScreenshotOptions) =>
      captureScreenshot(getFrame(), name, options),
  };
}
