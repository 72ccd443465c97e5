import type { HeatStatus } from '../heat/heat';
import type { BatteryStatus } from '../services';
import type { ReadonlyStore } from '../state/store';
import type { NoticeSource } from '../stream/notices/notice';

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
    stores: [heat, environment],
    listConditions: () => [
      heat.getState().severity === 'critical' && { code: 'phoneHot' },
      isBatteryLow(environment.getState().battery) && { code: 'batteryLow' },
    ],
  };
}
