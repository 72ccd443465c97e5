import { describe, expect, test, vi } from 'vitest';
import { TEST_UTTERANCE_DURATION_MS } from '../../../test/stand-ins/app';
import { launchChatApp } from '../../../test/stand-ins/chat-app';
import { listNoticeCodes, startAudioLevels } from '../../../test/stand-ins/notices';

const ALL_ON = { readsNotices: true, readsPaidEvents: true, readsChat: true };

const createOutput = (kind) => ({ id: kind, name: kind, kind });

async function launchSpeechApp(settings = ALL_ON, outputKinds = ['wired']) {
  const app = await launchChatApp();
  const { runtime, deviceState, network, speechEngine } = app;
  startAudioLevels(app.core);
  await app.addChannel('twitch');
  await runtime.speech.settings.update(settings);
  deviceState.listener.onAudioOutputs(outputKinds.map(createOutput));
  const { audioOutputs } = runtime.speech;
  for (const output of audioOutputs.getState())
    audioOutputs.setDeviceType(output, output.deviceType ?? 'headphones');

  async function waitForSpokenTexts(durationMs = 10_000) {
    await vi.advanceTimersByTimeAsync(durationMs);
    return speechEngine.speakText.mock.calls.map(([text]) => text);
  }
  async function postMessage(text, fields = {}) {
    const id = network.twitch.postMessage({ author: 'Ann', text, ...fields });
    await vi.advanceTimersByTimeAsync(0);
    return id;
  }
  async function postEachKind() {
    runtime.privacy.setMuted(true);
    network.twitch.postSubscription({ author: 'Sue', months: 3 });
    await postMessage('hello');
  }
  const sendCrewMessage = (text) =>
    runtime.commands.runCommand({ type: 'showMessage', author: 'Mod', text, source: { type: 'chat' } });
  return { ...app, twitch: network.twitch, postEachKind, postMessage, sendCrewMessage, waitForSpokenTexts };
}

describe('switches and outputs', () => {
  test.each([
    [{}, []],
    [{ readsNotices: true }, ['Mute is on.']],
    [{ readsPaidEvents: true }, ['Sue subscribed for 3 months']],
    [{ readsChat: true }, ['Ann: hello']],
  ])('%o speaks %o', async (settings, expected) => {
    const { postEachKind, waitForSpokenTexts } = await launchSpeechApp(settings);
    await postEachKind();
    expect(await waitForSpokenTexts()).toEqual(expected);
  });

  test.each([
    [[], {}, 0],
    [['builtIn', 'other'], {}, 0],
    [['builtIn'], { allowsSpeaker: true }, 3],
    [['usb'], {}, 3],
    [['builtIn', 'bluetooth'], {}, 3],
    [['usb', 'bluetooth'], { isBluetoothSpeaker: true }, 0],
  ])('outputs %o with %o give %i utterances', async (outputKinds, settings, expectedCount) => {
    const { postEachKind, waitForSpokenTexts } = await launchSpeechApp(
      { ...ALL_ON, ...settings },
      outputKinds,
    );
    await postEachKind();
    expect(await waitForSpokenTexts()).toHaveLength(expectedCount);
  });

  test.each([
    ['unplugging the headphones', (listener) => listener.onAudioOutputs([createOutput('builtIn')])],
    ['a call', (listener) => listener.onMicrophoneAccess({ isInCall: true })],
  ])('%s stops speech at once and empties the queue', async (_name, reportChange) => {
    const { deviceState, postEachKind, speechEngine, waitForSpokenTexts } = await launchSpeechApp();
    await postEachKind();
    reportChange(deviceState.listener);
    expect(speechEngine.stopSpeaking).toHaveBeenCalledOnce();
    expect(await waitForSpokenTexts()).toHaveLength(1);
  });

  test('a crew message is not spoken on an allowed speaker', async () => {
    const app = await launchSpeechApp({ ...ALL_ON, allowsSpeaker: true }, ['builtIn']);
    await app.sendCrewMessage('Your address is visible');
    expect(listNoticeCodes(app.runtime)).toContain('crewMessage');
    expect(await app.waitForSpokenTexts()).toEqual([]);
  });

  test('a crew message does not continue on an allowed speaker', async () => {
    const app = await launchSpeechApp({ ...ALL_ON, allowsSpeaker: true });
    await app.sendCrewMessage('Your address is visible');
    await app.sendCrewMessage('Turn around');
    app.deviceState.listener.onAudioOutputs([createOutput('builtIn')]);
    expect(app.speechEngine.stopSpeaking).toHaveBeenCalledOnce();
    expect(await app.waitForSpokenTexts()).toEqual(['Mod says: Your address is visible']);
  });
});

