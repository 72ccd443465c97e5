import { expect, test } from './support/fixtures';

test("Settings leads to libsrt's licence", async ({ app }) => {
  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Open-source licences' }).click();
  await app.getByRole('button', { name: 'libsrt' }).click();
  await expect(app.getByText('Mozilla Public License Version 2.0')).toBeVisible();
});

test('Settings leads to the privacy policy', async ({ app }) => {
  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Privacy policy' }).click();
  await expect(app.getByRole('group', { name: 'What we collect' })).toContainText('Nothing.');
});
