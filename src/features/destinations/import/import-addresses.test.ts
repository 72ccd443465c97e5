import { expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { MAX_DESTINATION_COUNT, MAX_NAME_LENGTH } from '../address/limits';
import { parseAddress } from '../address/parse-address';
import { importAddresses } from './import-addresses';

function createAddress(name) {
  return { ...parseAddress('srtla://new.example.com:5000?streamid=walk'), name };
}

function listNames({ destinations }) {
  return destinations.getState().map(({ name }) => name);
}

test('an address without a name is saved under its host, with its key, and becomes active', async () => {
  const { runtime } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);

  await importAddresses(runtime, [createAddress(null)]);

  const active = runtime.destinations.active.getState();
  expect(active).toMatchObject({
    name: 'new.example.com',
    url: 'srtla://new.example.com:5000',
    bonding: true,
  });
  expect(await runtime.destinations.readCredentials(active)).toEqual({ streamId: 'walk', passphrase: '' });
});

test('a name that is taken gets a number', async () => {
  const { runtime } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  await importAddresses(runtime, ['relay', 'Relay'].map(createAddress));
  expect(listNames(runtime)).toEqual(['Relay', 'relay 2', 'Relay 3']);
});

test('a long name is cut to the limit between characters', async () => {
  const { runtime } = await launchTestApp();
  await importAddresses(runtime, [createAddress(`a${'🎥'.repeat(MAX_NAME_LENGTH)}`)]);
  expect(listNames(runtime)).toEqual([`a${'🎥'.repeat(27)}`]);
});

test('a failure midway saves no destination and leaves no secret', async () => {
  const { runtime, storage } = await launchTestApp();
  const addresses = ['A', 'B'].map(createAddress);
  const { setSecret } = storage.secrets;
  vi.spyOn(storage.secrets, 'setSecret').mockImplementationOnce(setSecret).mockRejectedValueOnce(new Error());

  expect(await importAddresses(runtime, addresses)).toBe('saveFailed');

  expect(listNames(runtime)).toEqual([]);
  expect(storage.secrets.entries.size).toBe(0);
});

test('importing the same addresses twice adds them once', async () => {
  const { runtime } = await launchTestApp();
  const addresses = ['A', 'B'].map(createAddress);
  await importAddresses(runtime, addresses);

  expect(await importAddresses(runtime, addresses)).toBeUndefined();

  expect(listNames(runtime)).toEqual(['A', 'B']);
});

test('nothing is imported while live', async () => {
  const { runtime, goLive } = await launchTestApp();
  await goLive();
  expect(await importAddresses(runtime, [createAddress('A')])).toBe('streaming');
  expect(listNames(runtime)).toEqual(['Relay']);
});

test('a stream that starts during an import cancels it, and the active destination stays', async () => {
  const { runtime, storage, goLive } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const { setSecret } = storage.secrets;
  vi.spyOn(storage.secrets, 'setSecret').mockImplementationOnce((key, value) =>
    goLive().then(() => setSecret(key, value)),
  );

  expect(await importAddresses(runtime, ['A', 'B'].map(createAddress))).toBe('streaming');

  expect(listNames(runtime)).toEqual(['Relay']);
  expect(runtime.destinations.active.getState().name).toBe('Relay');
});

test('an import that would pass the limit saves nothing', async () => {
  const { runtime } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const addresses = Array.from({ length: MAX_DESTINATION_COUNT }, () => createAddress('A'));
  expect(await importAddresses(runtime, addresses)).toBe('limitReached');
  expect(listNames(runtime)).toEqual(['Relay']);
});

test('an import at the limit survives a restart', async () => {
  const { runtime, storage } = await launchTestApp();
  const names = Array.from({ length: MAX_DESTINATION_COUNT }, (_, index) => `Relay ${index}`);
  await importAddresses(runtime, names.map(createAddress));
  expect(listNames((await launchTestApp({ storage })).runtime)).toEqual(names);
});
