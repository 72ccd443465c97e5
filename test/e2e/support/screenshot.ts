import path from 'node:path';
import type { Frame } from '@playwright/test';
import type { Orientation, PhoneSize } from '../../../dev/environment/environment';
import { getScreenGeometry } from '../../../dev/phone/screen-geometry';
import { ROOT_DIRECTORY } from '../../../dev/server/expo-cli';

/** Insets reach React through a transition, then layout through a resize observer: a few frames in all. */
const LAYOUT_FRAME_COUNT = 12;

export interface ScreenshotOptions {
  size?: PhoneSize;
  orientation?: Orientation;
  /** Relative to the repository. */
  outputDirectory?: string;
}

/** Resizes the phone, saves a screenshot of it as `<name>.png` and returns the file's path. */
export async function captureScreenshot(
  frame: Frame,
  name: string,
  {
    size = 'large',
    orientation = 'landscape',
    outputDirectory = 'build/screenshots',
  }: ScreenshotOptions = {},
): Promise<string> {
  const changes = { phoneSize: size, orientation };
  await frame.evaluate((argument) => window.phone.updateEnvironment(argument), changes);
  await frame.waitForFunction((width) => innerWidth === width, getScreenGeometry(changes).width);
  await frame.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);

  const filePath = path.resolve(ROOT_DIRECTORY, outputDirectory, `${name}.png`);
  await frame.page().getByTestId('phone').screenshot({
    path: filePath,
    omitBackground: true,
    style: '.dev-page { background: none !important }',
  });
  return filePath;
}
