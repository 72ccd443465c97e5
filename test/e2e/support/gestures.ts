import type { Locator } from '@playwright/test';
import { TOUCH_BLOCK_DURATION_MS } from '../../../src/ui/double-tap';

const STEP_COUNT = 12;

/** The element's box, once the screen takes touches at every position. */
export async function getBox(locator: Locator) {
  await locator.waitFor();
  await locator
    .locator('xpath=ancestor-or-self::body')
    .getByTestId('touch-blocker')
    .first()
    .waitFor({ state: 'detached' });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
}

/** Drags with the mouse from the element's centre. */
export async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
  const { mouse } = locator.page();
  const { centerX, centerY } = await getBox(locator);
  await mouse.move(centerX, centerY);
  await mouse.down();
  await mouse.move(centerX + deltaX, centerY + deltaY, { steps: STEP_COUNT });
  await mouse.up();
}

/** Moves two fingers about the element's centre, from one span to another. */
export async function pinchElement(locator: Locator, startSpanPx: number, endSpanPx: number) {
  const page = locator.page();
  const { centerX, centerY } = await getBox(locator);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const spanPx = startSpanPx + ((endSpanPx - startSpanPx) * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-0.5, 0.5].map((side, id) => ({ id, x: centerX + side * spanPx, y: centerY })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Defers the timeouts of the app's touch blockers until the second tap, however late a busy machine sends it. */
export async function doubleTapElement(locator: Locator) {
  await locator.click({ trial: true });
  const resumeTimeouts = await locator.evaluateHandle((_element, deferredDelayMs) => {
    const setRealTimeout = window.setTimeout.bind(window);
    const { promise: resumed, resolve } = Promise.withResolvers<void>();
    window.setTimeout = ((handler: () => void, delayMs = 0, ...parameters: unknown[]) =>
      setRealTimeout(
        delayMs === deferredDelayMs ? () => resumed.then(handler) : handler,
        delayMs,
        ...parameters,
      )) as typeof window.setTimeout;
    return resolve;
  }, TOUCH_BLOCK_DURATION_MS);
  await locator.dblclick();
  await resumeTimeouts.evaluate((resolve) => resolve());
}

export async function tapButtons(app: Locator, ...names: string[]) {
  for (const name of names) await app.getByRole('button', { name, exact: true }).click();
}
