import type { BackupFiles } from '../../src/services/backup-files';
import { recordShare } from './phone-activity';

export const backupFiles: BackupFiles = {
  shareFile: async (fileName, text) => {
    recordShare(fileName);
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(undefined));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file && { sizeBytes: file.size, readText: () => file.text() });
      });
      input.click();
    }),
};
