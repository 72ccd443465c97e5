import type { CoreClient, DeviceNetwork } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../lib/state/store';
import type { BatteryStatus, SystemService } from '../services/services';

export interface Environment {
  isVisible: boolean;
  displayRotationDegrees: number;
  battery: BatteryStatus;
  networks: DeviceNetwork[];
}

/** The operating system's state that features react to. */
export interface NetworkCounts {
  availableCount: number;
  /** The available networks that are not turned off in the app. */
  enabledCount: number;
}

export function createEnvironment(system: SystemService, core: CoreClient): ReadonlyStore<Environment> {
  const store = createStore<Environment>(() => ({
    isVisible: true,
    displayRotationDegrees: 0,
    battery: { isCharging: false },
    networks: [],
  }));
  system.watchVisibility((isVisible) => store.setState({ isVisible }));
  system.watchDisplayRotation((displayRotationDegrees) => store.setState({ displayRotationDegrees }));
  system.watchBattery((battery) => store.setState({ battery }));
  core.on('networks', ({ networks }) => store.setState({ networks }));
  return store;
}
