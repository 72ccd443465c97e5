import { FAILURE_MESSAGES, START_REFUSAL_MESSAGES } from '../messages';
import type { CommandRefusal } from './command';

export const REFUSAL_MESSAGES: Record<CommandRefusal, string> = {
  ...START_REFUSAL_MESSAGES,
  encoderFailed: FAILURE_MESSAGES.encoderFailed,
  linkNotFound: 'No link has that ID.',
  lastLink: 'Keep at least one link on.',
  pipUnsupported: 'PiP is not available. This phone runs one camera at a time.',
  overlayNotFound: 'No overlay has that name or ID.',
  overlayAmbiguous: 'Several overlays have that name. Use an ID, or rename one.',
  obsOffline: 'OBS is not connected.',
  obsRefused: 'OBS refused or did not answer.',
  obsSceneNotFound: 'OBS has no scene of that name.',
  obsSourceNotFound: 'OBS has no Media Source that plays a stream.',
  bitrateOutOfRange: 'The bitrate must be above the minimum in Settings, and at most 20000 kbps.',
};
