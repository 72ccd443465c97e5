import type { ReadonlyStore } from '../../lib/state/store';
import type { CaptureStatus } from '../../stream/capture-status';
import type { NoticeSource } from '../../stream/notices/notice';
import type { Settings } from '../../stream/settings';
import type { Microphone } from './microphone';

interface Dependencies {
  microphone: Microphone;
  captureStatus: ReadonlyStore<CaptureStatus>;
  privacy: { isOutputMuted: ReadonlyStore<boolean> };
  settings: ReadonlyStore<Settings>;
}

export function createMicrophoneNotices({
  microphone,
  captureStatus,
  privacy,
  settings,
}: Dependencies): NoticeSource {
  return {
    listConditions: () => {
      const { inputs, isSilent } = microphone.getState();
      const { isEnabled, isInterrupted, isMicrophoneTaken } = captureStatus.getState();
      const chosenInput = settings.getState().microphone;
      const isInputMissing = isEnabled && chosenInput && !inputs.some(({ id }) => id === chosenInput.id);
      return [
        isInterrupted && { code: 'callInProgress' },
        isMicrophoneTaken && { code: 'microphoneTaken' },
        !!isInputMissing && { code: 'microphoneDisconnected', name: chosenInput.name },
        isSilent && !privacy.isOutputMuted.getState() && { code: 'microphoneSilent' },
      ];
    },
  };
}
