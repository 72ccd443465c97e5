import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

const getLink = (phone, type) =>
  phone.evaluate(
    ({ session }, linkType) => session.stats.getState().links.find((link) => link.type === linkType),
    type,
  );

test('data budget: usage and hours left are shown for a link', async ({ app, phone }) => {
  await phone.goLive();
  await tapButtons(app, 'Settings', 'Links and data');
  const wifi = app.getByRole('group', { name: 'Wi-Fi' });

  await wifi.getByRole('textbox').fill('2,5');
  await wifi.getByRole('textbox').blur();

  await expect(wifi).toContainText(/This stream(?!0\.0)([\d.]+) MBThis month\1 MBHours left\d+\.\d/);
});

test('data budget: a link made backup while live idles until Wi-Fi fails', async ({
  app,
  phone,
  environment,
}) => {
  await phone.goLive();
  const getStates = await phone.recordStates();
  await tapButtons(app, 'Settings', 'Links and data');

  await app.getByRole('group', { name: 'Cellular' }).getByRole('radio', { name: 'Backup only' }).click();
  await expect.poll(async () => (await getLink(phone, 'cellular'))?.sendKbps).toBeLessThan(30);

  await environment.update({ wifi: 'cut' });
  await expect.poll(async () => (await getLink(phone, 'cellular')).sendKbps).toBeGreaterThan(300);
  expect(await getStates()).toEqual(['live']);
});

test('stream health: graphs while live, then a timeline that is shared without secrets', async ({
  app,
  phone,
  environment,
}) => {
  await phone.goLive({ streamId: 'secret-stream-id' });
  await app.getByLabel(/^Wi-Fi: \d/).click();
  await expect(app.getByRole('group', { name: 'Bitrate' })).toContainText(/Total [\d.]+ Mbps/);
  await expect(app.getByRole('group', { name: 'Round trip' })).toContainText(/Wi-Fi \d+ ms/);
  await expect(app.getByRole('group', { name: 'Loss' })).toContainText(/Cellular [\d.]+ %/);

  await environment.update({ wifi: 'cut' });
  await expect(app.getByText('Wi-Fi went down')).toBeVisible();
  await tapButtons(app, 'Back', 'Stop', 'Stop stream');
  await app.getByLabel(/^Wi-Fi:/).click();
  await tapButtons(app, 'Share timeline');

  const [sharedText] = (await phone.getActivity()).shares;
  expect(sharedText).toMatch(/Went live.*0:00:\d\d {2}Wi-Fi went down: .*Stopped/s);
  expect(sharedText).not.toMatch(/secret|receiver/i);
});

test('alerts: the phone vibrates on a drop, a return, red heat and low battery', async ({
  app,
  phone,
  environment,
}) => {
  await phone.goLive();

  await environment.update({ isAirplaneMode: true });
  await phone.waitForState('reconnecting');
  await environment.update({ isAirplaneMode: false });
  await phone.waitForState('live');
  await environment.update({ heat: { batteryTemperatureC: 46 } });
  // The banner and the toast.
  await expect(app.getByText('The phone is too hot')).toHaveCount(2);
  await environment.update({ battery: { levelPct: 10, isCharging: false } });

  await expect(app.getByLabel('Battery: 10% Low')).toBeVisible();
  expect((await phone.getActivity()).vibrations).toEqual([3, 1, 2, 2]);
});

test('Go Live with no network says so, and the preview stays', async ({ app, phone, environment }) => {
  await phone.addLocalReceiver();
  await environment.update({ isAirplaneMode: true });

  await tapButtons(app, 'Go Live');

  await expect(app.getByRole('alert')).toContainText('No network available');
  await expect(app.getByTestId('preview')).toBeVisible();
});
