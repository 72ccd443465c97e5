import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import type { Authenticator } from './authenticator';
import type { PanelMessage, Refusal } from './protocol';
import { parseRequest, type RemoteCommand, type RemoteRequest } from './requests';
import { createVideoClients, MAX_VIDEO_CLIENT_COUNT, type VideoClientDependencies } from './video-clients';

export const MAX_OPERATOR_COUNT = 16;
/** The lock is polled because timers, unlike the clock, stop during suspension. */
const LOCK_POLL_INTERVAL_MS = 1000;

const REFUSAL_MESSAGES: Record<Refusal['reason'], string> = {
  wrongPin: 'Wrong PIN.',
  locked: 'Locked after too many wrong PINs.',
  pinRequired: 'Send the PIN in the first message, as {"pin":"…"}.',
  signedOut: 'You were signed out. Enter the PIN again.',
  tooManyOperators: `${MAX_OPERATOR_COUNT} operators are connected already. Close another panel first.`,
  tooManyVideoClients: `${MAX_VIDEO_CLIENT_COUNT} panels show the picture already. Hide it in another one first.`,
};

/** The signed-in clients. Nothing is sent to or obeyed from any other client. */
export interface Operators {
  count: ReadonlyStore<number>;
  isPinLocked: ReadonlyStore<boolean>;
  publish(message: PanelMessage): void;
  /** Signs everyone out. With no authenticator, nobody can sign in. */
  setAuthenticator(authenticator: Authenticator | undefined): void;
}

interface Dependencies extends VideoClientDependencies {
  clock: Clock;
  /** Resolves to a message for the operator if the command is refused. */
  runCommand(command: RemoteCommand): Promise<string | undefined>;
  createSnapshot(): PanelMessage[];
}

export function createOperators({
  clock,
  core,
  encoding,
  runCommand,
  createSnapshot,
}: Dependencies): Operators {
  const operatorIds = new Set<number>();
  const videoClients = createVideoClients({ core, encoding });
  const count = createStore(() => 0);
  const isPinLocked = createStore(() => false);
  let authenticator: Authenticator | undefined;
  let lockTimer: ReturnType<typeof setTimeout> | undefined;

  function updatePinLock(): void {
    clearTimeout(lockTimer);
    isPinLocked.setState(authenticator?.isLocked(clock.getTimeMs()) ?? false);
    if (isPinLocked.getState()) lockTimer = setTimeout(updatePinLock, LOCK_POLL_INTERVAL_MS);
  }

  function sendMessage(clientIds: number[], message: PanelMessage): void {
    if (clientIds.length > 0)
      core.send({ type: 'sendPanelMessage', clientIds, text: JSON.stringify(message) });
  }

  function removeClient(clientId: number): void {
    videoClients.removeClient(clientId);
    operatorIds.delete(clientId);
    count.setState(operatorIds.size);
  }

  function refuseClient(clientId: number, refusal: Refusal): void {
    removeClient(clientId);
    sendMessage([clientId], { type: 'refused', ...refusal, message: REFUSAL_MESSAGES[refusal.reason] });
    core.send({ type: 'closePanelClient', clientId });
  }

  async function answerRequest(clientId: number, request: RemoteRequest): Promise<void> {
    const error = request.command ? await runCommand(request.command) : request.error;
    if (operatorIds.has(clientId))
      sendMessage([clientId], { type: 'result', id: request.id, ok: !error, error });
  }

  function admitVideoClient(clientId: number): Refusal | undefined {
    if (videoClients.listIds().length >= MAX_VIDEO_CLIENT_COUNT) return { reason: 'tooManyVideoClients' };
    core.send({ type: 'admitPanelClient', clientId });
    videoClients.addClient(clientId);
    return undefined;
  }

  function handleFirstRequest(clientId: number, request: RemoteRequest): Refusal | undefined {
    if (!authenticator) return { reason: 'signedOut' };
    const refusal = authenticator.checkCredentials(request, clock.getTimeMs());
    updatePinLock();
    if (refusal) return refusal;
    if (request.isVideoRequest) return admitVideoClient(clientId);
    if (operatorIds.size >= MAX_OPERATOR_COUNT) return { reason: 'tooManyOperators' };

    operatorIds.add(clientId);
    count.setState(operatorIds.size);
    core.send({ type: 'admitPanelClient', clientId });
    sendMessage([clientId], { type: 'signedIn', token: authenticator.resumeToken });
    for (const message of createSnapshot()) sendMessage([clientId], message);
    if (request.command || request.error) void answerRequest(clientId, request);
    return undefined;
  }

  core.on('panelMessage', ({ clientId, text }) => {
    if (videoClients.listIds().includes(clientId)) return;
    const request = parseRequest(text);
    if (operatorIds.has(clientId)) {
      void answerRequest(clientId, request);
      return;
    }
    const refusal = handleFirstRequest(clientId, request);
    if (refusal) refuseClient(clientId, refusal);
  });
  core.on('panelClientClosed', ({ clientId }) => removeClient(clientId));

  return {
    count,
    isPinLocked,
    publish: (message) => sendMessage([...operatorIds], message),
    setAuthenticator: (nextAuthenticator) => {
      authenticator = nextAuthenticator;
      updatePinLock();
      for (const clientId of [...operatorIds, ...videoClients.listIds()])
        refuseClient(clientId, { reason: 'signedOut' });
    },
  };
}
