import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createAdtsSplitter } from './aac-encoder';

function createFrame(sizeBytes: number) {
  const frame = Buffer.alloc(sizeBytes, sizeBytes);
  frame.writeUIntBE(0xfff14c, 0, 3);
  frame.writeUIntBE(0x40001f | (sizeBytes << 5), 3, 3);
  return frame;
}

test.each([1, 100, 10_000])('splits ADTS frames from chunks of %i bytes', (chunkBytes) => {
  const expectedFrames = [11, 341, 2050].map(createFrame);
  const frames: Buffer[] = [];
  const write = createAdtsSplitter((frame) => frames.push(frame));

  for (const bytes of chunk([...Buffer.concat(expectedFrames)], chunkBytes)) write(Buffer.from(bytes));

  expect(frames).toEqual(expectedFrames);
});
