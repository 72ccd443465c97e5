import type { Microphone as MicrophoneInput } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';
import type { CaptureStatus } from '../../stream/capture-status';
import type { NoticeSource } from '../../stream/notices/notice';
import type { Settings } from '../../stream/settings';
import { selectInput } from './input-choice';
import type { Microphone } from './microphone';

interface Dependencies {
  microphone: Microphone;
  captureStatus: ReadonlyStore<CaptureStatus>;
  encoding: { isActive: ReadonlyStore<boolean> };
  privacy: { isOutputMuted: ReadonlyStore<boolean> };
  settings: ReadonlyStore<Settings>;
}

export function createMicrophoneNotices({
  microphone,
  captureStatus,
  encoding,
  privacy,
  settings,
}: Dependencies): NoticeSource {
  /** The latest external default input of this stream or recording, whose loss must not go unnoticed. */
  const externalDefaultInput = createDerivedStore<MicrophoneInput | undefined>((previousInput) => {
    if (!encoding.isActive.getState() || settings.getState().microphone) return undefined;
    const input = selectInput(microphone.getState().inputs, undefined);
    return input && input.kind !== 'builtIn' ? input : previousInput;
  });

  return {
    listConditions: () => {
      const { inputs, isSilent } = microphone.getState();
      const { isEnabled, isInterrupted, isMicrophoneTaken } = captureStatus.getState();
      const expectedInput = settings.getState().microphone ?? externalDefaultInput.getState();
      const isInputMissing = isEnabled && expectedInput && !inputs.some(({ id }) => id === expectedInput.id);
      return [
        isInterrupted && { code: 'callInProgress' },
        isMicrophoneTaken && { code: 'microphoneTaken' },
        !!isInputMissing && { code: 'microphoneDisconnected', name: expectedInput.name },
        isSilent && !privacy.isOutputMuted.getState() && { code: 'microphoneSilent' },
      ];
    },
  };
}
