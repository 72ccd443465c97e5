import { onTestFinished } from 'vitest';
import { startObsServer } from './obs-websocket';

export { OBS_PASSWORD } from './obs-websocket';

/** Closes when the test ends. */
export async function startTestObs() {
  const server = await startObsServer();
  onTestFinished(server.close);
  return server;
}
