import type { MarkerFiles } from '../services/marker-files';
import type { FileSystemLibrary } from './file-libraries';

export function createMarkerFiles({ Directory, File, Paths }: FileSystemLibrary): MarkerFiles {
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
