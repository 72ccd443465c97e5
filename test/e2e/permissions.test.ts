import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';

test.use({
  initialEnvironment: {
    permissions: { camera: 'undetermined', microphone: 'undetermined', localNetwork: 'undetermined' },
  },
});

test('a denied permission is explained, and the preview stays blank until it is granted', async ({
  app,
  phone,
  environment,
}) => {
  const answerPrompt = (name: RegExp, answer: string) =>
    app.getByRole('alertdialog', { name }).getByRole('button', { name: answer }).click();
  await app.getByRole('button', { name: 'Allow access' }).click();
  await answerPrompt(/camera/, 'Grant');
  await answerPrompt(/microphone/, 'Deny');
  await answerPrompt(/local network/, 'Grant');

  await expect(app.getByText('Microphone access is off')).toBeVisible();
  await expect(app.getByTestId('preview')).toHaveCount(0);
  expect(await phone.evaluate(({ device }) => device.getCameraFrameCount('back'))).toBe(0);

  await app.getByRole('button', { name: 'Open settings' }).click();
  expect((await phone.getActivity()).settingsOpenCount).toBe(1);
  await environment.update({
    permissions: { camera: 'granted', microphone: 'granted', localNetwork: 'granted' },
  });

  await expect
    .poll(async () => identifyCamera((await phone.capturePreview()).getColor(0.5, 0.3)))
    .toBe('back');
});
