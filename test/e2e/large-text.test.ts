import { LARGE_FONT_SCALE } from '../../dev/environment/environment';
import { getScreenGeometry } from '../../dev/phone/screen-geometry';
import { connectChatChannels, enableChatCommands } from './chat-channels';
import { listLayoutFaults } from './layout-faults';
import { listRoutes } from './routes';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { enablePanel } from './support/panel';

test.use({ initialEnvironment: { phoneSize: 'small', fontScale: LARGE_FONT_SCALE } });

test('large text: every screen fits the small phone in both orientations', async ({
  app,
  environment,
  phone,
}) => {
  await phone.addLocalReceiver();
  await connectChatChannels(phone);
  await enableChatCommands(phone);
  await enablePanel(phone);
  // The source gets the destination's id, so that one parameter serves every route that takes an id.
  const id = await phone.evaluate(async ({ browserSources, destinations }) => {
    const destinationId = destinations.active.getState().id;
    await browserSources.saveSource({ name: 'Alerts', content: { html: '<p></p>' } }, destinationId);
    return destinationId;
  });

  for (const orientation of ['landscape', 'portrait'] as const) {
    const checkLayout = (name) =>
      expect.soft.poll(() => listLayoutFaults(phone.getFrame()), `${name} in ${orientation}`).toEqual([]);
    await environment.update({ orientation });
    await expect(app).toHaveJSProperty(
      'clientWidth',
      getScreenGeometry({ phoneSize: 'small', orientation }).width,
    );

    await checkLayout('Live');
    for (const route of listRoutes().filter((path) => path !== '/')) {
      await phone.openRoute(`${route}?id=${id}`);
      await app.getByRole('button', { name: 'Back', exact: true }).waitFor();
      await checkLayout(route);
      await phone.pressBack();
      await app.getByRole('button', { name: 'Go Live' }).waitFor();
    }
    await tapButtons(app, 'Tools');
    for (const name of ['General', 'Camera', 'Sound']) {
      await app.getByRole('tab', { name }).click();
      await checkLayout(`Tools > ${name}`);
    }
    await tapButtons(app, 'Close');
  }
});

test('typed text survives a change of the text size and of the orientation', async ({
  app,
  environment,
  phone,
}) => {
  const field = app.getByRole('textbox', { name: 'Channel' });
  await phone.openRoute('/chat-channel');
  await field.fill('walks');

  await environment.update({ fontScale: 1, orientation: 'portrait' });

  await expect(field).toHaveCSS('font-size', '16px');
  await expect(field).toHaveValue('walks');
});
