import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';

class Entry {
  path: string;

  constructor(...parts: (Entry | string)[]) {
    this.path = path.join(...parts.map((part) => (typeof part === 'string' ? part : part.path)));
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

/** expo-file-system as its iOS source behaves, on a temporary directory. Call it inside a test. */
export function createTestFileSystem() {
  const state = { isDiskFull: false, pickedFile: null };

  class File extends Entry {
    static async pickFileAsync() {
      return { result: state.pickedFile, canceled: !state.pickedFile };
    }

    get size() {
      return fs.statSync(this.path).size;
    }

    get modificationTime() {
      return Math.floor(fs.statSync(this.path).mtimeMs);
    }

    open(mode: string) {
      const descriptor = fs.openSync(this.path, mode);
      return {
        readBytes: (byteCount: number) => {
          const bytes = new Uint8Array(byteCount);
          return bytes.slice(0, fs.readSync(descriptor, bytes));
        },
        close: () => fs.closeSync(descriptor),
      };
    }

    create({ overwrite = false } = {}) {
      if (this.exists && !overwrite) throw new Error(`File ${this.uri} already exists`);
      // The library ignores the result of `FileManager.createFile`, so a failure throws nothing.
      if (!state.isDiskFull && fs.existsSync(path.dirname(this.path))) fs.writeFileSync(this.path, '');
    }

    write(text: string, { append = false } = {}) {
      if (state.isDiskFull) throw new Error('No space left on device');
      fs.writeFileSync(this.path, text, { flag: append ? 'a' : 'w' });
    }

    async text() {
      return this.textSync();
    }

    textSync() {
      return fs.readFileSync(this.path, 'utf8');
    }
  }

  class Directory extends Entry {
    create({ idempotent = false } = {}) {
      if (!idempotent || !this.exists) fs.mkdirSync(this.path);
    }

    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
    }
  }

  // The space makes every URI differ from its path.
  const root = new Directory(fs.mkdtempSync(path.join(tmpdir(), 'irl files-')));
  onTestFinished(() => root.delete());
  const Paths = {
    document: new Directory(root, 'Documents'),
    cache: new Directory(root, 'Caches'),
    availableDiskSpace: 0,
  };
  Paths.document.create();
  Paths.cache.create();
  return { File, Directory, FileMode: { ReadOnly: 'r' }, Paths, state };
}
