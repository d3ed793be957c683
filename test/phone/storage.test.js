import { AppState } from 'react-native';
import { createPhoneStorage } from '../../src/phone/phone-storage';
import { nativeMmkv, resetNativeMmkv } from './support/fake-native-mmkv';

// Runs the sources that Metro bundles, instead of the mock that MMKV picks under Jest.
jest.mock('react-native-mmkv', () => require('react-native-mmkv/src'));
jest.mock('react-native-mmkv/src/isTest', () => ({ isTest: () => false }));
jest.mock('react-native-nitro-modules', () =>
  require('./support/fake-native-mmkv'),
);

const ENCRYPTION_KEY = 'k'.repeat(32);

let storage;

beforeEach(() => {
  resetNativeMmkv();
  AppState.addEventListener.mockClear();
  storage = createPhoneStorage();
});

function openStore() {
  return storage.openStore('main', ENCRYPTION_KEY);
}

test('a store uses AES-256 and keeps its readable values after corruption', () => {
  openStore();

  expect(nativeMmkv.files.get('main').config).toEqual({
    id: 'main',
    encryptionKey: ENCRYPTION_KEY,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test.each([
  ['empty', ''],
  ['too short', 'k'.repeat(31)],
  ['too long', 'k'.repeat(33)],
  ['multi-byte', 'é'.repeat(32)],
])('an encryption key that is %s is rejected', (_fault, encryptionKey) => {
  expect(() => storage.openStore('main', encryptionKey)).toThrow(
    'encryptionKey must be 32',
  );
});

test('a value is readable after the store is reopened', () => {
  openStore().setValue('settings', '{}');

  expect(openStore().getValue('settings')).toBe('{}');
});

test('deleteValue removes only its key', () => {
  const store = openStore();
  store.setValue('first', '1');
  store.setValue('second', '2');

  store.deleteValue('first');

  expect(store.getKeys()).toEqual(['second']);
});

test('deleteValue accepts an absent key', () => {
  expect(() => openStore().deleteValue('absent')).not.toThrow();
});

describe('on a full disk', () => {
  test('setValue throws', () => {
    const store = openStore();
    nativeMmkv.isDiskFull = true;

    expect(() => store.setValue('settings', '{}')).toThrow('Failed to set');
  });

  test('deleteValue throws', () => {
    const store = openStore();
    store.setValue('settings', '{}');
    nativeMmkv.isDiskFull = true;

    expect(() => store.deleteValue('settings')).toThrow('Failed to delete');
  });

  test('a new store accepts writes once there is free space', () => {
    nativeMmkv.isDiskFull = true;
    const store = openStore();
    nativeMmkv.isDiskFull = false;

    store.setValue('settings', '{}');

    expect(store.getValue('settings')).toBe('{}');
  });
});

describe('deleteStore', () => {
  test('deletes the files', () => {
    openStore();

    storage.deleteStore('main');

    expect(storage.hasStore('main')).toBe(false);
  });

  test('accepts an absent store', () => {
    expect(() => storage.deleteStore('absent')).not.toThrow();
  });

  test('throws if the files remain', () => {
    openStore();
    nativeMmkv.canDeleteFiles = false;

    expect(() => storage.deleteStore('main')).toThrow('Failed to delete store');
  });

  test('makes a later call on the store throw', () => {
    const store = openStore();

    storage.deleteStore('main');

    expect(() => store.getKeys()).toThrow("Store 'main' is not open.");
  });

  test('leaves no AppState listener that calls the freed instance', () => {
    openStore();
    storage.deleteStore('main');

    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener('active');
    }

    expect(nativeMmkv.useAfterFreeCount).toBe(0);
  });
});
