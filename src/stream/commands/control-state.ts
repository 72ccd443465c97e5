import type { CameraFacing } from 'stream-engine';

/** Chat or a browser source. It has no URL or HTML, because those are secrets. */
export interface Overlay {
  id: string;
  name: string;
  enabled: boolean;
}

/** The current values of the controls that commands set. */
export interface ControlState {
  mainCamera: CameraFacing;
  isMuted: boolean;
  isPipActive: boolean;
  isPrivate: boolean;
  isRecording: boolean;
  maxBitrateKbps: number;
  overlays: Overlay[];
}

/** Returns the overlay with that id, or else every overlay with that name. */
export function findOverlays(overlays: Overlay[], idOrName: string): Overlay[] {
  const normalizeName = (name: string): string => name.normalize().trim().toLowerCase();
  const match = overlays.find(({ id }) => id === idOrName);
  return match ? [match] : overlays.filter(({ name }) => normalizeName(name) === normalizeName(idOrName));
}
