import type { ReadonlyStore } from '../../lib/state/store';
import type { NoticeCode } from '../../stream/notices/catalog';
import type { NoticeSource } from '../../stream/notices/notice';
import type { FrameDelivery } from '../cameras/frame-monitor';
import type { Privacy, PrivacyCause } from './privacy';

const NOTICE_CODES: Record<PrivacyCause, NoticeCode> = {
  user: 'privacyOn',
  restored: 'privacyOn',
  longOutage: 'privacyAfterOutage',
  appClosed: 'privacyAfterAppClosed',
  unreadable: 'privacyStateUnreadable',
  coverLost: 'privacyAfterCoverLost',
};

export function createPrivacyNotices(privacy: Privacy, delivery: ReadonlyStore<FrameDelivery>): NoticeSource {
  return {
    listConditions: () => {
      const { cause, isCardShown, isMuted } = privacy.getState();
      const { deliveringFacings, stalledFacings } = delivery.getState();
      // With working cameras, the card is removed as soon as a new frame arrives.
      const isCameraMissing = deliveringFacings.length === 0 || stalledFacings.length > 0;
      return [
        cause ? { code: NOTICE_CODES[cause] } : isCardShown && isCameraMissing && { code: 'privacyEnding' },
        isMuted && { code: 'muted' },
      ];
    },
  };
}
