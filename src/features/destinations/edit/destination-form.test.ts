import { describe, expect, test } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { parseAddress } from '../address/parse-address';
import {
  createFormSchema,
  createFormValues,
  EMPTY_FORM,
  listStaleKeys,
  resolveBonding,
} from './destination-form';
import { applyAddress } from './fill-form';

const SAVED_FORM = createFormValues(TEST_DESTINATION);
const schema = createFormSchema(['Café walk']);

function enterAddress(form, text) {
  return applyAddress(form, parseAddress(text));
}

describe('validation', () => {
  test('an unchanged form gives the saved destination', () => {
    expect(schema.parse(SAVED_FORM)).toEqual(TEST_DESTINATION);
  });

  test.each([
    ['name', ' \u200b', 'Enter a name'],
    ['name', 'n'.repeat(61), 'at most 60'],
    ['name', ' CAFE\u0301  walk', 'Another destination'],
    ['url', '', 'Enter the server’s address'],
    ['url', 'relay.example.com:4000', 'must start with srt://'],
    ['url', 'srt://relay.example.com', 'Add the port'],
    ['latencyMs', '19', 'from 20 to 8000 ms'],
    ['latencyMs', '8001', 'from 20 to 8000 ms'],
    ['latencyMs', '', 'from 20 to 8000 ms'],
    ['latencyMs', '200.5', 'whole number'],
    ['passphrase', 'p'.repeat(9), '10 to 79'],
    ['passphrase', 'p'.repeat(80), '10 to 79'],
    ['passphrase', 'é'.repeat(40), '10 to 79'],
    ['streamId', 's'.repeat(513), 'at most 512'],
  ])('%s %j has one error, on that field', (field, value, message) => {
    expect(schema.safeParse({ ...SAVED_FORM, [field]: value }).error.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  test.each([
    ['latencyMs', '20', 20],
    ['latencyMs', '8,000 ms', 8000],
    ['passphrase', '', ''],
    ['passphrase', ' madeUpPass\n', 'madeUpPass'],
    ['streamId', '\u200bwalk ', 'walk'],
    ['url', ' SRTLA://Relay.Example.com:5000/ ', 'srtla://relay.example.com:5000'],
  ])('%s %j is saved as %j', (field, value, expected) => {
    expect(schema.parse({ ...SAVED_FORM, [field]: value })[field]).toBe(expected);
  });
});

describe('entering an address', () => {
  test('fills the other fields and leaves no secret in the URL', () => {
    const url = 'srt://a.example.com:4000?streamid=walk&passphrase=madeUpPass12&pbkeylen=32&latency=1500000';
    const form = enterAddress(
      EMPTY_FORM,
      `moblin://?${JSON.stringify({ streams: [{ name: 'Walk', url }] })}`,
    );
    expect(schema.parse(form)).toEqual({
      kind: 'srt',
      name: 'Walk',
      url: 'srt://a.example.com:4000',
      streamId: 'walk',
      passphrase: 'madeUpPass12',
      keyLengthBytes: 32,
      latencyMs: 1500,
      bonding: false,
    });
  });

  test('keeps the fields that the address does not give', () => {
    const url = 'srtla://relay.example.com:5001';
    expect(schema.parse(enterAddress(SAVED_FORM, url))).toEqual({ ...TEST_DESTINATION, url });
  });

  // Reported against another product: https://github.com/eerimoq/moblin/issues/15
  test('a pasted stream id that starts with #!:: reaches the core whole', async () => {
    const { runtime, core, goLive } = await launchTestApp();
    const form = enterAddress(EMPTY_FORM, 'srt://srs.example.com:10080?streamid=#!::r=live/walk,m=publish');
    await runtime.destinations.saveDestination(schema.parse({ ...form, name: 'SRS' }));

    await goLive();

    expect(core.getStartedOutputs('srt')).toMatchObject([
      { server: { streamId: '#!::r=live/walk,m=publish' } },
    ]);
  });
});

describe('keys of another server', () => {
  test('block the save after the host is retyped', () => {
    const { error } = schema.safeParse({ ...SAVED_FORM, url: 'srtla://other.example.com:5000' });
    expect(error.issues).toMatchObject([{ path: ['streamId'] }, { path: ['passphrase'] }]);
  });

  test('are only those that the new address did not replace', () => {
    const form = enterAddress(SAVED_FORM, 'srt://other.example.com:4000?streamid=other');
    expect(listStaleKeys(form)).toEqual(['passphrase']);
  });

  test('include those of an earlier address that was never saved', () => {
    const form = enterAddress(EMPTY_FORM, 'srt://a.example.com:4000?streamid=first');
    expect(listStaleKeys(enterAddress(form, 'srt://b.example.com:4000'))).toEqual(['streamId']);
  });

  test('do not include a key that was entered before any address', () => {
    const form = enterAddress({ ...EMPTY_FORM, streamId: 'walk' }, 'srt://a.example.com:4000');
    expect(listStaleKeys(form)).toEqual([]);
  });
});

describe('bonding', () => {
  test('follows the scheme', () => {
    expect(resolveBonding(SAVED_FORM)).toBe(true);
    expect(resolveBonding(enterAddress(SAVED_FORM, 'srt://relay.example.com:4000'))).toBe(false);
  });

  test('stays as the user set it in an earlier edit', () => {
    const form = createFormValues({
      ...TEST_DESTINATION,
      url: 'srt://relay.example.com:5000',
      bonding: true,
    });
    expect(resolveBonding(enterAddress(form, 'srt://relay.example.com:5001'))).toBe(true);
  });
});
