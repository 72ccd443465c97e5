import {
  getButton,
  getField,
  openList,
  openNewDestination,
  readSavedDestinations,
} from './destination-screens';
import { expect, test } from './support/fixtures';

const STREAM_ID = '#!::r=live/walk,m=publish';
const PASSPHRASE = 'madeUp+Pass12';
const FULL_URL = `srtla://receiver.test:5000?streamid=${STREAM_ID}&passphrase=${PASSPHRASE}&latency=3000`;
const SAVED = {
  url: 'srtla://receiver.test:5000',
  streamId: STREAM_ID,
  passphrase: PASSPHRASE,
  latencyMs: 3000,
  bonding: true,
};

test('the Paste button fills the other fields and masks the keys', async ({ app, phone, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNewDestination(app);
  await phone.getFrame().evaluate((text) => navigator.clipboard.writeText(text), `"${FULL_URL}"\n`);

  await getButton(app, 'Paste').click();

  await expect(getField(app, 'SRT URL')).toHaveValue(SAVED.url);
  await expect(getField(app, 'Stream ID')).toHaveValue(STREAM_ID);
  await expect(getField(app, 'Passphrase')).toHaveValue(PASSPHRASE);
  await expect(getField(app, 'Latency')).toHaveValue('3000');
  await expect(app.getByRole('switch', { name: 'Bonding' })).toBeChecked();
  await expect(app.locator('input[type=password]')).toHaveCount(2);
});

test('an address typed key by key is saved like a pasted one, with no blur before Save', async ({
  app,
  phone,
}) => {
  await openNewDestination(app);
  await getField(app, 'Name').fill('Typed');
  await getField(app, 'SRT URL').pressSequentially(FULL_URL);

  // A click would move the focus, which a tap on a phone does not.
  await getButton(app, 'Save').dispatchEvent('click');

  await expect(app.getByRole('radio', { name: 'Typed' })).toBeVisible();
  expect(await readSavedDestinations(phone)).toMatchObject([SAVED]);
});

test('a new host is saved only after the old keys are kept or removed', async ({ app, phone }) => {
  await phone.addLocalReceiver({ ...SAVED, name: 'Relay' });
  await openList(app);
  await getButton(app, 'Edit Relay').click();
  await getField(app, 'SRT URL').fill('srt://second.test:4000');
  await getButton(app, 'Save').click();
  await expect(app.getByText('Keep or remove this key first')).toHaveCount(2);

  await getButton(app, 'Keep the stream ID and passphrase').click();
  await expect(app.getByRole('alert')).toHaveCount(0);
  await getField(app, 'SRT URL').fill('srt://third.test:4000?streamid=third');
  await getButton(app, 'Remove the passphrase').click();
  await getButton(app, 'Save').click();

  await expect(app.getByRole('radio', { name: 'third.test' })).toBeVisible();
  expect(await readSavedDestinations(phone)).toMatchObject([
    { streamId: 'third', passphrase: '', bonding: false },
  ]);
});

// Reported against another product: https://github.com/eerimoq/moblin/issues/76
test('an OBS listener address is explained and becomes a caller at 2000 ms', async ({ app }) => {
  await openNewDestination(app);
  await getField(app, 'Latency').fill('500');
  await getField(app, 'SRT URL').fill('srt://0.0.0.0:4000?mode=listener&latency=2000000');
  await expect(app.getByRole('alert')).toContainText('belongs in OBS');

  await getField(app, 'Computer’s address').fill('receiver.test');
  await getButton(app, 'Send to this computer').click();

  await expect(getField(app, 'SRT URL')).toHaveValue('srt://receiver.test:4000');
  await expect(getField(app, 'Latency')).toHaveValue('2000');
  await expect(app.getByRole('alert')).toContainText('microseconds');
});

test('a failed save is shown, keeps the form, and can be repeated', async ({ app, phone }) => {
  await openNewDestination(app);
  await getField(app, 'SRT URL').fill(FULL_URL);
  await getField(app, 'Name').fill('Relay');
  await phone.evaluate(({ sql }) => sql.executeScript('PRAGMA query_only = ON'));
  await getButton(app, 'Test connection').scrollIntoViewIfNeeded();

  await getButton(app, 'Save').click();

  await expect(app.getByRole('alert').filter({ hasText: 'Could not save' })).toBeInViewport();
  await phone.evaluate(({ sql }) => sql.executeScript('PRAGMA query_only = OFF'));
  await getButton(app, 'Save').click();
  await expect(app.getByRole('radio', { name: 'Relay' })).toBeVisible();
  expect(await readSavedDestinations(phone)).toMatchObject([SAVED]);
});

test('keys that secure storage has lost are reported and can be entered again', async ({ app, phone }) => {
  await phone.addLocalReceiver({ ...SAVED, name: 'Relay' });
  await phone.evaluate(({ destinations, secrets }) =>
    secrets.deleteSecret(destinations.getState()[0].credentialsRef),
  );
  await openList(app);
  await getButton(app, 'Edit Relay').click();
  await expect(app.getByText('The saved keys could not be read')).toBeVisible();

  await getButton(app, 'Enter them again').click();
  await expect(getField(app, 'Stream ID')).toBeFocused();
  await getField(app, 'Stream ID').fill('new-key');
  await getButton(app, 'Save').click();

  await expect(app.getByRole('radio', { name: 'Relay' })).toBeVisible();
  expect(await readSavedDestinations(phone)).toMatchObject([{ url: SAVED.url, streamId: 'new-key' }]);
});

test('an unusable paste is masked, since it may hold keys', async ({ app }) => {
  await openNewDestination(app);
  await getField(app, 'SRT URL').fill(FULL_URL.replace(':5000', ''));
  await expect(app.getByRole('alert')).toContainText('Add the port');
  await expect(getField(app, 'SRT URL')).toHaveAttribute('type', 'password');
});

test.describe('on a small phone in landscape', () => {
  test.use({ initialEnvironment: { phoneSize: 'small', orientation: 'landscape' } });

  test('each refused save scrolls to its cause', async ({ app }) => {
    await openNewDestination(app);
    await getField(app, 'Latency').fill('10');
    await getField(app, 'SRT URL').fill(`URL: ${SAVED.url} Stream ID: first-id Stream ID: other-key`);

    await getButton(app, 'Save').click();
    await expect(app.getByText('Choose one below first')).toBeInViewport({ ratio: 1 });

    await getButton(app, 'Stream ID …key (9 characters)').click();
    await getButton(app, 'Save').click();
    await expect(app.getByText('from 20 to 8000 ms')).toBeInViewport({ ratio: 1 });
  });
});
