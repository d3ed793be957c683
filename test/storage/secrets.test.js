import { addScan } from '../../src/redux/reducers/scansReducer';
import { createDevices, createScan, launchStore } from '../redux/store-harness';

const STALE_SECRETS = {
  'storage-key': 'stale',
  'document-hash-key': 'stale',
  'pin-hash': 'stale',
};

function hashDocument(app, issuer, documentNumber) {
  return app.dispatch((_dispatch, _getState, { hashDocumentNumber }) =>
    hashDocumentNumber(issuer, documentNumber),
  );
}

test('the encryption key is 32 single-byte characters', async () => {
  const { devices } = await launchStore();

  expect(devices.secrets.dumpContents()['storage-key']).toMatch(/^[\w-]{32}$/);
});

test.each(['storage-key', 'document-hash-key'])(
  '%s is in neither the state nor the files',
  async name => {
    const app = await launchStore();
    await app.saveActions(addScan(createScan('guest')));
    const { storage, secrets } = app.devices;

    expect(
      JSON.stringify(app.getState()) + storage.dumpFileText(),
    ).not.toContain(secrets.dumpContents()[name]);
  },
);

test('a fresh install discards the secrets of an earlier install', async () => {
  const app = await launchStore(createDevices({ secrets: STALE_SECRETS }));

  expect(Object.values(app.devices.secrets.dumpContents())).not.toContain(
    'stale',
  );
  expect(app.getState().pin.isPinSet).toBe(false);
});

describe('hashDocumentNumber', () => {
  test('gives the same hash after a relaunch', async () => {
    const app = await launchStore();
    const hash = await hashDocument(app, 'CA', 'D1234567');

    expect(hash).toMatch(/^[0-9a-f]{64}$/);
    expect(
      await hashDocument(await launchStore(app.devices), 'CA', 'D1234567'),
    ).toBe(hash);
  });

  test('depends on the install, the issuer and the number', async () => {
    const app = await launchStore();
    const hashes = [
      await hashDocument(app, 'CA', 'N123'),
      await hashDocument(app, 'CAN', '123'),
      await hashDocument(app, 'CA', '123'),
      await hashDocument(app, null, '123'),
      await hashDocument(await launchStore(), 'CA', 'N123'),
    ];

    expect(new Set(hashes).size).toBe(hashes.length);
  });

  test('does not read the keychain', async () => {
    const app = await launchStore();
    app.devices.secrets.faults.isUnavailable = true;

    expect(await hashDocument(app, 'CA', '123')).not.toBeNull();
  });

  test.each([null, ''])('is null for the number %j', async documentNumber => {
    expect(
      await hashDocument(await launchStore(), 'CA', documentNumber),
    ).toBeNull();
  });

  test('is null if the keychain was unavailable at launch', async () => {
    const devices = createDevices();
    devices.secrets.faults.isUnavailable = true;

    expect(
      await hashDocument(await launchStore(devices), 'CA', '123'),
    ).toBeNull();
  });

  test('is null if hashing fails', async () => {
    const app = await launchStore();
    app.devices.secrets.hashSha256 = () =>
      Promise.reject(new Error('Injected fault.'));

    expect(await hashDocument(app, 'CA', '123')).toBeNull();
  });
});
