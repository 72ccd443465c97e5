import type { LinkType } from 'stream-engine';
import type { StartRefusal } from './broadcast';
import type { FailureCause, SessionState } from './session-machine';

export const STATE_LABELS: Record<SessionState, string> = {
  idle: 'Idle',
  connecting: 'Connecting',
  live: 'Live',
  reconnecting: 'Reconnecting',
  error: 'Error',
};

/** In the order of display. */
export const LINK_TYPES = ['wifi', 'cellular', 'ethernet', 'relay'] as const satisfies LinkType[];

export const LINK_LABELS: Record<LinkType, string> = {
  wifi: 'Wi-Fi',
  cellular: 'Cellular',
  ethernet: 'Ethernet',
  relay: 'Relay',
};

export const FAILURE_MESSAGES: Record<FailureCause, string> = {
  noNetwork: 'No network available. Turn on Wi-Fi or mobile data.',
  unknownHost: 'The host name was not found. Check the address for typos.',
  noResponse: 'The server did not answer. Check the port, and that the server is running.',
  srtlaUnsupported: 'This port speaks plain SRT, not SRTLA. Turn bonding off, or use the SRTLA port.',
  srtlaRequired: 'This port speaks SRTLA, not plain SRT. Turn bonding on, or use the SRT port.',
  registrationRefused: 'The server refused the bonded connection. It may be full; wait a minute.',
  wrongPassphrase: 'The passphrase is wrong. Check it against the server’s.',
  encryptionMismatch: 'Only one side has a passphrase. Set the same one on both, or on neither.',
  streamIdRefused: 'The server refused the stream ID. Check it, and that nobody else is using it.',
  rejected: 'The server refused the connection. Check the stream ID and passphrase.',
  portBlocked: 'The server’s port is closed or blocked. Check the address, or try another network.',
  certificateRefused:
    'The server’s certificate is not trusted. Check the address and the phone’s date, or sign in to this Wi-Fi.',
  tlsFailed: 'This port does not take a secure connection. Check the port, or use rtmp://.',
  rtmpUnsupported: 'This port does not speak RTMP. Check the port, and whether the address needs rtmps://.',
  appRefused: 'The server refused the address. Check the part after the host name.',
  streamKeyRefused:
    'The server refused the stream key. Copy it again, and check that nobody else is using it.',
  closedByServer: 'The server closed the connection.',
  mediaUnacknowledged: 'The server answers, but the stream is not reaching it. Try another network.',
  highLoss: 'Every link is losing too much data. Move to a better signal.',
  closedAfterHandshake: 'The server keeps hanging up. Check the stream key, and try H.264.',
  allLinksDown: 'No link can reach the server.',
  invalidConfig: 'This destination cannot be used. Edit it and enter its address and keys again.',
  encoderFailed: 'The video encoder did not start. Try a lower resolution or H.264.',
};

export const START_REFUSAL_MESSAGES: Record<StartRefusal, string> = {
  noDestination: 'Choose a destination on the phone first.',
  permissionsMissing: 'Allow camera and microphone access on the phone first.',
  appNotVisible: 'Unlock the phone and open the app: the camera starts only while it is visible.',
  phoneCheckRunning: 'The phone is checking itself. Try again when it has finished.',
  recordingCodecUnsupported:
    'This platform takes only H.264, and you are recording in H.265. Stop the recording, go live, then record again.',
  credentialsUnreadable: 'The saved keys could not be read. Edit the destination and enter them again.',
};
