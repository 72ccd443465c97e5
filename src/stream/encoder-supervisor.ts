import type { CoreClient } from 'stream-engine';
import type { DeviceEncoders } from './device-encoders';
import type { Encoding } from './encoding';
import type { Session } from './session';

/** Leaves restarted encoders time to produce a frame. */
const STALL_RESTART_INTERVAL_MS = 5000;

/** Restarts the encoders while a track is stalled, and before a held output is released. */
export function superviseEncoders(
  session: Session,
  encoding: Encoding,
  encoders: DeviceEncoders,
  core: CoreClient,
): void {
  let stallTimer: ReturnType<typeof setInterval> | undefined;

  encoding.stalledTracks.subscribe((tracks, previousTracks) => {
    if (tracks.length === 0) {
      clearInterval(stallTimer);
    } else if (previousTracks.length === 0) {
      encoders.scheduleRestart();
      stallTimer = setInterval(encoders.scheduleRestart, STALL_RESTART_INTERVAL_MS);
    }
  });

  session.events.on('outputReleasable', (outputId) =>
    encoders.flushFrames(() => core.send({ type: 'releaseOutput', outputId })),
  );
}
