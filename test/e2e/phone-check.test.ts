import { expect, test } from './support/fixtures';
import { EVENT_TIMEOUT_MS } from './support/timeouts';

test.use({
  initialEnvironment: {
    cellular: 'cut',
    wifiRateKbps: 800,
    isDiskNearlyFull: true,
    isBackgroundRefused: true,
  },
});

test('Check this phone names the injected faults, and its report can be shared', async ({
  app,
  environment,
  phone,
}) => {
  await phone.addLocalReceiver({ streamId: 'secret-stream-id' });
  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Check this phone' }).click();
  await environment.update({ stalledCameras: ['front'] });
  await app.getByRole('switch', { name: 'Also contact my destination' }).click();
  await app.getByRole('button', { name: 'Start the check' }).click();
  await expect(
    app.getByText(/^Failed: Background running, Destination,.* Front camera, Both cameras/),
  ).toBeVisible({ timeout: 2 * EVENT_TIMEOUT_MS });

  await app.getByRole('button', { name: 'Share the results and the error log' }).click();
  const [report] = (await phone.getActivity()).shares;
  expect(report).toContain('Destination: failed. Over Cellular');
  expect(report).toContain('Storage: warning');
  expect(report).toContain('Overlays: passed');
  expect(report).toMatch(/Wi.Fi link: passed/);
  expect(report).toMatch(/Wi.Fi speed: warning/);
  // It runs only if the core has measured video. The rates depend on the computer's load.
  expect(report).toContain('H.264 bitrate');
  expect(report).not.toContain('secret-stream-id');
});

test('a launch that fails names its cause', async ({ app, page, phone }) => {
  await phone.evaluate(({ sql }) => sql.executeScript('PRAGMA user_version = 99'));
  await page.reload();

  await expect(app.getByText('Your data is from a newer version')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Share the error log' })).toBeVisible();
});
