import type { AudioPort } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';
import {
  type DocumentDependencies,
  loadDocument,
  type StoredDocument,
} from '../../lib/storage/stored-document';
import type { Clock } from '../../services/services';
import type { SpeechService, Voice } from '../../services/speech-service';
import type { NoticeCondition } from '../../stream/notices/notice';
import type { Chat } from '../chat/chat';
import { type AudioOutputs, trackAudioOutputs } from './audio-outputs';
import { startChatSpeech } from './chat-speech';
import { type NoticeSpeechDependencies, startNoticeSpeech } from './notice-speech';
import { getSpeechOutput, listAllowedKinds, type SpeechOutput } from './speech-output';
import { createSpeechQueue, type SpeechQueue, type Utterance } from './speech-queue';
import { SPEECH_SETTINGS_DOCUMENT, type SpeechSettings } from './speech-settings';

/** Reads notices and chat aloud. */
export interface Speech {
  settings: StoredDocument<SpeechSettings>;
  audioOutputs: AudioOutputs;
  output: ReadonlyStore<SpeechOutput>;
  listVoices(): Promise<Voice[]>;
  playSample(): void;
}

interface Dependencies extends DocumentDependencies, NoticeSpeechDependencies {
  captureStatus: ReadonlyStore<{ isInterrupted: boolean }>;
  chat: Chat;
  clock: Clock;
  microphone: ReadonlyStore<{ outputs: AudioPort[] }>;
  speechEngine: SpeechService;
}

function getOutputQuestion(
  audioOutputs: AudioOutputs,
  settings: SpeechSettings,
): NoticeCondition | undefined {
  const unknownOutput = audioOutputs.getState().find(({ deviceType }) => !deviceType);
  if (!unknownOutput || !(settings.readsNotices || settings.readsPaidEvents || settings.readsChat))
    return undefined;
  return {
    code: 'speechOutputUnknown',
    name: unknownOutput.name,
    onAction: () => audioOutputs.setDeviceType(unknownOutput, 'headphones'),
    onDismiss: () => audioOutputs.setDeviceType(unknownOutput, 'speaker'),
  };
}

export async function loadSpeech(dependencies: Dependencies): Promise<Speech> {
  const { captureStatus, chat, microphone, notices, speechEngine } = dependencies;
  const settings = await loadDocument(dependencies, SPEECH_SETTINGS_DOCUMENT);
  const audioOutputs = trackAudioOutputs(microphone, settings);
  const output = createDerivedStore(() => getSpeechOutput(audioOutputs.getState(), settings.getState()));
  const allowedKinds = createDerivedStore(() =>
    captureStatus.getState().isInterrupted ? [] : listAllowedKinds(output.getState(), settings.getState()),
  );
  const isAllowed = ({ kind }: Utterance): boolean => allowedKinds.getState().includes(kind);
  const queue = createSpeechQueue(dependencies, settings);
  const filteredQueue: SpeechQueue = {
    ...queue,
    addUtterance: (utterance) => isAllowed(utterance) && queue.addUtterance(utterance),
  };

  allowedKinds.subscribe(() => queue.removeUtterances((utterance) => !isAllowed(utterance)));
  startNoticeSpeech(dependencies, filteredQueue);
  startChatSpeech(chat, filteredQueue);
  notices.addSource({
    listConditions: () => {
      const isInUse = allowedKinds.getState().some((kind) => kind !== 'sample');
      return [
        isInUse && queue.hasFailed.getState() && { code: 'speechFailed' },
        getOutputQuestion(audioOutputs, settings.getState()),
      ];
    },
  });

  return {
    settings,
    audioOutputs,
    output,
    listVoices: () => speechEngine.listVoices(),
    playSample: () => {
      queue.removeUtterances(({ kind }) => kind === 'sample');
      filteredQueue.addUtterance({ kind: 'sample', getText: () => 'This is how chat will sound.' });
    },
  };
}
