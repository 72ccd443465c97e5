import type { NoticeSource } from '../../stream/notices/notice';
import type { Remote } from './remote';

export function createRemoteNotices({ status, isPinLocked, approveAddress }: Remote): NoticeSource {
  return {
    listConditions: () => [
      isPinLocked.getState() && { code: 'panelLocked' },
      status.getState().state === 'awaitingApproval' && { code: 'panelPaused', onAction: approveAddress },
    ],
  };
}
