import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import jsQR from 'jsqr';
import { LINK_ADDRESSES } from '../../dev/environment/networks';
import { PANEL_PIN } from '../integration/support/panel';
import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { enablePanel, openPanel, submitPin } from './support/panel';

/** Playwright's clock covers every page of the context: the app and the panel. */
const testWithClock = test.extend({
  needsOwnContext: true,
  context: async ({ context }, use) => {
    await context.clock.install();
    await use(context);
  },
});

function decodeQrCode(png: Buffer) {
  const flags = '-v error -i - -s 300x300 -f rawvideo -pix_fmt rgba -';
  return jsQR(new Uint8ClampedArray(execFileSync('ffmpeg', flags.split(' '), { input: png })), 300, 300)
    ?.data;
}

testWithClock(
  'check 10: five wrong PINs lock the panel for 60 s, then the right PIN allows Start',
  async ({ context, app, phone }) => {
    await phone.addLocalReceiver();
    const url = await enablePanel(phone);
    const panel = await openPanel(context, url, '0000');
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await expect(panel.getByRole('alert')).toContainText(`Wrong PIN. ${attemptsLeft} tr`);
      await submitPin(panel, '0000');
    }
    await expect(panel.getByRole('timer')).toHaveText(/Try again in (60|[45]\d) s/);

    await context.clock.fastForward(15_000);
    const otherPanel = await openPanel(context, url, PANEL_PIN);
    await expect(otherPanel.getByRole('alert')).toContainText('Locked');
    await expect(panel.getByRole('timer')).toHaveText(/Try again in (4[0-5]|[1-3]?\d) s/);

    await context.clock.fastForward(45_000);
    await submitPin(panel, PANEL_PIN);
    await panel.getByRole('button', { name: 'Start' }).click();

    await expect(panel.getByLabel('State')).toHaveText('Live');
    await expect(app.getByLabel('State: Live')).toBeVisible();
  },
);

test('remote panel: privacy, mute, overlays and Stop keep two operators and the phone in step', async ({
  context,
  app,
  phone,
  received,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  await phone.evaluate(
    ({ browserSources }, name) => browserSources.saveSource({ name, content: { html: '<p></p>' } }),
    name,
  );
  await phone.goLive({ name });
  const url = await enablePanel(phone);
  const panel = await openPanel(context, url, PANEL_PIN);
  const otherPanel = await openPanel(context, url, PANEL_PIN);
  await expect(panel.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(panel.getByRole('region', { name: 'Wi-Fi' }).locator('.graph path')).toHaveAttribute('d', /L/);
  await received.waitForFrame((frame) => identifyCamera(frame.getColor(0.5, 0.3)) === 'back');

  await panel.getByRole('button', { name: 'Privacy' }).click();
  await expect(otherPanel.getByRole('button', { name: 'End privacy' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'End privacy' })).toBeVisible();
  await received.waitForFrame((frame) => identifyCamera(frame.getColor(0.5, 0.3)) === undefined);

  await app.getByRole('button', { name: 'Mute' }).click();
  await expect(panel.getByRole('button', { name: 'Unmute' })).toBeVisible();

  await panel.getByRole('switch', { name }).click();
  await expect(otherPanel.getByRole('switch', { name })).not.toBeChecked();

  await panel.getByRole('button', { name: 'Stop' }).click();
  await panel.getByRole('button', { name: 'Keep streaming' }).click();
  await panel.getByRole('button', { name: 'Swap' }).click();
  await expect(otherPanel.getByText('Main camera: front')).toBeVisible();
  await expect(otherPanel.getByLabel('State')).toHaveText('Live');
  await panel.getByRole('button', { name: 'Stop' }).click();
  await panel.getByRole('button', { name: 'Stop stream' }).click();
  await expect(app.getByLabel('State: Idle')).toBeVisible();
});

test('remote panel: it is set up in Settings, resumes after a Wi-Fi drop, and signs out on a new PIN', async ({
  context,
  app,
  environment,
}) => {
  const otherServer = createServer().listen(0, LINK_ADDRESSES.wifi).unref();
  await once(otherServer, 'listening');
  const url = new URL(`http://${LINK_ADDRESSES.wifi}:${otherServer.address().port}`);
  const section = app.getByRole('group', { name: 'From a laptop' });
  const pinField = section.getByLabel('PIN', { exact: true });

  await environment.update({ wifi: 'off' });
  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Remote panel' }).click();
  await section.getByRole('switch', { name: 'Remote control' }).click();
  await expect(section.getByRole('alert')).toContainText('Join Wi-Fi');
  await section.getByLabel('Port').fill(url.port);
  await section.getByLabel('Port').blur();
  await environment.update({ wifi: 'up' });
  await section.getByRole('button', { name: 'Use this network' }).click();
  await expect(section.getByRole('alert')).toContainText('Another app is using this port');
  otherServer.close();
  await expect(section.getByText(url.origin)).toBeVisible();
  expect(decodeQrCode(await section.getByRole('img', { name: 'QR code' }).screenshot())).toBe(url.origin);

  const panel = await openPanel(context, url, await pinField.inputValue());
  await expect(section.getByText('1 operator connected')).toBeVisible();

  await environment.update({ wifi: 'off' });
  await expect(panel.getByRole('alert')).toContainText('No contact with the phone');
  await expect(panel.getByRole('button', { name: 'Start' })).toBeDisabled();
  await environment.update({ wifi: 'up' });
  await panel.getByRole('button', { name: 'Start' }).click();
  await expect(panel.getByRole('alert')).toHaveText('Choose a destination on the phone first.');

  await pinField.fill('2468');
  await pinField.blur();
  await expect(panel.getByRole('alert')).toContainText('You were signed out');
  await expect(section.getByText('No operators connected')).toBeVisible();
});
