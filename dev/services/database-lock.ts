import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 50;

/** Chromium has `move`, which TypeScript's DOM types lack. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(name: string): Promise<void>;
}

async function hasLockedFile(handle: FileSystemHandle): Promise<boolean> {
  if (handle instanceof FileSystemDirectoryHandle) {
    for await (const child of handle.values()) if (await hasLockedFile(child)) return true;
    return false;
  }
  // Moving a file to its own name changes nothing, but needs its lock.
  return (handle as MovableFileHandle).move(handle.name).then(
    () => false,
    (error: DOMException) => error.name === 'NoModificationAllowedError',
  );
}

/** A killed app holds no file. After a reload, however, the previous SQLite worker can outlive its page by seconds. */
export async function waitForDatabaseUnlock(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  while (await hasLockedFile(rootDirectory)) await delay(POLL_INTERVAL_MS);
}
