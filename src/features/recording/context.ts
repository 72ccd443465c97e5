import { createContext } from 'react';
import type { RecordingFiles } from '../../services/recording-files';
import type { Recorder } from './recorder';

interface Dependencies {
  recorder: Recorder;
  recordingFiles: RecordingFiles;
  showToast(message: string): void;
}

export const RecordingContext = createContext<Dependencies | undefined>(undefined);
