import type { DeviceEvents, HeatReading } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import type { Settings } from '../../stream/settings';
import { getHeatStatus, type HeatStatus } from './heat';

interface Dependencies {
  deviceEvents: DeviceEvents;
  settings: ReadonlyStore<Settings>;
}

export function createHeatMonitor({ deviceEvents, settings }: Dependencies): ReadonlyStore<HeatStatus> {
  const reading = createStore<HeatReading>(() => ({}));
  deviceEvents.on('onHeat', (value) => reading.setState(value, true));
  return createDerivedStore(() => getHeatStatus(reading.getState(), settings.getState()));
}
