import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { dragBy, getBox, pinchElement, tapButtons } from './support/gestures';

/** The cameras seen in the main video's sky and in the default inset's sky. */
const identifyCameras = (frame) =>
  [frame.getColor(0.5, 0.3), frame.getColor(0.9, 0.73)].map(identifyCamera).join();
const getLayout = (phone) => phone.evaluate(({ pipLayout }) => pipLayout.getState());

test('check 6: an inset dragged to the top left and resized is unchanged after a restart', async ({
  app,
  phone,
}) => {
  await tapButtons(app, 'Tools', 'PiP Designer');
  const inset = app.getByRole('img', { name: 'Inset' });
  await inset.waitFor();
  const preview = await getBox(app.getByTestId('preview'));

  await dragBy(inset, -0.62 * preview.width, -0.62 * preview.height);
  await dragBy(app.getByLabel('Resize handle'), 0.15 * preview.width, 0.15 * preview.height);
  await tapButtons(app, 'Save');
  await expect(inset).toBeHidden();
  const savedLayout = await getLayout(phone);
  await phone.restart();

  expect(savedLayout).toMatchObject({ x: 0.03, y: 0.03, w: expect.closeTo(0.43, 1) });
  expect(await getLayout(phone)).toEqual(savedLayout);
  await expect
    .poll(async () => identifyCamera((await phone.capturePreview()).getColor(0.38, 0.08)))
    .toBe('front');
});

test('a pinch enlarges the inset, and Reset restores it', async ({ app }) => {
  await tapButtons(app, 'Tools', 'PiP Designer');
  const inset = app.getByRole('img', { name: 'Inset' });
  const defaultBox = await getBox(inset);

  await pinchElement(app.getByTestId('preview'), 80, 240);
  await expect.poll(async () => (await getBox(inset)).width).toBeGreaterThan(1.5 * defaultBox.width);

  await tapButtons(app, 'Reset');
  await expect.poll(() => getBox(inset)).toEqual(defaultBox);
});

test('leaving the designer unsaved asks, then restores the stored layout', async ({ app, phone }) => {
  await tapButtons(app, 'Tools', 'PiP Designer', 'Top left');
  await app.getByRole('switch', { name: 'Picture-in-picture' }).click();
  await tapButtons(app, 'Back', 'Discard');

  await expect(app.getByRole('button', { name: 'Go Live' })).toBeVisible();
  await expect.poll(async () => identifyCameras(await phone.capturePreview())).toBe('back,front');
});

test('check 7: Swap exchanges the cameras in the preview and the output', async ({
  app,
  phone,
  received,
}) => {
  await phone.goLive();
  await received.waitForFrame((frame) => identifyCameras(frame) === 'back,front');
  const arrangements = new Set();
  received.onFrame((frame) => arrangements.add(identifyCameras(frame)));

  await tapButtons(app, 'Swap cameras');
  await received.waitForFrame((frame) => identifyCameras(frame) === 'front,back');
  expect(identifyCameras(await phone.capturePreview())).toBe('front,back');

  await tapButtons(app, 'Make the inset the main camera');
  await received.waitForFrame((frame) => identifyCameras(frame) === 'back,front');
  expect(arrangements).toEqual(new Set(['back,front', 'front,back']));
});

test.describe('on a phone that runs one camera at a time', () => {
  test.use({ initialEnvironment: { supportsConcurrentCameras: false } });

  test('PiP says so, and Swap flips the camera', async ({ app, phone }) => {
    await tapButtons(app, 'Swap cameras', 'PiP off');

    await expect(app.getByText('one camera at a time')).toBeVisible();
    await expect.poll(async () => identifyCameras(await phone.capturePreview())).toBe('front,front');
  });
});
