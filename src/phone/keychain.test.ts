import { expect, test } from 'vitest';
import { createTestKeychain } from '../../test/stand-ins/react-native-keychain';
import { createKeychain } from './keychain';

async function createFixture() {
  const library = createTestKeychain();
  const secrets = createKeychain(library);
  await secrets.setSecret('first', 'first value');
  await secrets.setSecret('second', 'second value');
  return { library, secrets };
}

test('a second key does not replace the first', async () => {
  const { secrets } = await createFixture();
  expect(await secrets.getSecret('first')).toBe('first value');
});

test('an unknown key has no secret', async () => {
  const { secrets } = await createFixture();
  expect(await secrets.getSecret('third')).toBeUndefined();
});

test('a deletion removes only its key', async () => {
  const { secrets } = await createFixture();
  await secrets.deleteSecret('first');
  expect(await secrets.listKeys()).toEqual(['second']);
});

test("another library's entry is not listed", async () => {
  const { library, secrets } = await createFixture();
  await library.setGenericPassword('user', 'token', { service: 'other' });
  expect(await secrets.listKeys()).toEqual(['first', 'second']);
});

test('a secret is stored for this device only, and for access while the screen is locked', async () => {
  const { library } = await createFixture();
  expect(library.entries.get('secret.first')).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that resolves to false rejects', async () => {
  const { library, secrets } = await createFixture();
  library.setGenericPassword = async () => false;
  await expect(secrets.setSecret('third', 'value')).rejects.toThrow('key "third"');
});

test('a failed read is not reported as a missing secret', async () => {
  const { library, secrets } = await createFixture();
  library.getGenericPassword = () => Promise.reject(new Error('Keystore unavailable'));
  await expect(secrets.getSecret('first')).rejects.toThrow('Keystore unavailable');
});
