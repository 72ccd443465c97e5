/**
 * Empty files in a directory of their own. The calls are synchronous, so a change outlives a kill
 * in the next instant. Each one throws if the file system fails.
 */
export interface MarkerFiles {
  listNames(): string[];
  createFile(name: string): void;
  deleteFile(name: string): void;
}
