import type { Locator } from '@playwright/test';
import { getButton, getField, openList, readSavedDestinations } from './destination-screens';
import { hasMoved } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { dragBy } from './support/gestures';
import { getLongestGapMs } from './support/received-stream';

function swipeLeft(row: Locator) {
  return dragBy(row, -200, 0);
}

test('check 1: a fresh install has no destinations, and Go Live opens Destination Edit', async ({ app }) => {
  await openList(app);
  await expect(app.getByText('No destinations yet')).toBeVisible();
  await getButton(app, 'Back').click();

  await getButton(app, 'Go Live').click();

  await expect(app.getByRole('heading', { name: 'New destination' })).toBeVisible();
});

test('check 2: a latency of 10 shows an inline error, and nothing is saved until it is valid', async ({
  app,
  phone,
}) => {
  await getButton(app, 'Go Live').click();
  await getField(app, 'SRT URL').fill('srt://receiver.test:4000');
  await getField(app, 'Name').fill('Home');
  await getField(app, 'Latency').fill('10');

  await getButton(app, 'Save').click();

  await expect(app.getByRole('alert')).toHaveText('Enter a number from 20 to 8000 ms');
  expect(await readSavedDestinations(phone)).toEqual([]);

  await getField(app, 'Latency').fill('1500');
  await getButton(app, 'Save').click();

  await expect(app.getByRole('radio', { name: 'Home receiver.test:4000 1500 ms' })).toBeChecked();
});

test('tapping a destination activates it, also after a restart', async ({ app, phone }) => {
  await phone.addLocalReceiver({ name: 'Spare' });
  await phone.addLocalReceiver({ name: 'Main' });
  await openList(app);

  await app.getByRole('radio', { name: 'Spare' }).click();

  await expect(app.getByRole('radio', { checked: true })).toContainText('Spare');
  // Queued behind the activation, so the restart cannot overtake its write.
  await phone.updateSettings({});
  await phone.restart();
  await expect(app.getByLabel('Destination: Spare')).toBeVisible();
});

test('a swipe deletes a destination only after confirmation, and does not activate it', async ({
  app,
  phone,
}) => {
  await phone.addLocalReceiver({ name: 'Spare' });
  await phone.addLocalReceiver({ name: 'Main' });
  await openList(app);
  const row = app.getByRole('radio', { name: 'Spare' });

  await swipeLeft(row);
  await getButton(app, 'Cancel').click();

  await expect(row).toBeEnabled();
  await expect(row).not.toBeChecked();

  await swipeLeft(row);
  await getButton(app, 'Delete').click();

  await expect(app.getByRole('radio')).toHaveText([/Main/]);
  expect(await readSavedDestinations(phone)).toMatchObject([{ name: 'Main' }]);
});

test('deleting the active destination from its form leaves none active', async ({ app, phone }) => {
  await phone.addLocalReceiver({ name: 'Spare' });
  await phone.addLocalReceiver({ name: 'Main' });
  await openList(app);
  await getButton(app, 'Edit Main').click();

  await getButton(app, 'Delete destination').click();
  await getButton(app, 'Delete').click();

  await expect(app.getByText('No destination is chosen')).toBeVisible();
  await expect
    .poll(() => phone.evaluate(({ settings }) => settings.getState().activeDestinationId))
    .toBeNull();
});

test('editing, then deleting, the active destination while live does not cut the stream', async ({
  app,
  phone,
  received,
}) => {
  await phone.goLive({ name: 'Relay', latencyMs: 2000 });
  await received.waitForFrame();
  const getStates = await phone.recordStates();
  await openList(app);
  await getButton(app, 'Edit Relay').click();
  await getField(app, 'SRT URL').fill('srt://receiver.test:9');
  await expect(app.getByRole('status')).toContainText('Changes apply to the next stream');

  await getButton(app, 'Save').click();
  await swipeLeft(app.getByRole('radio', { name: 'receiver.test:9' }));
  await getButton(app, 'Delete').click();

  await expect(app.getByText('No destinations yet')).toBeVisible();
  const frameAtDelete = await received.waitForFrame();
  // Twice the latency, so these frames were captured after the delete.
  await received.waitForFrame(
    (frame) => frame.timeMs > frameAtDelete.timeMs + 4000 && hasMoved(frameAtDelete, frame),
  );
  expect(await getStates()).toEqual(['live']);
  expect(received.decodeErrors).toEqual([]);
  expect(getLongestGapMs(received.audioFrames.map(({ timeMs }) => timeMs))).toBeLessThan(25);
});
