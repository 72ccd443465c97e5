import { colord } from 'colord';
import { colors } from '../../src/ui/theme';
import { expect, test } from './support/fixtures';
import { doubleTapElement, tapButtons } from './support/gestures';

async function enterNumber(app, name, text) {
  const field = app.getByRole('textbox', { name });
  await field.fill(text);
  await field.blur();
}

test('check 9: a warning threshold of 25 turns the temperature chip amber', async ({ app }) => {
  await expect(app.getByText('33 °C')).toHaveCSS('color', colord(colors.good).toRgbString());

  await tapButtons(app, 'Settings', 'Heat and alerts');
  await enterNumber(app, 'Warning temperature', '25');
  await tapButtons(app, 'Back', 'Back');

  await expect(app.getByLabel('Temperature: 33 °C Warm')).toBeVisible();
  await expect(app.getByText('33 °C')).toHaveCSS('color', colord(colors.warning).toRgbString());
});

test('the index of Settings shows a changed value', async ({ app }) => {
  await tapButtons(app, 'Settings', 'Video and sound');
  await app.getByRole('radio', { name: '720p' }).click();
  await tapButtons(app, 'Back');

  await expect(app.getByRole('button', { name: 'Video and sound' })).toContainText(
    '720p · 30 fps · 6000 kbps',
  );
});

test('a double tap on a row or on Back moves by one screen', async ({ app }) => {
  await tapButtons(app, 'Settings');

  await doubleTapElement(app.getByRole('button', { name: 'Destinations' }));
  await expect(app.getByRole('heading', { name: 'Destinations', exact: true })).toBeVisible();
  await doubleTapElement(app.getByRole('button', { name: 'Back', exact: true }));

  await expect(app.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

for (const { supportsHevc, expectedCodecs } of [
  { supportsHevc: false, expectedCodecs: ['H.264'] },
  { supportsHevc: true, expectedCodecs: ['H.264', 'H.265'] },
]) {
  test.describe(`an encoder with ${expectedCodecs.join(' and ')}`, () => {
    test.use({ initialEnvironment: { supportsHevc } });

    test('check 12: H.265 is offered only if the encoder has it', async ({ app }) => {
      await tapButtons(app, 'Settings', 'Video and sound');
      await expect(app.getByRole('radiogroup', { name: 'Codec' }).getByRole('radio')).toHaveText(
        expectedCodecs,
      );
    });
  });
}

test('only detected stabilization modes are offered', async ({ app }) => {
  await tapButtons(app, 'Settings', 'Cameras');

  await expect(app.getByRole('radiogroup', { name: 'Front stabilization' }).getByRole('radio')).toHaveText([
    'Off',
    'EIS',
  ]);
  await expect(app.getByText('Not supported')).toHaveCount(1);
});

test('a conflicting threshold shows an error, and is saved once the conflict is resolved', async ({
  app,
  phone,
}) => {
  const getThreshold = () => phone.evaluate(({ settings }) => settings.getState().tempWarnC);
  await tapButtons(app, 'Settings', 'Heat and alerts');

  await enterNumber(app, 'Warning temperature', '47,5');
  await expect(app.getByRole('alert')).toHaveText('The warning temperature must be below the critical one');
  expect(await getThreshold()).toBe(40);

  await enterNumber(app, 'Critical temperature', ' 50 ');
  await expect.poll(getThreshold).toBe(47.5);
});

test('both thresholds are saved if Settings closes while the second is being edited', async ({
  app,
  phone,
}) => {
  await tapButtons(app, 'Settings', 'Heat and alerts');
  await enterNumber(app, 'Warning temperature', '48');
  await app.getByRole('textbox', { name: 'Critical temperature' }).fill('52');

  // A mouse click would blur the field first, which a phone's Back does not.
  await app.getByRole('button', { name: 'Back', exact: true }).dispatchEvent('click');

  await expect
    .poll(() => phone.evaluate(({ settings }) => settings.getState()))
    .toMatchObject({ tempWarnC: 48, tempCritC: 52 });
});

test('a panel port that browsers block is refused', async ({ app }) => {
  await tapButtons(app, 'Settings', 'Remote panel');
  await app.getByRole('switch', { name: 'Remote control' }).click();

  await enterNumber(app, 'Port', '6000');

  await expect(app.getByRole('alert').filter({ hasText: 'Browsers block port 6000' })).toBeVisible();
});

test('Settings says why 60 fps is missing with PiP on', async ({ app }) => {
  await tapButtons(app, 'Settings', 'Video and sound');

  await expect(app.getByText('For 60 fps, turn PiP off')).toBeVisible();
});

test('leaving Settings with an invalid number says that it was not saved', async ({ app }) => {
  await tapButtons(app, 'Settings', 'Video and sound');
  await enterNumber(app, 'Maximum bitrate', '30000');

  await tapButtons(app, 'Back', 'Discard');

  await expect(app.getByText('Maximum bitrate was not changed')).toBeVisible();
});

test('Back asks before it discards text that cannot be saved', async ({ app }) => {
  await tapButtons(app, 'Settings', 'Video and sound');
  await enterNumber(app, 'Maximum bitrate', '30000');

  await tapButtons(app, 'Back');
  await expect(app.getByRole('dialog')).toContainText('Maximum bitrate cannot be saved');
  await tapButtons(app, 'Keep editing');

  await expect(app.getByRole('textbox', { name: 'Maximum bitrate' })).toHaveValue('30000');
});

test('the chosen formats reach the receiver, and are locked while live', async ({ app, phone, received }) => {
  await tapButtons(app, 'Settings', 'Video and sound');
  await app.getByRole('radio', { name: 'Portrait' }).click();
  await app.getByRole('radio', { name: '44.1 kHz' }).click();
  await app.getByRole('switch', { name: 'Stereo' }).click();

  await phone.goLive();

  expect(await received.waitForFrame()).toMatchObject({ widthPx: 480, heightPx: 854 });
  expect(await received.waitForAudio()).toMatchObject({ sampleRateHz: 44_100, channelCount: 2 });
  for (const name of ['720p', '24', 'H.264'])
    await expect(app.getByRole('radio', { name, exact: true })).toBeDisabled();
});
