import type { NoticeSource } from '../../stream/notices/notice';
import type { Recorder } from './recorder';

export function createRecordingNotices(recorder: Recorder): NoticeSource {
  return {
    listConditions: () => [
      recorder.getState().failure === 'lowDiskSpace' && { code: 'recordingStorageLow' },
      recorder.getState().failure === 'writeFailed' && { code: 'recordingWriteFailed' },
    ],
  };
}
