import { delay } from 'es-toolkit';
import type { SpeechOptions, SpeechService, Voice } from '../../src/services/speech-service';
import { activityStore } from './phone-activity';

const SILENT_VOICE: Voice = { id: 'silent', name: 'Silent voice', language: 'en-US' };
const SILENT_CHARACTERS_PER_S = 15;
const MAX_UTTERANCE_COUNT = 100;

/** A remote voice would send the text to the browser's vendor. */
const listBrowserVoices = (): SpeechSynthesisVoice[] =>
  speechSynthesis.getVoices().filter(({ localService }) => localService);

function playText(text: string, { rate, voiceId }: SpeechOptions): Promise<unknown> {
  const voices = listBrowserVoices();
  const voice = voices.find(({ voiceURI }) => voiceURI === voiceId) ?? voices[0];
  if (!voice) return delay((1000 * text.length) / (SILENT_CHARACTERS_PER_S * rate));
  return new Promise((onend, onerror) =>
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { rate, voice, onend, onerror })),
  );
}

/** The browser's speech. A browser without voices stays silent for as long as the text would take. */
export const speechEngine: SpeechService = {
  listVoices: async () => {
    const voices = listBrowserVoices().map(({ voiceURI, name, lang }) => ({
      id: voiceURI,
      name,
      language: lang,
    }));
    return voices.length > 0 ? voices : [SILENT_VOICE];
  },
  speakText: async (text, options) => {
    const utterance = { text, ...options };
    activityStore.setState(({ utterances }) => ({
      utterances: [...utterances, utterance].slice(-MAX_UTTERANCE_COUNT),
    }));
    await playText(text, options);
  },
  stopSpeaking: () => {
    speechSynthesis.cancel();
    activityStore.setState(({ speechStopCount }) => ({ speechStopCount: speechStopCount + 1 }));
  },
};
