import { noop } from 'es-toolkit';
import type * as ExpoSpeech from 'expo-speech';
import type { SpeechService, Voice } from '../services/speech-service';

type Engine = Pick<typeof ExpoSpeech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

export function createPhoneSpeech(engine: Engine): SpeechService {
  let cachedVoices: Voice[] | undefined;
  let stopCount = 0;

  async function listVoices(): Promise<Voice[]> {
    const voices = await engine.getAvailableVoicesAsync();
    cachedVoices = voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
    return cachedVoices;
  }

  return {
    listVoices,
    speakText: async (text, { rate, voiceId }) => {
      const initialStopCount = stopCount;
      // This also waits for Android's engine to start. `stop` does not discard a text that was passed before then.
      const voices = cachedVoices ?? (await listVoices().catch(() => []));
      if (stopCount !== initialStopCount) return;
      await new Promise<void>((resolve, reject) =>
        engine.speak(text, {
          rate,
          // With an unknown voice, iOS speaks nothing and calls no callback.
          voice: voices.find(({ id }) => id === voiceId)?.id,
          // iOS then plays within the microphone's session, on its route and in the background, and sets no category.
          useApplicationAudioSession: true,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        }),
      );
    },
    stopSpeaking: () => {
      stopCount++;
      engine.stop().catch(noop);
    },
  };
}
