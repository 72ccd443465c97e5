import { attemptAsync, minBy, without, withTimeout } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import type { SpeechService } from '../../services/speech-service';
import type { SourcedPost } from '../chat/history/chat-history';
import type { SpeechSettings } from './speech-settings';

/** Leaves the engine 2 s to start, so that speech is never 10 s behind chat. */
const MAX_POST_WAIT_MS = 8000;
const MAX_QUEUED_COUNT_PER_KIND = 30;
const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_PER_CHARACTER_MS = 250;

/** A lower rank is spoken first. An urgent kind also interrupts a higher rank. */
const KINDS = {
  sample: { rank: 0, isUrgent: true, maxWaitMs: Infinity },
  notice: { rank: 0, isUrgent: true, maxWaitMs: Infinity },
  privateNotice: { rank: 0, isUrgent: true, maxWaitMs: Infinity },
  paidEvent: { rank: 1, isUrgent: true, maxWaitMs: MAX_POST_WAIT_MS },
  priorityChat: { rank: 2, isUrgent: false, maxWaitMs: MAX_POST_WAIT_MS },
  chat: { rank: 3, isUrgent: false, maxWaitMs: MAX_POST_WAIT_MS },
};

export type UtteranceKind = keyof typeof KINDS;

export interface Utterance {
  kind: UtteranceKind;
  source?: SourcedPost;
  /** Evaluated late, so that it is current and a raid's skipped posts cost nothing. Undefined skips the utterance. */
  getText(): string | undefined;
}

interface QueuedUtterance extends Utterance {
  expiresAtMs: number;
}

export interface SpeechQueue {
  /** Whether the engine failed or timed out on the last utterance. */
  hasFailed: ReadonlyStore<boolean>;
  addUtterance(utterance: Utterance): void;
  /** Also stops a matching utterance that is being spoken. */
  removeUtterances(isMatch: (utterance: Utterance) => boolean): void;
}

interface Dependencies {
  clock: Clock;
  speechEngine: SpeechService;
}

export function createSpeechQueue(
  { clock, speechEngine }: Dependencies,
  settings: ReadonlyStore<SpeechSettings>,
): SpeechQueue {
  const hasFailed = createStore(() => false);
  let queue: QueuedUtterance[] = [];
  let current: QueuedUtterance | undefined;

  async function speakUtterance(utterance: QueuedUtterance, text: string): Promise<void> {
    current = utterance;
    const { rate, voice } = settings.getState();
    const timeoutMs = BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
    const [error] = await attemptAsync(() =>
      withTimeout(() => speechEngine.speakText(text, { rate, voiceId: voice?.id }), timeoutMs),
    );
    if (current !== utterance) return;
    if (error) speechEngine.stopSpeaking();
    current = undefined;
    hasFailed.setState(Boolean(error));
    speakNextUtterance();
  }

  function speakNextUtterance(): void {
    while (!current) {
      const next = minBy(queue, ({ kind }) => KINDS[kind].rank);
      if (!next) return;
      queue = without(queue, next);
      const text = clock.getTimeMs() <= next.expiresAtMs && next.getText();
      if (text) void speakUtterance(next, text);
    }
  }

  function stopCurrentUtterance(): void {
    current = undefined;
    speechEngine.stopSpeaking();
  }

  return {
    hasFailed,
    addUtterance: (utterance) => {
      const { rank, isUrgent, maxWaitMs } = KINDS[utterance.kind];
      const sameKind = queue.filter(({ kind }) => kind === utterance.kind);
      if (sameKind.length >= MAX_QUEUED_COUNT_PER_KIND)
        queue = queue.filter((queued) => queued !== sameKind[0]);
      queue.push({ ...utterance, expiresAtMs: clock.getTimeMs() + maxWaitMs });
      if (current && isUrgent && rank < KINDS[current.kind].rank && utterance.getText()) {
        // A copy, so that the end of the interrupted attempt is not taken for the end of the repeat.
        if (current.kind === 'paidEvent') queue.unshift({ ...current });
        stopCurrentUtterance();
      }
      speakNextUtterance();
    },
    removeUtterances: (isMatch) => {
      queue = queue.filter((utterance) => !isMatch(utterance));
      if (current && isMatch(current)) stopCurrentUtterance();
      speakNextUtterance();
    },
  };
}
