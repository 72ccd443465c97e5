import { attempt, difference } from 'es-toolkit';
import { watchDerived } from '../../lib/state/store';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import type { MarkerFiles } from '../../services/marker-files';
import type { Privacy } from './privacy';

const MARKER_PREFIX = 'shown.';
/** Created last. Until it exists, a missing marker means nothing. */
const INITIALIZED_MARKER = `${MARKER_PREFIX}initialized`;
/** Exists while no cover is enabled. */
const CAMERAS_MARKER = `${MARKER_PREFIX}cameras`;

export interface HideableItem {
  id: string;
  isShown: boolean;
  hideItem(): void;
}

interface Dependencies {
  databaseWrites: RetryQueue;
  markerFiles: MarkerFiles;
  privacy: Privacy;
  /** Whether a browser source hides the cameras. */
  hasCover(): boolean;
  listItems(): HideableItem[];
}

const getMarkerName = ({ id }: HideableItem): string => MARKER_PREFIX + id;

/**
 * Keeps a marker file for each shown item. A full disk fails a database write but not the deletion
 * of a file, so an item without a marker at launch was hidden, whatever the database says.
 */
export function startShownMarkers(dependencies: Dependencies): void {
  const { databaseWrites, markerFiles, privacy, hasCover, listItems } = dependencies;
  const listShownItems = (): HideableItem[] => listItems().filter(({ isShown }) => isShown);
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
