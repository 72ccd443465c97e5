import type { Clock } from '../../services/services';
import type { ChatMessage } from '../chat/events/chat-events';

/** Well above a platform's usual delivery time plus the rounding of Kick's timestamps. */
const MAX_DELAY_MS = 5000;
/** Also the minimum age of a reference: messages that arrive together may have waited in the same stall. */
const SAMPLE_INTERVAL_MS = 2000;
/** Bounds the effect of clock drift and of a wrong timestamp. */
const MAX_SAMPLE_AGE_MS = 10 * 60_000;

interface Sample {
  /** A time of `clock`. */
  receivedAtMs: number;
  sentAtMs: number;
}

/** Estimates one platform's time from its recent messages, so that the phone's own time need not be right. */
export interface DelayMonitor {
  recordMessage(message: ChatMessage): void;
  /** Without a recent message, it compares with the phone's time. False for a message without a timestamp. */
  isLate(message: ChatMessage): boolean;
}

export function createDelayMonitor(clock: Clock): DelayMonitor {
  let samples: Sample[] = [];
  const getAgeMs = ({ receivedAtMs }: Sample): number => clock.getTimeMs() - receivedAtMs;
  const listRecentSamples = (): Sample[] => samples.filter((sample) => getAgeMs(sample) < MAX_SAMPLE_AGE_MS);

  return {
    recordMessage: ({ sentAtMs }) => {
      const lastSample = samples.at(-1);
      if (sentAtMs === undefined || (lastSample && getAgeMs(lastSample) < SAMPLE_INTERVAL_MS)) return;
      samples = [...listRecentSamples(), { receivedAtMs: clock.getTimeMs(), sentAtMs }];
    },
    isLate: ({ sentAtMs }) => {
      if (sentAtMs === undefined) return false;
      const references = listRecentSamples().filter((sample) => getAgeMs(sample) >= SAMPLE_INTERVAL_MS);
      if (references.length === 0) return Math.abs(Date.now() - sentAtMs) > MAX_DELAY_MS;
      // Each sample gives a lower bound, and the least delayed one gives the closest.
      const platformTimeMs = Math.max(...references.map((sample) => sample.sentAtMs + getAgeMs(sample)));
      return platformTimeMs - sentAtMs > MAX_DELAY_MS;
    },
  };
}
