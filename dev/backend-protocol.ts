// What the page and the backend agree on, besides the routes in server/backend.ts.

/** Marks the backend's own failure, as opposed to an error status of a proxied service. */
export const BACKEND_ERROR_HEADER = 'x-backend-error';

/** Text messages on `/backend/core` that precede the core's own output. */
export const CORE_BUSY_MESSAGE = 'busy';
export const CORE_READY_MESSAGE = 'ready';

export const SAMPLE_SOURCE_PATH = '/backend/sample-source';
