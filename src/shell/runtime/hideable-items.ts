import type { BrowserSources } from '../../features/browser-sources/browser-sources';
import type { PipLayoutStore } from '../../features/cameras/pip-layout-store';
import type { Chat } from '../../features/chat/chat';
import type { HideableItem } from '../../features/privacy/shown-markers';

interface Dependencies {
  browserSources: BrowserSources;
  chat: Chat;
  pipLayout: PipLayoutStore;
}

/** What must stay hidden after a launch, even if the write that hid it failed. */
export function listHideableItems({ browserSources, chat, pipLayout }: Dependencies): HideableItem[] {
  return [
    {
      id: 'pip',
      isShown: pipLayout.saved.getState().enabled,
      hideItem: () => pipLayout.update({ enabled: false }),
    },
    { id: 'chat', isShown: chat.settings.getState().isOnStream, hideItem: () => chat.setOverlayShown(false) },
    ...chat.channels.getState().channels.map(({ id, enabled }) => ({
      id,
      isShown: enabled,
      hideItem: () => chat.channels.setEnabled(id, false),
    })),
    ...browserSources.getState().map(({ id, enabled }) => ({
      id,
      isShown: enabled,
      hideItem: () => browserSources.setEnabled(id, false),
    })),
  ];
}
