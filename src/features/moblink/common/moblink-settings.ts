import { z } from 'zod';
import {
  type DocumentDependencies,
  loadDocument,
  type StoredDocument,
} from '../../../lib/storage/stored-document';
import { DEFAULT_PORT } from '../protocol/pairing';
import { MAX_NAME_LENGTH } from '../protocol/peer-name';

const NAME_MESSAGE = `Enter 1 to ${MAX_NAME_LENGTH} characters`;
const PORT_MESSAGE = 'Enter a whole number from 1024 to 65535';

const moblinkSettingsSchema = z.object({
  /** Identifies this phone in both roles. Moblin and moblink-rust require a UUID. */
  deviceId: z.guid(),
  deviceName: z.string().trim().min(1, NAME_MESSAGE).max(MAX_NAME_LENGTH, NAME_MESSAGE),
  isServerEnabled: z.boolean(),
  serverPort: z.int(PORT_MESSAGE).min(1024, PORT_MESSAGE).max(65_535, PORT_MESSAGE),
  isRelayEnabled: z.boolean(),
});
export type MoblinkSettings = z.infer<typeof moblinkSettingsSchema>;

export interface SettingsDependencies extends DocumentDependencies {
  createUuid(): string;
}

/** The generated id is stored with the first change, which precedes any use of it. */
export function loadMoblinkSettings(
  dependencies: SettingsDependencies,
): Promise<StoredDocument<MoblinkSettings>> {
  const deviceId = dependencies.createUuid();
  return loadDocument(dependencies, {
    name: 'moblink',
    schema: moblinkSettingsSchema,
    defaults: {
      deviceId,
      deviceName: `Phone ${deviceId.slice(0, 2).toUpperCase()}`,
      isServerEnabled: false,
      serverPort: DEFAULT_PORT,
      isRelayEnabled: false,
    },
  });
}
