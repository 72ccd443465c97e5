import { describe, expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { MAX_DESTINATION_COUNT } from './address/limits';
import { createServerConfig } from './destinations';

const EDITED_DESTINATION = {
  ...TEST_DESTINATION,
  name: 'Home',
  url: 'srt://home.example.com:4000',
  passphrase: 'edited-passphrase',
  streamId: 'edited-stream-id',
};

async function launchWithDestination() {
  const app = await launchTestApp();
  const { destinations } = app.runtime;
  return { ...app, destinations, id: await destinations.saveDestination(TEST_DESTINATION) };
}

function readAll(destinations) {
  return Promise.all(
    destinations
      .getState()
      .map(async (saved) => ({ ...saved, ...(await destinations.readCredentials(saved)) })),
  );
}

test('destinations, their order and their keys survive a restart', async () => {
  const { destinations, storage, id } = await launchWithDestination();
  await destinations.saveDestination(EDITED_DESTINATION);
  await destinations.saveDestination({ ...TEST_DESTINATION, bonding: false, keyLengthBytes: 32 }, id);

  const restarted = await launchTestApp({ storage });

  expect(await readAll(restarted.runtime.destinations)).toEqual(await readAll(destinations));
});

test('the first destination becomes active, and a second does not replace it', async () => {
  const { destinations, id } = await launchWithDestination();
  await destinations.saveDestination(EDITED_DESTINATION);
  expect(destinations.active.getState().id).toBe(id);
});

test('deleting the active destination clears activeDestinationId and its secret', async () => {
  const { destinations, runtime, storage, id } = await launchWithDestination();
  await destinations.deleteDestination(id);
  expect(runtime.settings.getState().activeDestinationId).toBeNull();
  expect(storage.secrets.entries.size).toBe(0);
});

test('the bytes of the database hold no secret', async () => {
  const { destinations, storage, id, goLive } = await launchWithDestination();
  await goLive();
  await destinations.saveDestination(EDITED_DESTINATION, id);

  const databaseText = Buffer.from(storage.sql.exportBytes()).toString('latin1');

  expect(databaseText).toContain(EDITED_DESTINATION.url);
  expect(databaseText).not.toMatch(/(secret|edited)-(passphrase|stream-id)/);
});

test.each([
  ['sql', 'executeQuery'],
  ['secrets', 'setSecret'],
])('a save that fails in %s.%s rejects and changes nothing', async (service, method) => {
  const { destinations, storage, id } = await launchWithDestination();
  vi.spyOn(storage[service], method).mockRejectedValueOnce(new Error('The disk is full'));

  await expect(destinations.saveDestination(EDITED_DESTINATION, id)).rejects.toThrow('The disk is full');

  expect(await readAll(destinations)).toMatchObject([TEST_DESTINATION]);
  expect(storage.secrets.entries.size).toBe(1);
});

test('a stream does not start without its keys when secure storage has lost them', async () => {
  const { runtime, storage, core } = await launchWithDestination();
  storage.secrets.entries.clear();
  expect(await runtime.broadcast.startStream()).toBe('credentialsUnreadable');
  expect(core.getStartedOutputs('srt')).toEqual([]);
});

test('at the destination limit, a new one is refused and an edit is saved', async () => {
  const { destinations, id } = await launchWithDestination();
  for (let index = 1; index < MAX_DESTINATION_COUNT; index++) {
    await destinations.saveDestination({ ...TEST_DESTINATION, name: `Relay ${index}` });
  }
  await expect(destinations.saveDestination(EDITED_DESTINATION)).rejects.toThrow(RangeError);
  await expect(destinations.saveDestination(EDITED_DESTINATION, id)).resolves.toBe(id);
});

test('the core gets an IPv6 host without its brackets', () => {
  const server = createServerConfig({ ...TEST_DESTINATION, url: 'srtla://[2001:db8::7]:5000' });
  expect(server).toMatchObject({ host: '2001:db8::7', port: 5000 });
});

describe('killing the app at any write loses no destination and strands no secret', () => {
  /** Lets `writeCount` writes through. Resolves at the next one, which never returns. */
  function killAfterWrites(storage, writeCount) {
    let remainingCount = writeCount;
    return new Promise((resolve) => {
      for (const [service, method] of [
        [storage.sql, 'executeQuery'],
        [storage.secrets, 'setSecret'],
        [storage.secrets, 'deleteSecret'],
      ]) {
        const write = service[method];
        vi.spyOn(service, method).mockImplementation((...parameters) =>
          remainingCount-- > 0 ? write(...parameters) : new Promise(() => resolve('killed')),
        );
      }
    });
  }

  async function expectConsistentRestart(storage, expectedDestinations) {
    const { destinations, settings } = (await launchTestApp({ storage })).runtime;
    const saved = await readAll(destinations);
    expect(saved).toMatchObject(expectedDestinations);
    expect([...storage.secrets.entries.keys()]).toEqual(saved.map(({ credentialsRef }) => credentialsRef));
    expect([null, ...saved.map(({ id }) => id)]).toContain(settings.getState().activeDestinationId);
  }

  test.each([
    {
      operation: 'adding',
      runOperation: (destinations) => destinations.saveDestination(EDITED_DESTINATION),
      commitWriteCount: 2,
      committed: [TEST_DESTINATION, EDITED_DESTINATION],
    },
    {
      operation: 'importing',
      runOperation: (destinations) =>
        destinations.addDestinations(
          [EDITED_DESTINATION, { ...TEST_DESTINATION, name: 'Spare' }],
          () => false,
        ),
      commitWriteCount: 3,
      committed: [TEST_DESTINATION, EDITED_DESTINATION, { name: 'Spare' }],
    },
    {
      operation: 'editing',
      runOperation: (destinations, id) => destinations.saveDestination(EDITED_DESTINATION, id),
      commitWriteCount: 2,
      committed: [EDITED_DESTINATION],
    },
    {
      operation: 'deleting',
      runOperation: (destinations, id) => destinations.deleteDestination(id),
      commitWriteCount: 1,
      committed: [],
    },
  ])('while $operation', async ({ runOperation, commitWriteCount, committed }) => {
    let writeCount = 0;
    for (let wasKilled = true; wasKilled; writeCount++) {
      const { destinations, storage, id } = await launchWithDestination();
      const killed = killAfterWrites(storage, writeCount);
      wasKilled = (await Promise.race([killed, runOperation(destinations, id)])) === 'killed';
      vi.restoreAllMocks();

      await expectConsistentRestart(storage, writeCount < commitWriteCount ? [TEST_DESTINATION] : committed);
    }
    expect(writeCount).toBeGreaterThan(commitWriteCount);
  });
});
