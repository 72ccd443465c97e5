import { compact } from 'es-toolkit';
import type { AudioPortKind } from 'stream-engine';
import type { UtteranceKind } from './speech-queue';
import type { SpeechSettings } from './speech-settings';

export type SpeechOutput = 'headphones' | 'speaker' | 'none';

/** Before Android 13 the built-in speaker is always listed, and media plays on the other output if there is one. */
export function getSpeechOutput(outputKinds: AudioPortKind[], settings: SpeechSettings): SpeechOutput {
  const hasHeadphones = outputKinds.includes('bluetooth')
    ? !settings.isBluetoothSpeaker
    : outputKinds.includes('wired') || outputKinds.includes('usb');
  if (hasHeadphones) return 'headphones';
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
