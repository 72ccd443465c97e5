import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Scene } from 'stream-engine';
import { buildPainter } from '../phone/build-painter';
import { SCENES, SOURCES } from './painter-fixtures';

const ROUNDING_TOLERANCE = 3;
// Along an arc, Chromium and the shader estimate a pixel's coverage differently.
const ANTIALIASING_TOLERANCE = 48;
const MAX_ANTIALIASED_FRACTION = 0.01;

let executablePath: string;
let canvasPainterScript: string;

function paintWithOpenGl(scene: Scene) {
  return execFileSync(executablePath, { input: JSON.stringify({ scene, sources: SOURCES }) });
}

async function paintWithCanvas(page: Page, scene: Scene): Promise<number[]> {
  await page.addScriptTag({ content: canvasPainterScript });
  return page.evaluate(
    async (json) => {
      const { scene, sources } = JSON.parse(json);
      const images = new Map();
      for (const [id, { rgba, widthPx }] of Object.entries(sources)) {
        images.set(id, await createImageBitmap(new ImageData(new Uint8ClampedArray(rgba), widthPx)));
      }
      const context = new OffscreenCanvas(scene.widthPx, scene.heightPx).getContext('2d');
      globalThis.canvasPainter.paintScene(context, scene, images);
      return [...context.getImageData(0, 0, scene.widthPx, scene.heightPx).data];
    },
    JSON.stringify({ scene, sources: SOURCES }),
  );
}

test.skip(process.platform !== 'linux', "The OpenGL ES painter needs Mesa's surfaceless platform");

test.beforeAll(() => {
  test.setTimeout(300_000);
  executablePath = buildPainter('paint_scene');
  canvasPainterScript = buildSync({
    entryPoints: [path.resolve(__dirname, '../../dev/device/paint-scene.ts')],
    bundle: true,
    globalName: 'canvasPainter',
    write: false,
  }).outputFiles[0].text;
});

test("Android's painter and the dev entry's painter agree", async ({ page }) => {
  for (const [name, scene] of Object.entries(SCENES)) {
    const expected = await paintWithCanvas(page, scene);
    const actual = paintWithOpenGl(scene);
    const differences = expected.map((value, index) => Math.abs(value - actual[index]));
    const hasArcs = scene.layers.some((layer) => layer.cornerRadiusPx > 0);
    const maxDifference = differences.reduce((maximum, difference) => Math.max(maximum, difference));
    const mismatchCount = differences.filter((difference) => difference > ROUNDING_TOLERANCE).length;
    expect
      .soft(maxDifference, name)
      .toBeLessThanOrEqual(hasArcs ? ANTIALIASING_TOLERANCE : ROUNDING_TOLERANCE);
    expect.soft(mismatchCount / differences.length, name).toBeLessThan(MAX_ANTIALIASED_FRACTION);
  }
});
