import { type Remote, wrap } from 'comlink';
import { createNanoEvents } from 'nanoevents';
import { environmentStore } from '../environment/environment-store';
import type { MediaEvents } from './media-events';
import type { MediaApi } from './media-worker';

const worker = new Worker(new URL('./media-worker', window.location.href));

/** The worker starts the calls in the order in which they are made. */
export const mediaWorker: Remote<MediaApi> = wrap(worker);
export const mediaEvents = createNanoEvents<MediaEvents>();

worker.addEventListener('message', ({ data: { eventName, parameters } }) => {
  if (eventName) mediaEvents.emit(eventName, ...parameters);
});

/** Resolves once the cameras and the microphone have the environment's current state. */
export function sendEnvironment(): Promise<void> {
  return mediaWorker.setEnvironment(environmentStore.getState());
}
