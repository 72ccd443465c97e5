import type { Locator } from '@playwright/test';
import {
  getButton,
  getField,
  openList,
  openNewDestination,
  readSavedDestinations,
} from './destination-screens';
import { expect, test } from './support/fixtures';

const SCANNED_URL = 'srtla://scanned.test:5000?streamid=madeUpKey';

async function openScanner(app: Locator) {
  await openList(app);
  await getButton(app, 'Scan QR code').click();
}

test('import: a scanned address is shown without its key, and saved only after Import', async ({
  app,
  phone,
  environment,
}) => {
  await environment.update({ qrCodeText: SCANNED_URL });
  await openScanner(app);
  await expect(app.getByRole('dialog')).toContainText('scanned.test:5000');
  await expect(app).not.toContainText('madeUpKey');

  await getButton(app, 'Cancel').click();
  expect(await readSavedDestinations(phone)).toEqual([]);
  await getButton(app, 'Review the last code').click();
  await getButton(app, 'Import').click();

  await expect(app.getByRole('radio', { name: 'scanned.test' })).toBeChecked();
  expect(await readSavedDestinations(phone)).toMatchObject([
    { url: 'srtla://scanned.test:5000', streamId: 'madeUpKey' },
  ]);
});

test('import: a code that is no streaming address is explained, and scanning goes on', async ({
  app,
  environment,
}) => {
  await environment.update({ qrCodeText: 'rist://scanned.test:4000' });
  await openScanner(app);
  await expect(app.getByRole('alert')).toContainText('not a streaming address');

  await environment.update({ qrCodeText: SCANNED_URL });

  await expect(getButton(app, 'Import')).toBeVisible();
});

test('import: a stream that starts meanwhile withdraws the question', async ({ app, phone, environment }) => {
  await environment.update({ qrCodeText: SCANNED_URL });
  await openScanner(app);
  await expect(getButton(app, 'Import')).toBeVisible();

  await phone.goLive({ name: 'Relay' });

  await expect(app.getByText('Stop the stream to import a destination')).toBeVisible();
  await expect(getButton(app, 'Import')).toBeHidden();
  expect(await readSavedDestinations(phone)).toMatchObject([{ name: 'Relay' }]);
});

test('import: a pasted link saves the chosen destinations, and activates its selected one', async ({
  app,
  phone,
}) => {
  const streams = [
    { name: 'Home', url: 'srt://home.test:4000' },
    { name: 'Spare', url: 'srt://spare.test:4000' },
    { name: 'Direct', url: 'rist://ingest.test:4000' },
    { name: 'Relay', url: SCANNED_URL, selected: true },
  ];
  await openNewDestination(app);
  await getField(app, 'SRT URL').fill(`moblin://?${encodeURIComponent(JSON.stringify({ streams }))}`);
  await expect(app.getByRole('alert')).toContainText('“Direct” was skipped');

  await getButton(app, 'Review all 3').click();
  await app.getByRole('switch', { name: 'Spare' }).click();
  await getButton(app, 'Import').click();

  await expect(app.getByRole('radio', { name: 'Relay' })).toBeChecked();
  expect(await readSavedDestinations(phone)).toMatchObject([{ name: 'Relay' }, { name: 'Home' }]);
});
