import type { RecordingFiles } from '../services/recording-files';
import type { PhoneLibraries } from './libraries/phone-libraries';

const MP4_TYPE = { mimeType: 'video/mp4', UTI: 'public.mpeg-4' };
const MPEG_TS_TYPE = { mimeType: 'video/mp2t', UTI: 'public.mpeg-2-transport-stream' };

export function createRecordingFiles({ fileSystem, sharing }: PhoneLibraries): RecordingFiles {
  const { Directory, File, FileMode, Paths } = fileSystem;
  const directory = new Directory(Paths.document, 'recordings');
  return {
    resolvePath: async (fileName) => {
      directory.create({ idempotent: true });
      return decodeURIComponent(new URL(new File(directory, fileName).uri).pathname);
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    listFiles: async () => {
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          fileName: file.name,
          sizeBytes: file.size,
          modifiedAtMs: file.modificationTime ?? undefined,
        }));
    },
    readFirstBytes: async (fileName, byteCount) => {
      const handle = new File(directory, fileName).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    shareFile: (fileName) =>
      sharing.shareAsync(
        new File(directory, fileName).uri,
        fileName.endsWith('.ts') ? MPEG_TS_TYPE : MP4_TYPE,
      ),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
  };
}
