import type { ReadonlyStore } from '../../state/store';
import type { SessionStatus } from '../session';
import type { NoticeSource } from './notice';

interface SessionFacts {
  status: ReadonlyStore<SessionStatus>;
  environment: ReadonlyStore<{ isVisible: boolean }>;
  isEncoderRestarting: ReadonlyStore<boolean>;
  /** True if the phone has networks, and the user has turned each of them off in the app. */
  areLinksOff: ReadonlyStore<boolean>;
}

export function createSessionNotices({
  status,
  environment,
  isEncoderRestarting,
  areLinksOff,
}: SessionFacts): NoticeSource {
  return {
    stores: [status, environment, isEncoderRestarting, areLinksOff],
    listConditions: () => {
      const { cause, isActive } = status.getState();
      // The core reports links that are turned off as missing or down.
      const isCausedByLinkModes =
        areLinksOff.getState() && (cause === 'noNetwork' || cause === 'allLinksDown');
      return [
        cause && {
          code: isActive ? 'streamDropped' : 'streamFailed',
          cause: isCausedByLinkModes ? 'linksOff' : cause,
        },
        isActive && isEncoderRestarting.getState() && { code: 'encoderStopped' },
        !isActive && !environment.getState().isVisible && { code: 'appNotVisible' },
      ];
    },
  };
}
