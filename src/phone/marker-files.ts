import type { MarkerFiles } from '../services/marker-files';
import type { PhoneLibraries } from './libraries/phone-libraries';

export function createMarkerFiles({ fileSystem }: PhoneLibraries): MarkerFiles {
  const { Directory, File, Paths } = fileSystem;
  const directory = new Directory(Paths.document, 'markers');
  return {
    listNames: () => {
      directory.create({ idempotent: true });
      return directory.list().map(({ name }) => name);
    },
    createFile: (name) => {
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      file.create();
      // On iOS, `create` throws nothing when it fails.
      if (!file.exists) throw new Error(`The marker file "${name}" was not created`);
    },
    deleteFile: (name) => new File(directory, name).delete(),
  };
}
