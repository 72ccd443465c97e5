import { connectChatChannels } from './chat-channels';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

test('speech', async ({ app, phone, environment, backend }) => {
  const { twitch, kick } = backend.chat;
  const listSpokenTexts = async () => (await phone.getActivity()).utterances.map(({ text }) => text);
  const waitForSpeech = (text) =>
    expect.poll(listSpokenTexts, { intervals: [100] }).toContainEqual(expect.stringContaining(text));
  await connectChatChannels(phone);
  await phone.goLive();

  await tapButtons(app, 'Settings', 'Speech');
  for (const name of ['Notices', 'Paid events', 'Chat'])
    await app.getByRole('switch', { name, exact: true }).click();
  await app.getByRole('radio', { name: 'Headphones' }).click();
  await app.getByRole('radio').last().click();
  await phone.evaluate(({ speech }) => speech.settings.update({ rate: 2 }));
  kick.postSubscription({ author: 'Sue', months: 3 });
  await waitForSpeech('Sue subscribed for 3 months');
  expect((await phone.getActivity()).utterances.at(-1)).toMatchObject({
    rate: 2,
    voiceId: expect.any(String),
  });

  await environment.update({ isAirplaneMode: true });
  await waitForSpeech('Still trying.');
  await environment.update({ isAirplaneMode: false });
  await waitForSpeech('The stream is back.');

  await phone.evaluate(({ speech }) => speech.settings.update({ rate: 0.5 }));
  await environment.update({ isScreenLocked: true });
  twitch.postMessage({
    author: 'Ann',
    text: 'irlSmile see example.com/map the long way round by the river is much prettier than the road over the hill',
  });
  await waitForSpeech('Ann: see the long way');
  const { speechStopCount } = await phone.getActivity();
  await environment.update({ isHeadsetConnected: false });
  expect(await phone.getActivity()).toMatchObject({ speechStopCount: speechStopCount + 1 });

  twitch.postMessage({ author: 'Troll', text: 'rude words' });
  await expect
    .poll(() => phone.evaluate(({ chat }) => chat.history.getState().at(-1).post.author))
    .toBe('Troll');
  expect(await listSpokenTexts()).not.toContain('Troll: rude words');
});
