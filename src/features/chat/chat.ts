import { isEqual, pick } from 'es-toolkit';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import { loadDocument, type StoredDocument } from '../../lib/storage/stored-document';
import type { StreamFeatures } from '../../shell/runtime/stream-features';
import { getFrameSize } from '../../stream/frame-size';
import { type Channels, loadChannels } from './channels/channels';
import { createChatNotices } from './chat-notices';
import { CHAT_SETTINGS_DOCUMENT, type ChatSettings } from './chat-settings';
import { createChatFeed } from './overlay/chat-feed';
import type { StreamGeometry } from './overlay/chat-layout';
import type { ChatLine } from './overlay/chat-line';
import { startStreamLayer } from './overlay/stream-layer';

export interface ChatOverlayState {
  /** Whether any channel is enabled. */
  isAvailable: boolean;
  /** Whether viewers see chat. If not, it shows on the streamer's screen only. */
  isShown: boolean;
}

export interface Chat {
  channels: Channels;
  settings: StoredDocument<ChatSettings>;
  lines: ReadonlyStore<ChatLine[]>;
  streamGeometry: ReadonlyStore<StreamGeometry>;
  overlay: ReadonlyStore<ChatOverlayState>;
  setOverlayShown(isShown: boolean): void;
}

export async function loadChat(features: StreamFeatures): Promise<Chat> {
  const { environment, pipLayout, cameraManager } = features;
  const settings = await loadDocument(features, CHAT_SETTINGS_DOCUMENT);
  const feed = createChatFeed(settings);
  const channels = await loadChannels(features, feed);

  const chat: Chat = {
    channels,
    settings,
    lines: feed,
    streamGeometry: createDerivedStore([features.settings, pipLayout, cameraManager.selection], () => ({
      size: getFrameSize(features.settings.getState()),
      inset: cameraManager.selection.getState().isPipActive
        ? pick(pipLayout.getState(), ['x', 'y', 'w', 'h'])
        : undefined,
    })),
    overlay: createDerivedStore([channels, settings], () => ({
      isAvailable: channels.getState().channels.some(({ enabled }) => enabled),
      isShown: settings.getState().isOnStream,
    })),
    setOverlayShown: (isOnStream) => void settings.update({ isOnStream }),
  };

  startStreamLayer(features, chat);
  features.notices.addSource(createChatNotices(channels));
  environment.subscribe((current, previous) => {
    const hasWokenUp = current.isVisible && !previous.isVisible;
    if (hasWokenUp || !isEqual(current.networks, previous.networks)) channels.checkConnections();
  });
  watchDerived(
    [settings],
    () => settings.getState().connectsAtLaunch,
    (connectsAtLaunch) => {
      if (connectsAtLaunch) channels.connectEnabledChannels();
    },
  );
  return chat;
}
