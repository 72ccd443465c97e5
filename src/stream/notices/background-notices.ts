import { createStore } from '../../lib/state/store';
import type { SystemService } from '../../services/services';
import type { NoticeSource } from './notice';

export function createBackgroundNotices(system: Pick<SystemService, 'watchBackgroundFailure'>): NoticeSource {
  const isRefused = createStore(() => false);
  system.watchBackgroundFailure((hasFailed) => isRefused.setState(hasFailed));
  return { listConditions: () => [isRefused.getState() && { code: 'backgroundRefused' }] };
}
