import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../test/properties/run-options';
import { createMessageDecoder, encodeMessage } from './framing';

function decodeChunks(chunks) {
  const messages = [];
  chunks.forEach(createMessageDecoder((message) => messages.push(message)));
  return messages;
}

test('decodes the encoded messages for any chunk size', () => {
  const message = fc.record({
    kind: fc.constantFrom('video', 'audio', 'microphoneSamples', 'lumaThumbnail', 'command'),
    payload: fc.uint8Array({ maxLength: 40 }),
    timeUs: fc.maxSafeInteger(),
  });
  fc.assert(
    fc.property(fc.array(message), fc.integer({ min: 1, max: 100 }), (messages, chunkBytes) => {
      const stream = Buffer.concat(
        messages.map(({ kind, payload, timeUs }) => encodeMessage(kind, payload, timeUs)),
      );
      const chunks = Array.from({ length: Math.ceil(stream.length / chunkBytes) }, (_, index) =>
        stream.subarray(index * chunkBytes, (index + 1) * chunkBytes),
      );
      expect(decodeChunks(chunks)).toEqual(messages);
    }),
    getRunOptions(100),
  );
});

test('ignores the keyframe bit', () => {
  const bytes = encodeMessage('video', Uint8Array.of(7));
  bytes[12] |= 1;
  expect(decodeChunks([bytes])).toMatchObject([{ kind: 'video' }]);
});

test('rejects a length above the limit before reading the payload', () => {
  expect(() => decodeChunks([new Uint8Array(13).fill(0xff)])).toThrow('exceeds the limit');
});
