import { parsePin } from './pin';
import type { Refusal } from './protocol';
import type { Credentials } from './requests';

const MAX_WRONG_PIN_COUNT = 5;
export const LOCK_DURATION_MS = 60_000;

/** One per PIN, shared by all connections. Replacing it invalidates the resume token. */
export interface Authenticator {
  resumeToken: string;
  isLocked(nowMs: number): boolean;
  /** Returns undefined if the credentials are accepted. */
  checkCredentials(credentials: Credentials, nowMs: number): Refusal | undefined;
}

export function createAuthenticator(expectedPin: string, resumeToken: string): Authenticator {
  // A correct PIN does not reset this, or a script that signs in often would give a guesser more attempts.
  let wrongPinCount = 0;
  let lockedUntilMs = Number.NEGATIVE_INFINITY;
  const isLocked = (nowMs: number): boolean => nowMs < lockedUntilMs;

  function checkPin(pin: string, nowMs: number): Refusal | undefined {
    if (isLocked(nowMs)) return { reason: 'locked', retryAfterMs: Math.ceil(lockedUntilMs - nowMs) };
    if (parsePin(pin) === expectedPin) return undefined;
    wrongPinCount++;
    if (wrongPinCount < MAX_WRONG_PIN_COUNT) {
      return { reason: 'wrongPin', attemptsLeft: MAX_WRONG_PIN_COUNT - wrongPinCount };
    }
    wrongPinCount = 0;
    lockedUntilMs = nowMs + LOCK_DURATION_MS;
    return { reason: 'locked', retryAfterMs: LOCK_DURATION_MS };
  }

  return {
    resumeToken,
    isLocked,
    checkCredentials: ({ pin, token }, nowMs) => {
      // A token is too long to guess, so it bypasses the lock and an expired one costs no attempt.
      if (token === resumeToken) return undefined;
      if (pin) return checkPin(pin, nowMs);
      return { reason: token ? 'signedOut' : 'pinRequired' };
    },
  };
}
