import type { CoreClient, DeviceEvents, MicrophoneAccess } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore } from '../lib/state/store';
import { SILENCE_THRESHOLD_DBFS } from './audio-format';
import type { Encoding } from './encoding';
import type { Environment } from './environment';
import type { PermissionStatuses } from './permissions';
import { canCapture } from './permissions';

/** Half a second of level events. Fewer may have been in transit when the interruption began. */
const RESUMED_LEVEL_COUNT = 5;

export interface CaptureStatus {
  /** The cameras and microphone run while streaming or recording, and while the app is visible unless paused. */
  isEnabled: boolean;
  /** A call holds the microphone, or on iOS also Siri or an alarm. The video pauses with it. */
  isInterrupted: boolean;
  /** Another app records, so the capture gets silence. The video goes on. */
  isMicrophoneTaken: boolean;
}

type MicrophoneOwner = 'thisApp' | 'otherApp' | 'call' | 'system';

interface Dependencies {
  core: CoreClient;
  deviceEvents: DeviceEvents;
  environment: ReadonlyStore<Environment>;
  isIdleCapturePaused: ReadonlyStore<boolean>;
  permissions: ReadonlyStore<PermissionStatuses>;
  encoding: Encoding;
}

function getOwner(access: MicrophoneAccess, previousOwner: MicrophoneOwner): MicrophoneOwner {
  // A failed capture cannot tell, and must neither begin a call nor end one.
  const isInAppCall = access.isInCommunication && (access.isSilenced ?? previousOwner === 'call');
  if (access.isInCall || isInAppCall) return 'call';
  return access.isSilenced ? 'otherApp' : 'thisApp';
}

export function createCaptureStatus(dependencies: Dependencies): ReadonlyStore<CaptureStatus> {
  const { core, permissions, environment, encoding, deviceEvents, isIdleCapturePaused } = dependencies;
  const owner = createStore<MicrophoneOwner>(() => 'thisApp');
  const isEnabled = createDerivedStore(
    () =>
      canCapture(permissions.getState()) &&
      ((environment.getState().isVisible && !isIdleCapturePaused.getState()) || encoding.isActive.getState()),
  );
  let audibleLevelCount = 0;

  // A stopped microphone reports no end to its interruption.
  isEnabled.subscribe(() => owner.setState('thisApp'));
  deviceEvents.on('onMicrophoneAccess', (access) => owner.setState(getOwner(access, owner.getState())));
  deviceEvents.on('onAudioInterruption', (isInterrupted) => {
    audibleLevelCount = 0;
    owner.setState(isInterrupted ? 'system' : 'thisApp');
  });
  // iOS does not always report the end of an interruption.
  core.on('audioLevel', ({ peakDbfs }) => {
    if (owner.getState() !== 'system' || peakDbfs <= SILENCE_THRESHOLD_DBFS) return;
    if (++audibleLevelCount >= RESUMED_LEVEL_COUNT) owner.setState('thisApp');
  });

  return createDerivedStore(() => {
    const currentOwner = isEnabled.getState() ? owner.getState() : undefined;
    return {
      isEnabled: isEnabled.getState(),
      isInterrupted: currentOwner === 'call' || currentOwner === 'system',
      isMicrophoneTaken: currentOwner === 'otherApp',
    };
  });
}
