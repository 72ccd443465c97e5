import type { DestinationInput } from '../../src/features/destinations/destinations';

/** The backend maps this reserved name to its ephemeral ports, so a saved destination stays valid. */
export const LOCAL_RECEIVER = {
  host: 'receiver.test',
  srtlaPort: 5000,
  srtPort: 4000,
  rtmpPort: 1935,
} as const;

export const LOCAL_DESTINATION: DestinationInput = {
  kind: 'srt',
  name: 'Local receiver',
  url: `srtla://${LOCAL_RECEIVER.host}:${LOCAL_RECEIVER.srtlaPort}`,
  latencyMs: 2000,
  bonding: true,
  keyLengthBytes: null,
  passphrase: '',
  streamId: '',
};
