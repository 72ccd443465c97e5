import { range } from 'es-toolkit';
import { connectChatChannels } from './chat-channels';
import { expect, test } from './support/fixtures';
import { doubleTapElement, tapButtons } from './support/gestures';

test.describe('in portrait', () => {
  test.use({ initialEnvironment: { phoneSize: 'small', orientation: 'portrait' } });

  test('a notice lies below the preview when there is no chat', async ({ app, environment }) => {
    await environment.update({ isCallActive: true });

    const notice = await app.getByText('Paused for a call.').boundingBox();
    const preview = await app.getByTestId('preview').boundingBox();
    expect(notice.y).toBeGreaterThan(preview.y + preview.height);
  });

  test('chat below the preview marks paid events and mentions', async ({ app, phone, backend }) => {
    await connectChatChannels(phone);
    backend.chat.kick.postTip({ author: 'Ada', amount: 100, text: 'for the ferry' });
    backend.chat.kick.postMessage({ author: 'Bo', text: '@walks look left' });
    backend.chat.kick.postMessage({ author: 'Cy', text: 'hello' });

    const findMarkedRows = (label: string) => app.locator(`[role=listitem]:has([aria-label="${label}"])`);
    await expect(findMarkedRows('Paid')).toHaveText([/for the ferry/]);
    await expect(findMarkedRows('Mentions you')).toHaveText([/look left/]);
    const preview = await app.getByTestId('preview').boundingBox();
    const chat = await app.getByRole('button', { name: 'Chat history' }).boundingBox();
    expect(chat.y).toBeGreaterThan(preview.y + preview.height);
  });
});

test('Privacy and Mute have a banner only during a stream', async ({ app, phone }) => {
  const banners = app.getByText(/^(Privacy|Mute) is on/);
  await tapButtons(app, 'Mute', 'Privacy');
  await expect(app.getByRole('button', { name: 'End privacy' })).toBeVisible();
  await expect(banners).toHaveCount(0);

  await phone.goLive();
  await expect(banners).toHaveText(['Privacy is on. Viewers see a card and hear nothing.']);
});

test.describe('on the small phone', () => {
  test.use({ initialEnvironment: { phoneSize: 'small' } });

  test('a double tap on Close in Tools does not reach Privacy under it', async ({ app, phone }) => {
    await tapButtons(app, 'Privacy');
    // Resets the Privacy button's own double-tap detector, which would also ignore the tap.
    await phone.restart();
    await tapButtons(app, 'Tools');
    await app.getByRole('tab', { name: 'Camera' }).click();

    await doubleTapElement(app.getByRole('button', { name: 'Close' }));

    await expect(app.getByRole('dialog')).toHaveCount(0);
    await expect(app.getByRole('button', { name: 'End privacy' })).toBeVisible();
  });
});

test('Privacy is one tap while a sheet covers its button', async ({ app, phone }) => {
  await phone.goLive();

  await tapButtons(app, 'Tools', 'Turn Privacy on');

  await expect(app.getByRole('dialog')).toHaveCount(0);
  await expect(app.getByRole('button', { name: 'End privacy' })).toBeVisible();
});

test('a double tap on Fold leaves the buttons folded', async ({ app }) => {
  await doubleTapElement(app.getByRole('button', { name: 'Fold buttons' }));

  await expect(app.getByRole('button', { name: 'More buttons' })).toBeVisible();
});

test('a double tap on Stop leaves its question open', async ({ app, phone }) => {
  await phone.goLive();

  await doubleTapElement(app.getByRole('button', { name: 'Stop' }));

  await expect(app.getByText('Stop the stream?')).toBeVisible();
});

test('the chat history pauses while it is scrolled up', async ({ app, page, phone, backend }) => {
  await connectChatChannels(phone);
  for (const index of range(60)) backend.chat.twitch.postMessage({ author: 'Ada', text: `line ${index}` });
  await app.getByRole('button', { name: 'Chat history' }).click();
  await app.getByText('line 59').hover();
  await page.mouse.wheel(0, -100);
  await expect(app.getByRole('heading', { name: 'Paused' })).toBeVisible();

  backend.chat.twitch.postMessage({ author: 'Bo', text: 'latest' });
  await expect.poll(() => phone.evaluate(({ chat }) => chat.history.getState().length)).toBe(61);
  await expect(app.getByText('latest')).toHaveCount(0);
  await app.getByRole('button', { name: 'Newest' }).click();
  await expect(app.getByText('latest')).toBeInViewport();
});

test('in landscape, several warnings take one banner, which ends above the middle of the preview', async ({
  app,
  environment,
}) => {
  await environment.update({
    phoneSize: 'small',
    heat: { batteryTemperatureC: 46 },
    battery: { levelPct: 9, isCharging: false },
  });

  const count = await app.getByRole('button', { name: /^Show all \d notices/ }).boundingBox();
  const preview = await app.getByTestId('preview').boundingBox();
  await expect(app.getByRole('alert')).toHaveCount(1);
  expect(count.y + count.height).toBeLessThan(preview.y + preview.height / 2);
});

test('the buttons fold to Privacy, Mute and More, and come back', async ({ app }) => {
  const buttons = app.getByRole('button', {
    name: /^(Privacy|Mute|More|Fold|Go Live|Swap|PiP|Tools|Overlays|Settings)/,
  });
  await app.getByRole('button', { name: 'Fold buttons' }).click();
  await expect(buttons).toHaveText(['Privacy', 'Mute', 'More']);
  await app.getByRole('button', { name: 'More buttons' }).click();
  await expect(buttons).toHaveCount(9);
});

test('Back asks before it stops the stream while Stop is folded away', async ({ app, phone }) => {
  await app.getByRole('button', { name: 'Fold buttons' }).click();
  await phone.goLive();
  await phone.pressBack();
  await expect(app.getByText('Stop the stream?')).toBeVisible();
});
