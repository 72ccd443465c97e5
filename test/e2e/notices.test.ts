import { expect, test } from './support/fixtures';
import { doubleTapElement, tapButtons } from './support/gestures';

test('Settings and the PiP Designer show a problem of the stream', async ({ app, phone, environment }) => {
  await phone.goLive();
  await tapButtons(app, 'Settings');

  await environment.update({ stalledCameras: ['back'] });

  await expect(app.getByRole('alert')).toContainText('The camera stopped');
  await tapButtons(app, 'Back', 'Tools', 'PiP Designer');
  await expect(app.getByRole('alert')).toContainText('The camera stopped');
});

test('notices that do not fit on a screen open in a sheet', async ({ app, environment }) => {
  await environment.update({ isCallActive: true });

  await tapButtons(app, 'Mute', 'Settings', 'Show all 2 notices');

  await expect(app.getByRole('dialog')).toContainText('Paused for a call.Mute is on.');
});

test('a double tap on Dismiss leaves the next message', async ({ app, phone }) => {
  await phone.evaluate(async ({ commands }) => {
    for (const author of ['Ada', 'Bo'])
      await commands.runCommand({ type: 'showMessage', author, text: 'hello', source: { type: 'panel' } });
  });

  await doubleTapElement(app.getByRole('button', { name: 'Dismiss' }));

  await expect(app.getByRole('alert')).toContainText('says: hello');
});

test('pocket mode shows Mute, heat and battery', async ({ app, environment }) => {
  await environment.update({
    heat: { batteryTemperatureC: 41 },
    battery: { levelPct: 62, isCharging: false },
  });

  await tapButtons(app, 'Mute', 'Tools', 'Pocket mode');

  await expect(app.getByText('Mute is on')).toBeVisible();
  await expect(app.getByLabel('Temperature: 41 °C Warm')).toBeVisible();
  await expect(app.getByLabel('Battery: 62%')).toBeVisible();
});
