import { attempt, difference } from 'es-toolkit';
import { listCoverIds } from '../../features/browser-sources/covers';
import type { Chat } from '../../features/chat/chat';
import { watchDerived } from '../../lib/state/store';
import type { StreamFeatures } from './stream-features';

const MARKER_PREFIX = 'shown.';
/** Created last. Until it exists, a missing marker means nothing. */
const INITIALIZED_MARKER = `${MARKER_PREFIX}initialized`;
/** Exists while no cover is enabled. */
const CAMERAS_MARKER = `${MARKER_PREFIX}cameras`;

interface HideableItem {
  id: string;
  isShown: boolean;
  hideItem(): void;
}

const getMarkerName = ({ id }: HideableItem): string => MARKER_PREFIX + id;

function listItems({ browserSources, pipLayout }: StreamFeatures, chat: Chat): HideableItem[] {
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

/**
 * Keeps a marker file for each shown item. A full disk fails a database write but not the deletion
 * of a file, so an item without a marker at launch was hidden, whatever the database says.
 */
export function startShownMarkers(features: StreamFeatures, chat: Chat): void {
  const { browserSources, databaseWrites, markerFiles, privacy } = features;
  const hasCover = (): boolean => listCoverIds(browserSources.getState()).length > 0;
  const listShownItems = (): HideableItem[] => listItems(features, chat).filter(({ isShown }) => isShown);
  const listExpectedNames = (): string[] => [
    ...listShownItems().map(getMarkerName),
    ...(hasCover() ? [] : [CAMERAS_MARKER]),
    INITIALIZED_MARKER,
  ];
  const listStoredNames = (): string[] =>
    markerFiles.listNames().filter((name) => name.startsWith(MARKER_PREFIX));

  function writeMarkers(): void {
    const [storedNames, expectedNames] = [listStoredNames(), listExpectedNames()];
    for (const name of difference(storedNames, expectedNames)) markerFiles.deleteFile(name);
    for (const name of difference(expectedNames, storedNames)) markerFiles.createFile(name);
  }

  function saveMarkers(): void {
    const [error] = attempt(writeMarkers);
    if (error) void databaseWrites.runTask('shownMarkers', async () => writeMarkers());
  }

  const [, launchNames] = attempt(listStoredNames);
  if (launchNames?.includes(INITIALIZED_MARKER)) {
    for (const item of listShownItems()) if (!launchNames.includes(getMarkerName(item))) item.hideItem();
    if (!launchNames.includes(CAMERAS_MARKER) && !hasCover()) privacy.setEnabled(true, 'coverLost');
  }
  // The microtask runs after every listener, so that a slow disk cannot delay hiding.
  watchDerived(listExpectedNames, () => queueMicrotask(saveMarkers));
}
