import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createPhoneSecrets } from '../../src/phone/phone-secrets';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

const secrets = createPhoneSecrets();

test('each secret is a separate keychain item', async () => {
  await secrets.setSecret('storage-key', 'key');
  await secrets.setSecret('pin-hash', 'hash');

  expect(await secrets.getSecret('storage-key')).toBe('key');
});

test('a deleted secret is null', async () => {
  await secrets.setSecret('pin-hash', 'hash');

  await secrets.deleteSecret('pin-hash');

  expect(await secrets.getSecret('pin-hash')).toBeNull();
});

test('a secret is stored for this device only, without biometrics', async () => {
  await secrets.setSecret('pin-hash', 'hash');

  expect(setGenericPassword).toHaveBeenLastCalledWith('pin-hash', 'hash', {
    service: 'pin-hash',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('getSecret rejects if the keychain is unavailable', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Keystore is locked.'));

  await expect(secrets.getSecret('storage-key')).rejects.toThrow('locked');
});

test('setSecret rejects if the keychain resolves to false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secrets.setSecret('pin-hash', 'hash')).rejects.toThrow(
    "did not store secret 'pin-hash'",
  );
});
