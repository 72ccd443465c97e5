export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Opens the system's share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}
