import type { CoreClient, StreamVideoCodec } from 'stream-engine';
import type { Encoding } from '../../stream/encoding';
import type { VideoMessage } from './protocol';

/** Each takes the stream's bitrate on the LAN, and one of the core's 16 outputs. */
export const MAX_VIDEO_CLIENT_COUNT = 4;

/** A browser selects its decoder by these, and reads the real profile and level from the header. */
const MIME_TYPES: Record<StreamVideoCodec, string> = {
  h264: 'video/mp4; codecs="avc1.64002a"',
  hevc: 'video/mp4; codecs="hvc1.1.6.L123.B0"',
};

/** The connections to which the core sends the encoded video. Watching never starts the encoders. */
export interface VideoClients {
  listIds(): number[];
  addClient(clientId: number): void;
  removeClient(clientId: number): void;
}

export interface VideoClientDependencies {
  core: CoreClient;
  encoding: Pick<Encoding, 'isActive' | 'getVideoCodec'>;
}

export function createVideoClients({ core, encoding }: VideoClientDependencies): VideoClients {
  /** By client id. There is no output while the encoders are stopped. */
  const outputIds = new Map<number, number | undefined>();

  function startVideo(clientId: number): void {
    const codec = encoding.getVideoCodec();
    const message: VideoMessage = { type: 'video', mimeType: codec && MIME_TYPES[codec] };
    core.send({ type: 'sendPanelMessage', clientIds: [clientId], text: JSON.stringify(message) });
    outputIds.set(clientId, codec && core.startOutput({ kind: 'panelVideo', clientId }));
  }

  // Stopping the media has already stopped its outputs.
  encoding.isActive.subscribe(() => {
    for (const clientId of outputIds.keys()) startVideo(clientId);
  });

  return {
    listIds: () => [...outputIds.keys()],
    addClient: startVideo,
    removeClient: (clientId) => {
      const outputId = outputIds.get(clientId);
      outputIds.delete(clientId);
      if (outputId !== undefined) core.stopOutput(outputId);
    },
  };
}
