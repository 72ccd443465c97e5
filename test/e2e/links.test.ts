import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

const listLinkIds = (phone) =>
  phone.evaluate(({ session }) => session.stats.getState().links.map(({ id }) => id));

test('links: one of two USB modems is turned off while live', async ({ app, phone, environment }) => {
  await phone.goLive();
  await environment.update({ firstModem: 'up', secondModem: 'up' });
  await expect(app.getByLabel(/^Ethernet: \d/)).toBeVisible();
  await expect(app.getByLabel(/^Ethernet \(2\): \d/)).toBeVisible();

  await tapButtons(app, 'Settings', 'Links and data');
  await app.getByRole('group', { name: 'Ethernet (2)' }).getByRole('radio', { name: 'Off' }).click();

  await expect.poll(() => listLinkIds(phone)).toEqual(['wifi', 'cellular', 'ethernet:eth0']);
});
