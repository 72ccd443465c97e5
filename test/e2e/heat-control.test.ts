import { identifyCamera, isCloseColor } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { shortenLongTimers } from './support/timers';

const COVER_COLOR = { red: 0x33, green: 0x2e, blue: 0x29 };
const getInsetColor = (frame) => frame.getColor(0.83, 0.72);
const hasInsetCamera = (frame) => identifyCamera(getInsetColor(frame)) === 'front';

test('heat control', async ({ app, phone, environment, received }) => {
  await phone.goLive();
  await received.waitForFrame(hasInsetCamera);
  const camerasInInset = new Set();
  received.onFrame((frame) => camerasInInset.add(identifyCamera(getInsetColor(frame))));
  await shortenLongTimers(phone);

  await environment.update({ heat: { batteryTemperatureC: 41 } });
  await expect(app.getByText('the screen is dimmed and the preview is slower')).toBeVisible();
  expect(await phone.getActivity()).toMatchObject({ brightnessLimit: 0.4 });

  await environment.update({ heat: { batteryTemperatureC: 46 } });
  await app.getByRole('button', { name: /^Show all/ }).click();
  await expect(app.getByText('the inset’s camera is off')).toBeVisible();
  await app.getByRole('button', { name: 'Close' }).click();
  await received.waitForFrame((frame) => isCloseColor(getInsetColor(frame), COVER_COLOR));
  await expect(app.getByRole('button', { name: 'PiP on' })).toBeVisible();

  await environment.update({ heat: { batteryTemperatureC: 35 } });
  await received.waitForFrame(hasInsetCamera);
  await expect.poll(phone.getActivity).toMatchObject({ brightnessLimit: 1 });
  expect([...camerasInInset]).not.toContain('back');

  await environment.update({ heat: { batteryTemperatureC: 41 } });
  await tapButtons(app, 'Settings', 'Heat and alerts');
  await app.getByRole('switch', { name: 'Heat control' }).click();
  expect(await phone.getActivity()).toMatchObject({ brightnessLimit: 1 });
});
