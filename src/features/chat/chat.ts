import { isEqual, pick } from 'es-toolkit';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import { loadDocument } from '../../lib/storage/stored-document';
import { getFrameSize } from '../../stream/frame-size';
import type { Notices } from '../../stream/notices/notices';
import type { Settings } from '../../stream/settings';
import type { InsetRect } from '../cameras/pip-layout';
import {
  type ChannelDependencies,
  type ChannelEvents,
  type Channels,
  loadChannels,
} from './channels/channels';
import { createChatNotices } from './chat-notices';
import { createPostFilter, type PostFilter } from './filters/post-filter';
import { createChatHistory, type HistoryEntry } from './history/chat-history';
import { CHAT_SETTINGS_DOCUMENT } from './overlay/chat-settings';
import { createOverlayLines } from './overlay/overlay-lines';
import { type ChatStores, type StreamLayerDependencies, startStreamLayer } from './overlay/stream-layer';

export interface Chat extends ChatStores {
  channels: Channels;
  /** Every event of every channel, emitted before the history, which delays and drops posts. */
  events: Emitter<ChannelEvents>;
  /** What the streamer reads, oldest first. `lines` is the part that viewers see. */
  history: ReadonlyStore<HistoryEntry[]>;
  /** Tells whether the current rules hide a post from viewers. */
  filter: ReadonlyStore<PostFilter>;
  setOverlayShown(isShown: boolean): void;
}

interface Dependencies extends ChannelDependencies, StreamLayerDependencies {
  fallbackNetworkId: ReadonlyStore<string | undefined>;
  notices: Notices;
  settings: ReadonlyStore<Settings>;
  cameraManager: { selection: ReadonlyStore<{ isPipActive: boolean }> };
  pipLayout: ReadonlyStore<InsetRect>;
}

export async function loadChat(dependencies: Dependencies): Promise<Chat> {
  const { clock, environment, pipLayout, cameraManager } = dependencies;
  const settings = await loadDocument(dependencies, CHAT_SETTINGS_DOCUMENT);
  const history = createChatHistory(clock);
  const filterRules = createDerivedStore(() =>
    pick(settings.getState(), ['hidesCommands', 'hiddenUsers', 'hiddenWords']),
  );
  const filter = createDerivedStore(() => createPostFilter(filterRules.getState()));
  const events = createNanoEvents<ChannelEvents>();
  const channels = await loadChannels(dependencies, history, events);

  const chat: Chat = {
    channels,
    events,
    settings,
    history,
    filter,
    lines: createOverlayLines({ clock, history, filter, settings }),
    streamGeometry: createDerivedStore(() => ({
      size: getFrameSize(dependencies.settings.getState()),
      inset: cameraManager.selection.getState().isPipActive
        ? pick(pipLayout.getState(), ['x', 'y', 'w', 'h'])
        : undefined,
    })),
    overlay: createDerivedStore(() => ({
      isAvailable: channels.getState().channels.some(({ enabled }) => enabled),
      isShown: settings.getState().isOnStream,
    })),
    setOverlayShown: (isOnStream) => void settings.update({ isOnStream }),
  };

  startStreamLayer(dependencies, chat);
  dependencies.notices.addSource(createChatNotices(channels));
  environment.subscribe((current, previous) => {
    const hasWokenUp = current.isVisible && !previous.isVisible;
    if (hasWokenUp || !isEqual(current.networks, previous.networks)) channels.checkConnections();
  });
  dependencies.fallbackNetworkId.subscribe(channels.reconnectChannels);
  watchDerived(
    () => settings.getState().connectsAtLaunch,
    (connectsAtLaunch) => {
      if (connectsAtLaunch) channels.connectEnabledChannels();
    },
  );
  return chat;
}
