import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RecordingFiles } from '../services/recording-files';

const directory = new Directory(Paths.document, 'recordings');

export const recordingFiles: RecordingFiles = {
  resolvePath: async (fileName) => {
    directory.create({ idempotent: true });
    return decodeURIComponent(new URL(new File(directory, fileName).uri).pathname);
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  listFiles: async () => {
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => ({ fileName: file.name, sizeBytes: file.size }));
  },
  shareFile: (fileName) =>
    shareAsync(new File(directory, fileName).uri, {
      mimeType: 'video/mp2t',
      UTI: 'public.mpeg-2-transport-stream',
    }),
  deleteFile: async (fileName) => new File(directory, fileName).delete(),
};
