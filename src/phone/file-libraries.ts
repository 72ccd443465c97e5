import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

export type FileSystemLibrary = Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;
export type SharingLibrary = Pick<typeof Sharing, 'shareAsync'>;
