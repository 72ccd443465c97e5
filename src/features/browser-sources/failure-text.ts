import type { LoadFailure } from '../../stream/web/web-layer';

const CAUSE_TEXTS: Record<Exclude<LoadFailure['cause'], 'http'>, string> = {
  network: 'Its server cannot be reached. Trying again.',
  embeddedFrame: 'A page embedded in it cannot be reached, or refuses to be embedded. Trying again.',
  timeout: 'It took too long. Trying again.',
  crash: 'It crashed. Trying again.',
};

function describeHttpStatus(status = 0): string {
  if (status === 404 || status === 410)
    return `The link has expired (${status}). Copy a new one from the service.`;
  if (status === 401 || status === 403)
    return `The server refused the link (${status}). Copy a new one from the service.`;
  return `Its server has a problem (${status}). Trying again.`;
}

export function describeFailure({ cause, httpStatus }: LoadFailure): string {
  return `This page did not load. ${cause === 'http' ? describeHttpStatus(httpStatus) : CAUSE_TEXTS[cause]}`;
}
