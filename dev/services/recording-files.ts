import type { RecordingFiles } from '../../src/services/recording-files';
import { getBackendUrl, requestBackend } from '../backend-client';
import { recordShare } from './phone-activity';

export const recordingFiles: RecordingFiles = {
  resolvePath: async (fileName) =>
    (await requestBackend('POST', 'recordings/path', { query: { fileName } })).json(),
  getFreeBytes: async () => (await requestBackend('GET', 'recordings/free-bytes')).json(),
  listFiles: async () => (await requestBackend('GET', 'recordings')).json(),
  readFirstBytes: async (fileName, byteCount) => {
    const response = await requestBackend('GET', 'recordings/first-bytes', {
      query: { fileName, byteCount },
    });
    return new Uint8Array(await response.arrayBuffer());
  },
  shareFile: async (fileName) => {
    recordShare(fileName);
    const link = document.createElement('a');
    link.href = getBackendUrl('recordings/file', { fileName });
    link.download = fileName;
    link.click();
  },
  deleteFile: async (fileName) => {
    await requestBackend('DELETE', 'recordings/file', { query: { fileName } });
  },
};
