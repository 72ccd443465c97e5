import type { AppContext } from '../../shell/runtime/app-context';
import type { NoticeSource } from '../../stream/notices/notice';

export function createStorageNotices({ databaseWrites, keychainReads, damageLog }: AppContext): NoticeSource {
  return {
    stores: [databaseWrites.isFailing, keychainReads.isFailing, damageLog],
    listConditions: () => [
      databaseWrites.isFailing.getState() && { code: 'saveFailing' },
      keychainReads.isFailing.getState() && { code: 'keychainLocked' },
      damageLog.getState().length > 0 && { code: 'dataDamaged', onAction: damageLog.acknowledgeDamage },
    ],
  };
}
