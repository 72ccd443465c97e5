import { once } from 'node:events';
import { PANEL_PIN } from '../integration/support/panel';
import { identifyCamera } from './support/bitmap';
import { test as base, expect } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { startObsStudio } from './support/obs-studio';
import { enablePanel, openPanel } from './support/panel';

const test = base.extend({
  obs: async ({ backend }, use) => {
    const obs = await startObsStudio(backend.receiver);
    await use(obs);
    await obs.close();
  },
});

test('obs: a scanned code gives control of the OBS that plays the stream', async ({
  context,
  app,
  phone,
  environment,
  obs,
}) => {
  await phone.addLocalReceiver();
  await tapButtons(
    app,
    'Settings',
    'Destinations',
    'Edit Local receiver',
    'OBS remote control',
    'Scan OBS’s code',
  );
  await obs.setUpScenes();
  await environment.update({ qrCodeText: obs.qrCodeText });
  await expect(app.getByLabel('Password', { exact: true })).not.toBeEmpty();
  await environment.update({ qrCodeText: '' });
  await tapButtons(app, 'Save');
  await expect(app.getByRole('heading', { name: 'Edit destination' })).toBeVisible();
  await tapButtons(app, 'Back', 'Back', 'Back');
  await phone.goLive();
  await expect(async () => expect(identifyCamera(await obs.readSourceColor())).toBe('back')).toPass();
  await expect(app.getByText('You are live, but OBS is not streaming.')).toBeVisible();

  await tapButtons(app, 'OBS: Not streaming · Scene', 'Start OBS', 'Start');
  await expect.poll(() => obs.client.call('GetStreamStatus')).toMatchObject({ outputActive: true });
  await Promise.all([once(obs.mediaServer, 'connection'), tapButtons(app, 'Reopen source')]);
  await app.getByRole('radio', { name: 'BRB' }).first().click();
  await tapButtons(app, 'Close');
  await expect(app.getByRole('button', { name: 'OBS: Streaming · BRB' })).toBeVisible();

  const panel = await openPanel(context, await enablePanel(phone), PANEL_PIN);
  await panel.getByRole('button', { name: 'Scene', exact: true }).click();
  await expect(app.getByRole('button', { name: 'OBS: Streaming · Scene' })).toBeVisible();
});
