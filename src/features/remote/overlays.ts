import type { RemoteDependencies } from './dependencies';
import type { Overlay } from './protocol';

const CHAT_OVERLAY_ID = 'chat';

/** Names only: a browser source's address and HTML are secrets. */
export function listOverlays({ chat, browserSources }: RemoteDependencies): Overlay[] {
  const { isAvailable, isShown } = chat.overlay.getState();
  const sources = browserSources.getState().map(({ id, name, enabled }) => ({ id, name, enabled }));
  return isAvailable ? [{ id: CHAT_OVERLAY_ID, name: 'Chat', enabled: isShown }, ...sources] : sources;
}

function findOverlays(overlays: Overlay[], idOrName: string): Overlay[] {
  const normalizeName = (name: string): string => name.normalize().trim().toLowerCase();
  const match = overlays.find(({ id }) => id === idOrName);
  return match ? [match] : overlays.filter(({ name }) => normalizeName(name) === normalizeName(idOrName));
}

/** Toggles if `enabled` is undefined. Returns a message for the operator if it fails. */
export function setOverlayEnabled(
  dependencies: RemoteDependencies,
  idOrName: string,
  enabled: boolean | undefined,
): string | undefined {
  const [overlay, ...otherMatches] = findOverlays(listOverlays(dependencies), idOrName);
  if (!overlay) return 'No overlay has that name or ID.';
  if (otherMatches.length > 0) return 'Several overlays have that name. Use an ID, or rename one.';

  const isShown = enabled ?? !overlay.enabled;
  if (overlay.id === CHAT_OVERLAY_ID) dependencies.chat.setOverlayShown(isShown);
  else dependencies.browserSources.setEnabled(overlay.id, isShown);
  return undefined;
}
