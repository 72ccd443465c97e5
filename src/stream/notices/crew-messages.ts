import { isEqual, uniqWith, without } from 'es-toolkit';
import { createStore } from '../../lib/state/store';
import type { NoticeSource } from './notice';

/** Past this count, the oldest message remains only in the timeline. */
const MAX_MESSAGE_COUNT = 20;

interface CrewMessage {
  name: string;
  message: string;
}

/** Messages to the streamer from chat or the panel. Each is a notice until it is dismissed, newest first. */
export interface CrewMessages extends NoticeSource {
  addMessage(author: string, text: string): void;
}

export function createCrewMessages(): CrewMessages {
  const store = createStore<CrewMessage[]>(() => []);
  return {
    addMessage: (name, message) =>
      store.setState(
        (messages) => uniqWith([{ name, message }, ...messages], isEqual).slice(0, MAX_MESSAGE_COUNT),
        true,
      ),
    listConditions: () =>
      store.getState().map((crewMessage) => ({
        code: 'crewMessage',
        ...crewMessage,
        onAction: () => store.setState((messages) => without(messages, crewMessage), true),
      })),
  };
}
