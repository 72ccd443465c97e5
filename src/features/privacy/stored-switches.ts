import { attempt, compact, difference, intersection } from 'es-toolkit';
import type { MarkerFiles } from '../../services/marker-files';

export interface PrivacySwitches {
  isEnabled: boolean;
  /** The user's own mute. The card mutes the output without changing it. */
  isMuted: boolean;
}

/** Tells a first launch from one with both switches on. */
const INITIALIZED_MARKER = 'initialized';
// A marker means off, so hiding only deletes a file, which needs no free storage.
const PRIVACY_OFF_MARKER = 'privacy-off';
const MUTE_OFF_MARKER = 'mute-off';

function listMarkers(files: MarkerFiles): string[] {
  return intersection(files.listNames(), [INITIALIZED_MARKER, PRIVACY_OFF_MARKER, MUTE_OFF_MARKER]);
}

export function readSwitches(files: MarkerFiles): PrivacySwitches {
  if (listMarkers(files).length === 0) writeSwitches(files, { isEnabled: false, isMuted: false });
  const names = listMarkers(files);
  return { isEnabled: !names.includes(PRIVACY_OFF_MARKER), isMuted: !names.includes(MUTE_OFF_MARKER) };
}

export function writeSwitches(files: MarkerFiles, { isEnabled, isMuted }: PrivacySwitches): void {
  // Hiding must not depend on a listing that can fail. The loop below reports a deletion that failed here.
  if (isEnabled) attempt(() => files.deleteFile(PRIVACY_OFF_MARKER));
  if (isMuted) attempt(() => files.deleteFile(MUTE_OFF_MARKER));
  const storedNames = listMarkers(files);
  const names = compact([INITIALIZED_MARKER, !isEnabled && PRIVACY_OFF_MARKER, !isMuted && MUTE_OFF_MARKER]);
  // Deletions come first, because a creation throws on a full disk.
  for (const name of difference(storedNames, names)) files.deleteFile(name);
  for (const name of difference(names, storedNames)) files.createFile(name);
}
