export interface RecordingFile {
  fileName: string;
  sizeBytes: number;
  modifiedAtMs?: number;
}

/** The app's recordings directory. The core writes the files. */
export interface RecordingFiles {
  /** Creates the directory if needed, and returns the file's absolute path for the core. */
  resolvePath(fileName: string): Promise<string>;
  /** The free space on the directory's volume. */
  getFreeBytes(): Promise<number>;
  listFiles(): Promise<RecordingFile[]>;
  /** Returns fewer bytes if the file is shorter. */
  readFirstBytes(fileName: string, byteCount: number): Promise<Uint8Array>;
  shareFile(fileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
