import { omit } from 'es-toolkit';
import type { Emitter } from 'nanoevents';
import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import { type DocumentDependencies, loadDocument } from '../../../lib/storage/stored-document';
import type { Clock, NetworkService } from '../../../services/services';
import type { ConnectionStatus } from '../connection/chat-source';
import { createPostFlagger, type ReceivedEvent } from '../events/post-flags';
import type { ChatHistory, EventOrigin } from '../history/chat-history';
import { PUSHER_CREDENTIALS_DOCUMENT } from '../kick/pusher-credentials';
import { CHANNELS_DOCUMENT, type Channel, type ChannelList } from './channel';
import { type ChannelConnection, openChannelConnection } from './channel-connection';
import type { ChannelInput } from './channel-form';

export interface ChannelEvents {
  received(event: ReceivedEvent, channel: Channel, origin: EventOrigin): void;
}

/** The saved channels and their connections. A change applies at once, and a failed write is retried. */
export interface Channels extends ReadonlyStore<ChannelList> {
  /** By channel id. A channel that is not meant to be connected has no entry. */
  statuses: ReadonlyStore<Record<string, ConnectionStatus>>;
  /** Adds an enabled channel, or edits the one with `id`. */
  saveChannel(input: ChannelInput, id?: string): void;
  setEnabled(id: string, enabled: boolean): void;
  deleteChannel(id: string): void;
  /** Connects each enabled channel that has no connection yet. */
  connectEnabledChannels(): void;
  checkConnections(): void;
  reconnectChannels(): void;
}

function applyInput(previous: Channel, { platform, name, chatroomId }: ChannelInput): Channel {
  if (chatroomId !== previous.kickIds?.chatroomId) {
    return { ...previous, platform, name, kickIds: chatroomId ? { chatroomId } : undefined };
  }
  // Saved ids belong to the name that they were saved for.
  const isSameChannel = platform === previous.platform && name === previous.name;
  return isSameChannel ? previous : { ...previous, platform, name, kickIds: undefined };
}

export interface ChannelDependencies extends DocumentDependencies {
  clock: Clock;
  network: NetworkService;
  createUuid(): string;
}

export async function loadChannels(
  dependencies: ChannelDependencies,
  history: ChatHistory,
  events: Emitter<ChannelEvents>,
): Promise<Channels> {
  const [document, pusherCredentials] = await Promise.all([
    loadDocument(dependencies, CHANNELS_DOCUMENT),
    loadDocument(dependencies, PUSHER_CREDENTIALS_DOCUMENT),
  ]);
  const statuses = createStore<Record<string, ConnectionStatus>>(() => ({}));
  const connections = new Map<string, ChannelConnection>();
  const listChannels = (): Channel[] => document.getState().channels;
  const findChannel = (id: string): Channel | undefined =>
    listChannels().find((channel) => channel.id === id);
  const addFlags = createPostFlagger(() =>
    listChannels()
      .filter(({ enabled }) => enabled)
      .map(({ name }) => name),
  );

  function updateChannel(id: string, changes: Partial<Channel>): void {
    void document.update({
      channels: listChannels().map((channel) => (channel.id === id ? { ...channel, ...changes } : channel)),
    });
  }

  function connectChannel(channel: Channel): void {
    const { id } = channel;
    const connection = openChannelConnection(channel, {
      ...dependencies,
      history,
      pusherCredentials,
      kickIdCache: {
        getIds: () => findChannel(id)?.kickIds,
        saveIds: (kickIds) => updateChannel(id, { kickIds }),
      },
      onEvent: (decodedEvent, origin) => {
        const event = addFlags(decodedEvent);
        events.emit('received', event, findChannel(id) ?? channel, origin);
        history.applyEvent(event, origin);
      },
      onStatus: (status) => statuses.setState({ [id]: status }),
    });
    connections.set(id, connection);
  }

  function disconnectChannel(id: string): void {
    connections.get(id)?.close();
    connections.delete(id);
    statuses.setState(omit(statuses.getState(), [id]), true);
  }

  function connectEnabledChannels(): void {
    listChannels()
      .filter(({ id, enabled }) => enabled && !connections.has(id))
      .forEach(connectChannel);
  }

  function restartChannel(id: string): void {
    disconnectChannel(id);
    const channel = findChannel(id);
    if (channel?.enabled) connectChannel(channel);
  }

  return {
    ...document,
    statuses,
    connectEnabledChannels,
    saveChannel: (input, id = dependencies.createUuid()) => {
      const previous = findChannel(id);
      const { platform, name } = input;
      const channel = applyInput(previous ?? { id, platform, name, enabled: true }, input);
      if (channel === previous) return;
      if (previous) updateChannel(id, channel);
      else void document.update({ channels: [...listChannels(), channel] });
      restartChannel(id);
    },
    setEnabled: (id, enabled) => {
      updateChannel(id, { enabled });
      restartChannel(id);
    },
    deleteChannel: (id) => {
      disconnectChannel(id);
      void document.update({ channels: listChannels().filter((channel) => channel.id !== id) });
    },
    checkConnections: () => {
      for (const connection of connections.values()) connection.checkConnection();
    },
    reconnectChannels: () => {
      for (const connection of connections.values()) connection.reconnect();
    },
  };
}
