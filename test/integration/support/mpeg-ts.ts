export const PACKET_BYTES = 188;
export const VIDEO_PID = 0x100;
export const AUDIO_PID = 0x101;

export interface TsPacket {
  offset: number;
  isFrameStart: boolean;
  continuityCounter: number;
  payload: Buffer;
}

export function* readPackets(stream: Buffer, pid: number): Generator<TsPacket> {
  for (let offset = 0; offset + PACKET_BYTES <= stream.length; offset += PACKET_BYTES) {
    const header = stream.readUInt32BE(offset);
    if (((header >> 8) & 0x1fff) !== pid) continue;
    const headerBytes = header & 0x20 ? 5 + stream.readUInt8(offset + 4) : 4;
    yield {
      offset,
      isFrameStart: (header & 0x400000) !== 0,
      continuityCounter: header & 0xf,
      payload: stream.subarray(offset + headerBytes, offset + PACKET_BYTES),
    };
  }
}

export function findFrameStarts(stream: Buffer, pid: number): TsPacket[] {
  return [...readPackets(stream, pid)].filter((packet) => packet.isFrameStart);
}

/** The presentation timestamp in the PES header of a frame's first packet. */
export function readTimestampMs({ payload }: TsPacket): number {
  const highBits = (payload.readUInt8(9) >> 1) & 7;
  return (
    (highBits * 2 ** 30 + (payload.readUInt16BE(10) >> 1) * 2 ** 15 + (payload.readUInt16BE(12) >> 1)) / 90
  );
}

/** The stream up to the end of its first `frameCount` video frames. Throws until the next frame has begun. */
export function takeVideoFrames(stream: Buffer, frameCount: number): Buffer {
  const frameStarts = findFrameStarts(stream, VIDEO_PID);
  const nextFrame = frameStarts[frameCount];
  if (!nextFrame) throw new Error(`Expected over ${frameCount} video frames, found ${frameStarts.length}`);
  return stream.subarray(0, nextFrame.offset);
}
