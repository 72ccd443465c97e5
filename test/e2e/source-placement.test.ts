import { identifyCamera, isCloseColor } from './support/bitmap';
import { expect } from './support/fixtures';
import { dragBy, getBox, tapButtons } from './support/gestures';
import {
  chooseHalfGreenImage,
  fillNewSource,
  GREEN,
  GREEN_BOX_HTML,
  hasGreenBox,
  test,
} from './support/sources';

const isGreen = (color) => isCloseColor(color, GREEN);
const isGreenAt = (x, y) => (frame) => isGreen(frame.getColor(x, y));

test('source placement: a 1920 x 1080 widget is whole at 480p, with a clear background and custom CSS', async ({
  app,
  phone,
  received,
}) => {
  const css = 'body { background: #f0f } div { margin: 0 0 0 1720px; width: 200px; height: 200px }';
  await fillNewSource(app, {
    'URL or HTML': `<style>${css}</style><div></div>`,
    'Custom CSS': 'div { background: #0f0 }',
  });
  await tapButtons(app, 'Save');

  await phone.goLive();

  const frame = await received.waitForFrame(isGreenAt(0.95, 0.1));
  expect([isGreenAt(0.999, 0)(frame), isGreenAt(0.905, 0.175)(frame)]).toEqual([true, true]);
  expect([frame.getColor(0.88, 0.1), frame.getColor(0.95, 0.21)].map(identifyCamera)).toEqual([
    'back',
    'back',
  ]);
});

test('source placement: a 300 x 250 map is dragged and resized, and a new resolution does not move it', async ({
  app,
  phone,
  received,
}) => {
  await fillNewSource(app, {
    'URL or HTML': '<div style="width: 300px; height: 250px; background: #0f0"></div>',
    Name: 'Map',
    Width: '300',
    Height: '250',
  });
  await tapButtons(app, 'Save', 'Position and size');
  const outline = app.getByRole('img', { name: 'Map', exact: true });
  await dragBy(outline, 120, 60);
  await dragBy(app.getByRole('img', { name: 'Resize handle' }), 40, 40);
  const [box, preview] = [await getBox(outline), await getBox(app.getByTestId('preview'))];
  const [left, top] = [(box.x - preview.x) / preview.width, (box.y - preview.y) / preview.height];
  const [width, height] = [box.width / preview.width, box.height / preview.height];
  expect(Math.min(left, top, width)).toBeGreaterThan(0.17);
  await tapButtons(app, 'Save');

  await phone.updateSettings({ resolution: '720p' });
  await phone.goLive();

  const frame = await received.waitForFrame(isGreenAt(left + 0.01, top + 0.01));
  expect(isGreenAt(left + width - 0.01, top + height - 0.01)(frame)).toBe(true);
  expect(frame.countPixels(isGreen) / (frame.widthPx * frame.heightPx)).toBeCloseTo(width * height, 2);
});

test('source placement: "Only for me" shows on the screen and not on the stream', async ({
  app,
  phone,
  received,
}) => {
  await fillNewSource(app, { 'URL or HTML': GREEN_BOX_HTML });
  await app.getByRole('switch', { name: 'Only for me' }).click();
  await tapButtons(app, 'Save');
  await expect(app.getByRole('switch', { name: 'Custom HTML', exact: true })).toBeVisible();
  await tapButtons(app, 'Back');
  const readTilePixel = (canvas) => [
    ...canvas.getContext('2d').getImageData(canvas.width * 0.5, canvas.height * 0.3, 1, 1).data,
  ];
  await expect
    .poll(() => app.getByTestId('web-tile').locator('canvas').evaluate(readTilePixel))
    .toEqual([0, 255, 0, 255]);

  await phone.goLive();

  expect(hasGreenBox(await received.waitForFrame())).toBe(false);
});

test('source placement: an image and a text need no HTML', async ({ app, phone, received }) => {
  const isYellow = (color) => isCloseColor(color, { red: 255, green: 221, blue: 0 });
  await fillNewSource(app, {}, 'Add image');
  await chooseHalfGreenImage(app);
  await expect(app.getByRole('img', { name: 'Chosen image' })).toBeAttached();
  await tapButtons(app, 'Save', 'Add text');
  await app.getByRole('textbox', { name: 'Text' }).fill('Day 3 <Tokyo>');
  await app.getByRole('radio', { name: 'Yellow' }).click();
  await tapButtons(app, 'Save');

  await phone.goLive();

  const textArea = { x: 0, y: 0, width: 0.42, height: 0.15 };
  const frame = await received.waitForFrame(
    (candidate) => isGreenAt(0.12, 0.3)(candidate) && candidate.countPixels(isYellow, textArea) > 500,
  );
  expect(identifyCamera(frame.getColor(0.4, 0.3))).toBe('back');
});

test.describe('after a restart in which no page can open', () => {
  test.use({ needsOwnContext: true });

  test('the privacy card shows the streamer’s words and image', async ({ page, app, phone, received }) => {
    const isLettering = (color) => isCloseColor(color, { red: 244, green: 238, blue: 227 });
    await tapButtons(app, 'Privacy', 'Overlays', 'Privacy card');
    await app.getByRole('textbox', { name: 'Text' }).fill('Lunch break');
    await chooseHalfGreenImage(app);
    await tapButtons(app.filter({ hasText: 'Remove image' }), 'Save');
    await expect
      .poll(() =>
        phone.evaluate(({ sql }) =>
          sql.executeQuery(
            `SELECT json ->> '$.rendering.imageKey' AS imageKey FROM documents WHERE name = 'privacyCard'`,
          ),
        ),
      )
      .toEqual([{ imageKey: '1 landscape' }]);

    await page.routeWebSocket('**/backend/web-layer', (socket) => socket.close());
    await phone.restart();
    await phone.goLive();

    const frame = await received.waitForFrame(isGreenAt(0.25, 0.4));
    expect(frame.countPixels(isLettering, { x: 0, y: 0.75, width: 1, height: 0.2 })).toBeGreaterThan(1000);
  });
});
