import type { MarkerFiles } from '../../src/services/marker-files';

const KEY_PREFIX = 'marker:';

export const markerFiles: MarkerFiles = {
  listNames: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  createFile: (name) => localStorage.setItem(KEY_PREFIX + name, ''),
  deleteFile: (name) => localStorage.removeItem(KEY_PREFIX + name),
};
