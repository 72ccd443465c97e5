/** The first two bytes of a control packet. */
export const PACKET_TYPES = {
  srtHandshake: 0x8000,
  srtAck: 0x8002,
  srtNak: 0x8003,
  srtShutdown: 0x8005,
  keepalive: 0x9000,
  srtlaAck: 0x9100,
  reg1: 0x9200,
  reg2: 0x9201,
  reg3: 0x9202,
  regError: 0x9210,
  regNoGroup: 0x9211,
} as const;

export const SRT_HEADER_BYTES = 16;

export function getPacketType(packet: Buffer): number | undefined {
  return packet.length >= 2 ? packet.readUInt16BE(0) : undefined;
}

export function isSrtDataPacket(packet: Buffer): boolean {
  return packet.length >= SRT_HEADER_BYTES && packet.readUInt8(0) < 0x80;
}

export function buildPacket(type: number, ...bodyParts: Buffer[]): Buffer {
  return Buffer.concat([Buffer.of(type >> 8, type & 0xff), ...bodyParts]);
}
