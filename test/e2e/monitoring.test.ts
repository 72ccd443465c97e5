import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

const getLink = (phone, type) =>
  phone.evaluate(
    ({ session }, linkType) => session.stats.getState().links.find((link) => link.type === linkType),
    type,
  );

const getVibrations = async (phone) => (await phone.getActivity()).vibrations;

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
  // The takeover must fit in the latency, also on a busy machine.
  await phone.goLive({ latencyMs: 4000 });
  const getStates = await phone.recordStates();
  await tapButtons(app, 'Settings', 'Links and data');

  await app.getByRole('group', { name: 'Cellular' }).getByRole('radio', { name: 'Backup only' }).click();
  await expect.poll(async () => (await getLink(phone, 'cellular'))?.sendKbps).toBeLessThan(30);

  await environment.update({ wifi: 'cut' });
  await expect.poll(async () => (await getLink(phone, 'cellular')).sendKbps).toBeGreaterThan(300);
  expect(await getStates()).toEqual(['live']);
});

test('stream health: bitrate, round trip and loss are graphed while live', async ({ app, phone }) => {
  await phone.goLive();

  await app.getByLabel(/^Wi-Fi: \d/).click();

  await expect(app.getByRole('group', { name: 'Bitrate' })).toContainText(/Total [\d.]+ Mbps/);
  await expect(app.getByRole('group', { name: 'Round trip' })).toContainText(/Wi-Fi \d+ ms/);
  await expect(app.getByRole('group', { name: 'Loss' })).toContainText(/Cellular [\d.]+ %/);
});

test('stream health: the shared timeline has the stream’s events and no secrets', async ({
  app,
  phone,
  environment,
}) => {
  await phone.goLive({ streamId: 'secret-stream-id' });
  await expect(app.getByLabel(/^Cellular: \d/)).toBeVisible();
  await app.getByLabel(/^Wi-Fi: \d/).click();
  await environment.update({ wifi: 'cut' });
  await expect(app.getByText('Wi-Fi went down')).toBeVisible();
  await tapButtons(app, 'Back', 'Stop', 'Stop stream');

  await app.getByLabel(/^Wi-Fi:/).click();
  await tapButtons(app, 'Share timeline');

  const [sharedText] = (await phone.getActivity()).shares;
  expect(sharedText).toMatch(/Went live.*0:00:\d\d {2}Wi-Fi went down: .*Stopped/s);
  expect(sharedText).not.toMatch(/secret|receiver/i);
});

test('alerts: an outage vibrates three times at its start and once at its end', async ({
  phone,
  environment,
}) => {
  await phone.goLive();

  await environment.update({ isAirplaneMode: true });
  await phone.waitForState('reconnecting');
  await environment.update({ isAirplaneMode: false });
  await phone.waitForState('live');

  await expect.poll(() => getVibrations(phone)).toEqual([3, 1]);
});

test('alerts: critical heat is shown and vibrates twice', async ({ app, phone, environment }) => {
  await phone.goLive();

  await environment.update({ heat: { batteryTemperatureC: 46 } });

  // The banner and the toast.
  await expect(app.getByText('The phone is too hot')).toHaveCount(2);
  expect(await getVibrations(phone)).toEqual([2]);
});

test('alerts: a low battery is shown and vibrates twice', async ({ app, phone, environment }) => {
  await phone.goLive();

  await environment.update({ battery: { levelPct: 10, isCharging: false } });

  await expect(app.getByLabel('Battery: 10% Low')).toBeVisible();
  expect(await getVibrations(phone)).toEqual([2]);
});

test('Go Live with no network says so, and the preview stays', async ({ app, phone, environment }) => {
  await phone.addLocalReceiver();
  await environment.update({ isAirplaneMode: true });

  await tapButtons(app, 'Go Live');

  await expect(app.getByRole('alert')).toContainText('No network available');
  await expect(app.getByTestId('preview')).toBeVisible();
});
