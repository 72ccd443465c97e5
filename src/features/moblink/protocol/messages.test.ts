import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../../test/properties/run-options';
import { parseMessageToRelay, parseMessageToStreamer } from './messages';

const OPTIONS = getRunOptions(300);
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
const isPort = (value) => Number.isInteger(value) && value >= 1 && value <= 65_535;
const anyPort = fc.oneof(fc.integer({ min: -10, max: 70_000 }), fc.jsonValue());

test.each([parseMessageToRelay, parseMessageToStreamer])('%o never throws', (parseMessage) => {
  fc.assert(
    fc.property(anyText, (text) => void expect(() => parseMessage(text)).not.toThrow()),
    OPTIONS,
  );
});

test('a tunnel response is accepted exactly when its port is valid', () => {
  const property = fc.property(anyPort, (port) => {
    const text = JSON.stringify({ response: { id: 1, result: { ok: {} }, data: { startTunnel: { port } } } });
    expect(parseMessageToStreamer(text) !== undefined).toBe(isPort(port));
  });
  fc.assert(property, OPTIONS);
});

test('an accepted tunnel request has a host and port that the core accepts', () => {
  const property = fc.property(fc.oneof(fc.domain(), fc.ipV6(), anyText), anyPort, (address, port) => {
    const text = JSON.stringify({ request: { id: 1, data: { startTunnel: { address, port } } } });
    fc.pre(parseMessageToRelay(text) !== undefined);
    expect(isPort(port)).toBe(true);
    expect(address).toMatch(/^\S{1,255}$/);
    expect(Buffer.byteLength(address)).toBe(address.length);
  });
  fc.assert(property, OPTIONS);
});

test('an unknown battery level or thermal state is left out', () => {
  const text =
    '{"response":{"id":1,"result":{"ok":{}},"data":{"status":{"batteryPercentage":-100,"thermalState":null}}}}';
  expect(parseMessageToStreamer(text).response.data.status).toEqual({});
});

test('a message over 4096 characters is rejected', () => {
  const authentication = { challenge: 'a'.repeat(4096), salt: '' };
  expect(
    parseMessageToRelay(JSON.stringify({ hello: { apiVersion: '1.0', authentication } })),
  ).toBeUndefined();
});
