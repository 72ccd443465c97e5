import type { Clock } from '../../services/services';

export const MAX_COMMAND_COUNT = 5;
export const RATE_WINDOW_MS = 10_000;

/** The returned function counts a command of `userId`, or returns false if that user is at the limit. */
export function createRateLimiter(clock: Clock): (userId: string | undefined) => boolean {
  let recentCommands: { userId: string | undefined; timeMs: number }[] = [];
  return (userId) => {
    const nowMs = clock.getTimeMs();
    recentCommands = recentCommands.filter(({ timeMs }) => nowMs - timeMs < RATE_WINDOW_MS);
    if (recentCommands.filter((command) => command.userId === userId).length >= MAX_COMMAND_COUNT)
      return false;
    recentCommands.push({ userId, timeMs: nowMs });
    return true;
  };
}
