import type { BackupFiles } from '../services/backup-files';
import type { PhoneLibraries } from './libraries/phone-libraries';

export function createBackupFiles({ fileSystem, sharing }: PhoneLibraries): BackupFiles {
  const { File, Paths } = fileSystem;
  return {
    shareFile: async (fileName, text) => {
      // The file stays in the cache, because an Android app may read it after the share sheet has closed.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    // No type filter, because mail and cloud apps label JSON files differently.
    pickFile: async () => {
      const { result: file } = await File.pickFileAsync({});
      return file ? { sizeBytes: file.size, readText: () => file.text() } : undefined;
    },
  };
}
