import { expect, test, vi } from 'vitest';
import { createPhoneSpeech } from './speech';

function createFixture() {
  const engine = {
    getAvailableVoicesAsync: async () => [{ identifier: 'moira', name: 'Moira', language: 'en-IE' }],
    speak: vi.fn((_text, { onDone }) => onDone()),
    stop: async () => {},
  };
  return { engine, speech: createPhoneSpeech(engine) };
}

test("it speaks with the chosen voice in the app's audio session", async () => {
  const { engine, speech } = createFixture();
  await speech.speakText('Hello', { rate: 1.5, voiceId: 'moira' });
  expect(engine.speak.mock.lastCall).toMatchObject([
    'Hello',
    { rate: 1.5, voice: 'moira', useApplicationAudioSession: true },
  ]);
});

test('a voice that is not installed is not passed to the engine', async () => {
  const { engine, speech } = createFixture();
  await speech.speakText('Hello', { rate: 1, voiceId: 'removed' });
  expect(engine.speak.mock.lastCall[1].voice).toBeUndefined();
});

test('a text that is stopped while the engine starts is never spoken', async () => {
  const { engine, speech } = createFixture();
  const speaking = speech.speakText('Hello', { rate: 1 });
  speech.stopSpeaking();
  await speaking;
  expect(engine.speak).not.toHaveBeenCalled();
});
