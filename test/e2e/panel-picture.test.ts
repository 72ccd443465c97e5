import type { Page } from '@playwright/test';
import { PANEL_PIN } from '../integration/support/panel';
import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { enablePanel, openPanel } from './support/panel';

/** The camera that the panel's video shows: `card` for any other frame, and `none` without a frame. */
async function identifyVideo(panel: Page) {
  const color = await panel.locator('video').evaluate((video: HTMLVideoElement) => {
    if (video.readyState < video.HAVE_CURRENT_DATA) return undefined;
    const context = new OffscreenCanvas(100, 100).getContext('2d');
    context.drawImage(video, 0, 0, 100, 100);
    const [red, green, blue] = context.getImageData(50, 10, 1, 1).data;
    return { red, green, blue };
  });
  return color ? (identifyCamera(color) ?? 'card') : 'none';
}

test('panel picture: it shows what goes out, from the request until the sign-out', async ({
  context,
  phone,
}) => {
  await phone.addLocalReceiver();
  const panel = await openPanel(context, await enablePanel(phone), PANEL_PIN);
  await panel.getByRole('button', { name: 'Show picture' }).click();
  await expect(panel.getByText('The picture appears when')).toBeVisible();

  await panel.getByRole('button', { name: 'Start' }).click();
  await expect.poll(() => identifyVideo(panel)).toBe('back');
  await panel.getByRole('button', { name: 'Privacy' }).click();
  await expect.poll(() => identifyVideo(panel)).toBe('card');

  await phone.evaluate(({ remote }) => remote.pin.savePin('2468'));
  await expect(panel.getByRole('alert')).toContainText('You were signed out');
  expect(await identifyVideo(panel)).toBe('none');
});

test('panel picture: the meter and the controls beside it reach the phone', async ({
  context,
  app,
  phone,
}) => {
  const panel = await openPanel(context, await enablePanel(phone), PANEL_PIN);
  await expect(panel.getByRole('progressbar', { name: 'Microphone level' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );

  await panel.getByLabel('Maximum bitrate').fill('2,500');
  await panel.getByRole('button', { name: 'Set' }).click();
  await expect
    .poll(() => phone.evaluate(({ settings }) => settings.getState().videoBitrateMaxKbps))
    .toBe(2500);

  const backupButton = panel
    .getByRole('region', { name: 'Cellular' })
    .getByRole('button', { name: 'Backup only' });
  await backupButton.click();
  await expect(backupButton).toHaveAttribute('aria-pressed', 'true');

  await panel.getByLabel('Message to the streamer').fill('House number on the left');
  await panel.getByRole('button', { name: 'Send' }).click();
  await expect(app.getByText('House number on the left')).toBeVisible();

  await panel.getByRole('switch', { name: 'Record on the phone' }).click();
  await expect(app.getByLabel(/Recorded time/)).toBeVisible();
});
