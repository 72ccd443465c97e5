import type { Page } from '@playwright/test';
import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';

test.use({ showsWholePage: true });

async function waitForViewerFrames(page: Page, frameCount: number) {
  const getFrameCount = () =>
    page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(getFrameCount).toBeGreaterThan((await getFrameCount()) + frameCount);
}

function getViewerSkyColor(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(video, 0, 0);
    const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
    return { red, green, blue };
  });
}

test('dev page: two clicks play the received stream, and it plays on after Wi-Fi is cut', async ({
  page,
  app,
}) => {
  await page.getByRole('button', { name: 'Use the local receiver' }).click();
  await expect(app.getByLabel('Destination: Local receiver')).toBeVisible();
  await app.getByRole('button', { name: 'Go Live' }).click();
  await waitForViewerFrames(page, 10);

  await page
    .getByRole('group', { name: 'Wi-Fi', exact: true })
    .getByRole('button', { name: 'Cut silently' })
    .click();

  await expect(app.getByLabel('Wi-Fi: Down')).toBeVisible();
  await waitForViewerFrames(page, 90);
  expect(identifyCamera(await getViewerSkyColor(page))).toBe('back');
});

test('dev page: a second tab waits, and gets the app when the first one closes and ends its stream', async ({
  page,
  context,
  backend,
  phone,
  received,
}) => {
  await phone.goLive();
  await expect.poll(received.isConnected).toBe(true);
  const secondPage = await context.newPage();
  const secondApp = secondPage.frameLocator('iframe');

  await secondPage.goto(backend.url);
  await expect(secondApp.getByText('The app is open in another tab')).toBeVisible();
  await page.close();

  await expect(secondApp.getByLabel('Destination: Local receiver')).toBeVisible();
  await expect.poll(received.isConnected).toBe(false);
});

test('dev page: a reload waits for the previous SQLite worker to release the database', async ({
  page,
  app,
  phone,
}) => {
  await phone.addLocalReceiver();
  const sqliteWorker = page.workers().find((worker) => worker.url().includes('/worker-'));
  // Chromium gives a busy worker two seconds before it terminates it.
  await sqliteWorker.evaluate(
    () =>
      void setTimeout(() => {
        while (true);
      }),
  );

  await page.reload();

  await expect(app.getByLabel('Destination: Local receiver')).toBeVisible();
});
