import type { DamageLog } from '../../lib/storage/damage-log';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import type { NoticeSource } from './notice';

interface Dependencies {
  damageLog: DamageLog;
  databaseWrites: RetryQueue;
  keychainReads: RetryQueue;
}

export function createStorageNotices({
  databaseWrites,
  keychainReads,
  damageLog,
}: Dependencies): NoticeSource {
  return {
    listConditions: () => [
      databaseWrites.isFailing.getState() && { code: 'saveFailing' },
      keychainReads.isFailing.getState() && { code: 'keychainLocked' },
      damageLog.getState().length > 0 && { code: 'dataDamaged', onAction: damageLog.acknowledgeDamage },
    ],
  };
}
