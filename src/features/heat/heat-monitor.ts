import type { HeatReading } from 'stream-engine';
import { createStore } from 'zustand/vanilla';
import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';
import type { AppContext } from '../../shell/runtime/app-context';
import { getHeatStatus, type HeatStatus } from './heat';

export function createHeatMonitor({ deviceEvents, settings }: AppContext): ReadonlyStore<HeatStatus> {
  const reading = createStore<HeatReading>(() => ({}));
  deviceEvents.on('onHeat', (value) => reading.setState(value, true));
  return createDerivedStore([reading, settings], () =>
    getHeatStatus(reading.getState(), settings.getState()),
  );
}
