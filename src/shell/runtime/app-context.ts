import { type CoreClient, createCoreClient, createStreamEngine, type DeviceEvents } from 'stream-engine';
import { logErrorEvents } from '../../features/diagnostics/error-events';
import type { ErrorLog } from '../../features/diagnostics/error-log';
import { createStore, type ReadonlyStore, type Store } from '../../lib/state/store';
import type { Sql } from '../../lib/storage/sql';
import { type AppStorage, loadStorage } from '../../lib/storage/storage';
import { loadDocument, type StoredDocument } from '../../lib/storage/stored-document';
import type { Services } from '../../services/services';
import { createDeviceEncoders, type DeviceEncoders } from '../../stream/device-encoders';
import { superviseEncoders } from '../../stream/encoder-supervisor';
import { createEncoding, type Encoding } from '../../stream/encoding';
import { createEnvironment, type Environment } from '../../stream/environment';
import { loadPermissions, type Permissions } from '../../stream/permissions';
import { createSession, type Session } from '../../stream/session';
import { SETTINGS_DOCUMENT, type Settings } from '../../stream/settings';

/** What every entry shares: the error log, and the libraries that cannot be imported under Node. */
export interface CommonServices {
  errorLog: ErrorLog;
  sql: Sql;
  openMemoryDatabase(): Promise<Sql>;
  showToast(message: string): void;
  /** Both come from the system's secure random source. */
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
}

/** What any feature may depend on. Each one picks the members that it uses. */
export interface AppContext extends Omit<Services, 'core' | 'permissions'>, CommonServices, AppStorage {
  core: CoreClient;
  deviceEvents: DeviceEvents;
  environment: ReadonlyStore<Environment>;
  /** Set by a screen that stays open for hours and has no use for the cameras or the microphone. */
  isIdleCapturePaused: Store<boolean>;
  isPhoneCheckRunning: Store<boolean>;
  permissions: Permissions;
  settings: StoredDocument<Settings>;
  encoders: DeviceEncoders;
  encoding: Encoding;
  session: Session;
}

export async function loadAppContext(
  services: Services & CommonServices,
  deviceEvents: DeviceEvents,
): Promise<AppContext> {
  const core = createCoreClient(services.core);
  logErrorEvents({ core, deviceEvents, errorLog: services.errorLog });
  const environment = createEnvironment(services.system, core);
  const storage = await loadStorage(services);
  const [permissions, settings] = await Promise.all([
    loadPermissions(services.permissions, environment),
    loadDocument(storage, SETTINGS_DOCUMENT),
  ]);
  const encoders = createDeviceEncoders(services.device, deviceEvents);
  const engine = createStreamEngine(core, encoders);
  const encoding = createEncoding(engine.media, core);
  const session = createSession(engine, services.clock);
  superviseEncoders(session, encoding, encoders, core);
  return {
    ...services,
    ...storage,
    core,
    deviceEvents,
    environment,
    isIdleCapturePaused: createStore(() => false),
    isPhoneCheckRunning: createStore(() => false),
    permissions,
    settings,
    encoders,
    encoding,
    session,
  };
}
