import type { Clock } from '../../../services/services';
import type { ModerationEvent } from '../events/chat-events';

const BUDGET_INTERVAL_MS = 20;
export const DECODING_BUDGET_MS = 5;
/** As many as the history holds, so the newer messages would have replaced one that is dropped. */
export const MAX_BACKLOG_COUNT = 500;

/**
 * One socket's ordinary messages, still encoded. Decoding them gets at most a quarter of the thread's time,
 * so a raid that the phone cannot keep up with delays neither commands, nor moderation, nor taps.
 */
export interface MessageBacklog {
  /** Passes `message` on at once, unless the interval's budget is spent. */
  addMessage(message: string): void;
  /** Drops every message that contains the target's id, which may be more than `event` removes. */
  applyModeration(event: ModerationEvent): void;
  /** Passes every message on, whatever it costs. */
  flushMessages(): void;
}

/** Every message contains the empty string. */
function getTargetId(event: ModerationEvent): string {
  if (event.type === 'delete') return event.id;
  return event.type === 'ban' ? (event.userId ?? event.login ?? '') : '';
}

export function createMessageBacklog(clock: Clock, decodeMessage: (message: string) => void): MessageBacklog {
  let messages: string[] = [];
  let intervalEndMs = -Infinity;
  let remainingBudgetMs = 0;
  let isResumeScheduled = false;

  function decodeWithinBudget(): void {
    let nowMs = clock.getTimeMs();
    if (nowMs >= intervalEndMs) {
      intervalEndMs = nowMs + BUDGET_INTERVAL_MS;
      remainingBudgetMs = DECODING_BUDGET_MS;
    }
    const deadlineMs = nowMs + remainingBudgetMs;
    while (nowMs < deadlineMs) {
      const message = messages.shift();
      if (message === undefined) break;
      decodeMessage(message);
      nowMs = clock.getTimeMs();
    }
    remainingBudgetMs = deadlineMs - nowMs;
    if (messages.length === 0 || isResumeScheduled) return;
    isResumeScheduled = true;
    setTimeout(resumeDecoding, BUDGET_INTERVAL_MS);
  }

  function resumeDecoding(): void {
    isResumeScheduled = false;
    decodeWithinBudget();
  }

  return {
    addMessage: (message) => {
      messages.push(message);
      if (messages.length > MAX_BACKLOG_COUNT) messages.shift();
      decodeWithinBudget();
    },
    applyModeration: (event) => {
      const targetId = getTargetId(event);
      messages = messages.filter((message) => !message.includes(targetId));
    },
    flushMessages: () => {
      for (const message of messages.splice(0)) decodeMessage(message);
    },
  };
}
