import { Directory, File, Paths } from 'expo-file-system';
import type { MarkerFiles } from '../services/marker-files';

const directory = new Directory(Paths.document, 'markers');

export const markerFiles: MarkerFiles = {
  listNames: () => {
    directory.create({ idempotent: true });
    return directory.list().map(({ name }) => name);
  },
  createFile: (name) => new File(directory, name).create(),
  deleteFile: (name) => new File(directory, name).delete(),
};
