import { createTestStorage } from '../stand-ins/app';
import { createTestDatabaseDirectory } from '../stand-ins/sql';
import type { Environment } from './environment';

export const DAMAGE_KINDS = [
  'truncatedDocuments',
  'truncatedFile',
  'emptyFile',
  'unreadableMarkers',
] as const;

export type Damage = (typeof DAMAGE_KINDS)[number] | 'none';

/** The stand-in database, keychain and marker files, which fail as the environment's conditions dictate. */
export async function createStorageModel(environment: Environment) {
  const storage = await createTestStorage();
  const { markerFiles, secrets } = storage;
  const { createFile, listNames } = markerFiles;
  let areMarkersReadable = true;

  markerFiles.listNames = () => {
    if (!areMarkersReadable) throw new Error('Input/output error');
    return listNames();
  };
  markerFiles.createFile = (name) => {
    if (environment.disk === 'full') throw new Error('No space left on device');
    createFile(name);
  };

  function applyConditions() {
    storage.sql.setReadOnly(environment.disk === 'full');
    secrets.setLocked(environment.keychain === 'locked');
  }

  async function truncateFile(keptFraction: number) {
    // The app cannot launch without a schema, so the streamer has to make room for one.
    environment.disk = 'free';
    const bytes = storage.sql.exportBytes();
    const directory = await createTestDatabaseDirectory(bytes.slice(0, bytes.length * keptFraction));
    storage.sql = await directory.openDatabase();
  }

  /** Must be called between a kill and the next launch. */
  async function applyDamage(damage: Damage) {
    storage.sql.setReadOnly(false);
    if (damage === 'truncatedDocuments') {
      await storage.sql.executeScript('UPDATE documents SET json = substr(json, 1, length(json) / 2)');
    }
    if (damage === 'truncatedFile') await truncateFile(0.5);
    if (damage === 'emptyFile') await truncateFile(0);
    areMarkersReadable = damage !== 'unreadableMarkers';
    applyConditions();
  }

  return { storage, applyConditions, applyDamage };
}
