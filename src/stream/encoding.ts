import type { CoreClient, SharedMedia, Track } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../lib/state/store';

/** The state of the media that the stream and the recording share. */
export interface Encoding extends Pick<SharedMedia, 'acquireLease' | 'getVideoCodec'> {
  /** True while streaming or recording. */
  isActive: ReadonlyStore<boolean>;
  /** The tracks whose frames have stopped entering the core. */
  stalledTracks: ReadonlyStore<Track[]>;
}

const NO_TRACKS: Track[] = [];

export function createEncoding(media: SharedMedia, core: CoreClient): Encoding {
  const isActive = createStore(() => false);
  const stalledTracks = createStore(() => NO_TRACKS);
  media.onRunningChange((isRunning) => {
    isActive.setState(isRunning);
    stalledTracks.setState(NO_TRACKS, true);
  });
  core.on('tracksChanged', (event) => {
    if (media.isRunning()) stalledTracks.setState(event.stalledTracks, true);
  });
  return { isActive, stalledTracks, acquireLease: media.acquireLease, getVideoCodec: media.getVideoCodec };
}
