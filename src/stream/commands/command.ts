import type { CameraFacing, LinkMode } from 'stream-engine';
import type { StartRefusal } from '../broadcast';
import type { RecordingRefusal } from '../media-config';

export type SwitchType = 'setPrivacy' | 'setMute' | 'setPip';

/** Each action names its target state, so a repeat changes nothing and two senders cannot cancel out. */
export type CommandAction =
  | { type: 'startStream' }
  | { type: 'stopStream' }
  | { type: 'setMainCamera'; facing: CameraFacing }
  | { type: SwitchType; enabled: boolean }
  | { type: 'startRecording' }
  | { type: 'stopRecording' }
  | { type: 'setOverlay'; idOrName: string; enabled: boolean }
  /** Without `idOrName`, every enabled overlay. */
  | { type: 'reloadOverlays'; idOrName?: string }
  | { type: 'setMaxBitrate'; bitrateKbps: number }
  | { type: 'setObsScene'; sceneName: string }
  | { type: 'setObsStreaming'; enabled: boolean }
  | { type: 'reopenObsSources' }
  | { type: 'setLinkMode'; linkId: string; mode: LinkMode }
  /** For the streamer alone. */
  | { type: 'showMessage'; author: string; text: string };

export interface CommandSource {
  type: 'phone' | 'panel' | 'chat';
}

export type Command = CommandAction & { source: CommandSource };

export type ObsRefusal = 'obsOffline' | 'obsRefused' | 'obsSceneNotFound' | 'obsSourceNotFound';

/** `REFUSAL_MESSAGES` has the text of each code. */
export type CommandRefusal =
  | StartRefusal
  | RecordingRefusal
  | ObsRefusal
  | 'linkNotFound'
  | 'lastLink'
  | 'pipUnsupported'
  | 'overlayNotFound'
  | 'overlayAmbiguous'
  | 'bitrateOutOfRange';
