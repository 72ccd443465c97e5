/** How long a test waits for any one event. It only detects a hang, so it allows for a slow, busy machine. */
export const EVENT_TIMEOUT_MS = 60_000;
