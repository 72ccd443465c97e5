import type { MarkerFiles } from '../../src/services/marker-files';

export function createTestMarkerFiles(initialNames: string[] = []): MarkerFiles {
  const names = new Set(initialNames);
  return {
    listNames: () => [...names],
    createFile: (name) => void names.add(name),
    deleteFile: (name) => void names.delete(name),
  };
}