describe('order', () => {
  test('notices come first, then paid events, then moderators and mentions', async () => {
    const { postMessage, runtime, twitch, waitForSpokenTexts } = await launchSpeechApp();
    runtime.speech.playSample();
    await postMessage('plain');
    await postMessage('hi @walks');
    await postMessage('slow down', { badge: 'moderator' });
    twitch.postSubscription({ author: 'Sue', months: 3 });
    await vi.advanceTimersByTimeAsync(0);
    runtime.privacy.setMuted(true);
    expect((await waitForSpokenTexts()).slice(1)).toEqual([
      'Mute is on.',
      'Sue subscribed for 3 months',
      'Ann: hi walks',
      'Ann: slow down',
      'Ann: plain',
    ]);
  });

  test('a paid event that a notice interrupts is repeated', async () => {
    const { runtime, twitch, waitForSpokenTexts } = await launchSpeechApp();
    twitch.postSubscription({ author: 'Sue', months: 3 });
    await vi.advanceTimersByTimeAsync(TEST_UTTERANCE_DURATION_MS / 2);
    runtime.privacy.setMuted(true);
    expect(await waitForSpokenTexts()).toEqual([
      'Sue subscribed for 3 months',
      'Mute is on.',
      'Sue subscribed for 3 months',
    ]);
  });

  test.each([2, 100])('at %i posts a second, no line starts 10 s late', async (postsPerS) => {
    const { postMessage, speechEngine } = await launchSpeechApp({ readsChat: true });
    const delaysMs = [];
    speechEngine.speakText.mockImplementation((text) => {
      delaysMs.push(Date.now() - Number(text.split(' ')[1]));
      return new Promise((resolve) => setTimeout(resolve, 3000));
    });
    for (let index = 0; index < 30 * postsPerS; index++) {
      await postMessage(String(Date.now()));
      await vi.advanceTimersByTimeAsync(1000 / postsPerS);
    }
    expect(delaysMs.length).toBeGreaterThanOrEqual(10);
    expect(Math.max(...delaysMs)).toBeLessThan(10_000);
  });
});

describe('skipped posts', () => {
  test.each([
    ['deleted', ({ twitch }, id) => twitch.deleteMessage({ id })],
    ['of a banned user', ({ twitch }) => twitch.banUser({ author: 'Troll' })],
    ['of a newly hidden user', ({ chat }) => chat.settings.update({ hiddenUsers: ['troll'] })],
  ])('a waiting line that is %s is dropped', async (_name, removePost) => {
    const app = await launchSpeechApp();
    await app.postMessage('hello');
    await removePost(app, await app.postMessage('rude', { author: 'Troll' }));
    expect(await app.waitForSpokenTexts()).toEqual(['Ann: hello']);
  });

  test('a line that is deleted while it is spoken stops', async () => {
    const { postMessage, speechEngine, twitch } = await launchSpeechApp();
    twitch.deleteMessage({ id: await postMessage('rude') });
    await vi.advanceTimersByTimeAsync(0);
    expect(speechEngine.stopSpeaking).toHaveBeenCalledOnce();
  });

  test('a command is skipped although the overlay shows it', async () => {
    const { chat, postMessage, waitForSpokenTexts } = await launchSpeechApp();
    await chat.settings.update({ hidesCommands: false });
    await postMessage('!uptime');
    expect(await waitForSpokenTexts()).toEqual([]);
  });

  test("a channel's third-party emotes are not spoken", async () => {
    const { postMessage, waitForSpokenTexts } = await launchSpeechApp();
    await vi.advanceTimersByTimeAsync(1000);
    await postMessage('irlHeart lovely');
    expect(await waitForSpokenTexts()).toEqual(['Ann: lovely']);
  });
});

describe('notices', () => {
  test('a notice that ends while it waits is dropped', async () => {
    const { runtime, waitForSpokenTexts } = await launchSpeechApp();
    runtime.speech.playSample();
    runtime.privacy.setMuted(true);
    runtime.privacy.setMuted(false);
    expect(await waitForSpokenTexts()).toHaveLength(1);
  });

  test('a warning that comes and goes is spoken once a minute', async () => {
    const { deviceState, waitForSpokenTexts } = await launchSpeechApp();
    for (const batteryTemperatureC of [45, 44, 45]) {
      deviceState.listener.onHeat({ batteryTemperatureC });
      await vi.advanceTimersByTimeAsync(2000);
    }
    expect(await waitForSpokenTexts()).toEqual(['The phone is too hot. Move it into the shade.']);
  });

  test('an engine that fails is reported', async () => {
    const { postMessage, runtime, speechEngine } = await launchSpeechApp();
    speechEngine.speakText.mockRejectedValue(new Error('No engine'));
    await postMessage('hello');
    expect(listNoticeCodes(runtime)).toContain('speechFailed');
  });

  test('an utterance that never ends does not block later ones', async () => {
    const { postMessage, speechEngine, waitForSpokenTexts } = await launchSpeechApp({ readsChat: true });
    speechEngine.speakText.mockReturnValueOnce(new Promise(() => {}));
    await postMessage('first');
    await vi.advanceTimersByTimeAsync(15_000);
    await postMessage('second');
    expect(await waitForSpokenTexts()).toEqual(['Ann: first', 'Ann: second']);
  });
});
