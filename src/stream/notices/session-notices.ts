import type { ReadonlyStore } from '../../lib/state/store';
import type { Encoding } from '../encoding';
import type { NetworkCounts } from '../environment';
import type { Session } from '../session';
import type { FailureCause } from '../session-machine';
import type { NoticeParameters } from './definition';
import type { NoticeSource } from './notice';

interface Dependencies {
  session: Pick<Session, 'status'>;
  encoding: Encoding;
  encoders: { isRestarting: ReadonlyStore<boolean> };
  environment: ReadonlyStore<{ isVisible: boolean }>;
  networkCounts: ReadonlyStore<NetworkCounts>;
}

/** The core cannot tell a link that is turned off from a missing one, and keeps its cause until the next attempt ends. */
function resolveCause(
  cause: FailureCause,
  { availableCount, enabledCount }: NetworkCounts,
): NoticeParameters['cause'] {
  if (cause !== 'noNetwork' && cause !== 'allLinksDown') return cause;
  if (availableCount === 0) return cause;
  return enabledCount === 0 ? 'linksOff' : 'allLinksDown';
}

export function createSessionNotices({
  session,
  encoding,
  encoders,
  environment,
  networkCounts,
}: Dependencies): NoticeSource {
  return {
    listConditions: () => {
      const { cause, isActive } = session.status.getState();
      const isEncoderStopped =
        encoders.isRestarting.getState() || encoding.stalledTracks.getState().length > 0;
      return [
        cause && {
          code: isActive ? 'streamDropped' : 'streamFailed',
          cause: resolveCause(cause, networkCounts.getState()),
        },
        encoding.isActive.getState() && isEncoderStopped && { code: 'encoderStopped' },
        !isActive && !environment.getState().isVisible && { code: 'appNotVisible' },
      ];
    },
  };
}
