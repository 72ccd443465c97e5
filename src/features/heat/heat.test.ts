import { expect, test } from 'vitest';
import { getHeatStatus } from './heat';

test.each([
  [{ batteryTemperatureC: 39.9 }, 'normal', '39 °C'],
  [{ batteryTemperatureC: 40 }, 'warning', '40 °C Warm'],
  [{ batteryTemperatureC: 44.9 }, 'warning', '44 °C Warm'],
  [{ batteryTemperatureC: 45 }, 'critical', '45 °C Hot'],
  [{ thermalLevel: 'serious' }, 'warning', '— Warm'],
  [{ thermalLevel: 'critical' }, 'critical', '— Hot'],
  [{}, 'unknown', '—'],
])('%j is %s and reads "%s"', (reading, severity, label) => {
  expect(getHeatStatus(reading, { tempWarnC: 40, tempCritC: 45 })).toMatchObject({ severity, label });
});
