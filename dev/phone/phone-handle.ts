import type { DestinationInput } from '../../src/features/destinations/destinations';
import type { ReadonlyStore } from '../../src/lib/state/store';
import type { Runtime } from '../../src/shell/runtime/runtime';
import type { Environment } from '../environment/environment';
import type { PhoneActivity } from '../services/phone-activity';

export const PHONE_FRAME_NAME = 'phone';
/** Dispatched on the page's window once the iframe has set `window.phone`. */
export const PHONE_READY_EVENT = 'phoneready';

/** How the page's controls and the tests reach into the phone's iframe. */
export interface PhoneHandle {
  runtime: Runtime;
  activity: ReadonlyStore<PhoneActivity>;
  updateEnvironment(changes: Partial<Environment>): Promise<void>;
  /** Saves the local receiver as a destination, or replaces the one of the same name, and activates it. */
  addLocalReceiver(overrides?: Partial<DestinationInput>): Promise<void>;
  pressBackButton(): void;
  /** Opens a screen, such as `/settings`. */
  openRoute(route: string): void;
}

declare global {
  interface Window {
    phone: PhoneHandle;
  }
}
