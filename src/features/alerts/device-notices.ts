import type { ReadonlyStore } from '../../lib/state/store';
import type { BatteryStatus } from '../../services/services';
import type { NoticeSource } from '../../stream/notices/notice';
import type { HeatStatus } from '../heat/heat';

const LOW_BATTERY_PCT = 15;

interface Dependencies {
  heat: ReadonlyStore<HeatStatus>;
  environment: ReadonlyStore<{ battery: BatteryStatus }>;
}

export function isBatteryLow({ levelPct, isCharging }: BatteryStatus): boolean {
  return levelPct !== undefined && levelPct <= LOW_BATTERY_PCT && !isCharging;
}

export function createDeviceNotices({ heat, environment }: Dependencies): NoticeSource {
  return {
    listConditions: () => [
      heat.getState().severity === 'critical' && { code: 'phoneHot' },
      isBatteryLow(environment.getState().battery) && { code: 'batteryLow' },
    ],
  };
}
