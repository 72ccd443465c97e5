import { compact } from 'es-toolkit';
import type { AudioOutput } from './audio-outputs';
import type { UtteranceKind } from './speech-queue';
import type { SpeechSettings } from './speech-settings';

export type SpeechOutput = 'headphones' | 'speaker' | 'none';

/** Before Android 13 every connected output is listed, and any of them may be the one that plays. */
export function getSpeechOutput(outputs: AudioOutput[], settings: SpeechSettings): SpeechOutput {
  if (outputs.length > 0 && outputs.every(({ deviceType }) => deviceType === 'headphones'))
    return 'headphones';
  return settings.allowsSpeaker ? 'speaker' : 'none';
}

export function listAllowedKinds(output: SpeechOutput, settings: SpeechSettings): UtteranceKind[] {
  if (output === 'none') return [];
  const { readsNotices, readsPaidEvents, readsChat } = settings;
  return compact<UtteranceKind | false>([
    'sample',
    readsNotices && 'notice',
    readsNotices && output === 'headphones' && 'privateNotice',
    readsPaidEvents && 'paidEvent',
    readsChat && 'priorityChat',
    readsChat && 'chat',
  ]);
}
