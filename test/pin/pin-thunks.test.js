import { configureStore } from '@reduxjs/toolkit';
import { createMemorySecrets } from '../../dev/fakes/memory-secrets';
import { createSettableClock } from '../../dev/fakes/settable-clock';
import rootReducer from '../../src/redux/reducers/rootReducer';
import {
  removePin,
  savePin,
  verifyPin,
} from '../../src/redux/thunks/pinThunks';

const PIN = '048273';
const WRONG_PIN = '915604';
const HOUR_MS = 60 * 60 * 1000;

let actions;
let clock;
let secrets;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  actions = [];
  clock = createSettableClock(Date.UTC(2027, 0, 7));
  secrets = createMemorySecrets();
  store = configureStore({
    reducer(state, action) {
      actions.push(action);
      return rootReducer(state, action);
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { devices: { clock, secrets } } },
        serializableCheck: false,
      }),
  });
  await store.dispatch(savePin(PIN));
});

function checkPin(pin) {
  return store.dispatch(verifyPin(pin));
}

async function failAttempts(attemptCount) {
  const results = [];
  while (results.length < attemptCount) {
    results.push(await checkPin(WRONG_PIN));
  }
  return results;
}

describe('verification', () => {
  test('accepts the saved PIN', async () => {
    expect(await checkPin(PIN)).toBe('accepted');
  });

  test.each([
    ['another PIN', WRONG_PIN],
    ['a prefix of the PIN', '0482'],
    ['the PIN without its leading zero', '48273'],
  ])('rejects %s', async (_name, pin) => {
    expect(await checkPin(pin)).toBe('incorrect');
  });

  test('rejects the previous PIN after a change', async () => {
    await store.dispatch(savePin('7777'));
    expect(await checkPin(PIN)).toBe('incorrect');
  });

  test('rejects the PIN if the stored hash is corrupt', async () => {
    await secrets.setSecret('pin-hash', '');
    expect(await checkPin(PIN)).toBe('incorrect');
  });

  test('clears isPinSet if the keychain holds no hash', async () => {
    await secrets.deleteSecret('pin-hash');
    await checkPin(PIN);
    expect(store.getState().pin.isPinSet).toBe(false);
  });
});

describe('secrecy', () => {
  test('no action, state or keychain item contains an entered PIN', async () => {
    await checkPin(WRONG_PIN);
    await checkPin(PIN);
    const dump = JSON.stringify([
      actions,
      store.getState(),
      secrets.dumpContents(),
    ]);
    expect(dump).not.toContain(PIN);
    expect(dump).not.toContain(WRONG_PIN);
  });

  test('no action or state contains the hash', () => {
    const [, digest] = secrets.dumpContents()['pin-hash'].split(':');
    expect(JSON.stringify([actions, store.getState()])).not.toContain(digest);
  });

  test('saving the same PIN again gives a different digest', async () => {
    const [, firstDigest] = secrets.dumpContents()['pin-hash'].split(':');
    await store.dispatch(savePin(PIN));
    expect(secrets.dumpContents()['pin-hash']).not.toContain(firstDigest);
  });
});

describe('lockout', () => {
  test('starts on the fifth wrong entry', async () => {
    expect(await failAttempts(5)).toEqual([
      'incorrect',
      'incorrect',
      'incorrect',
      'incorrect',
      'locked',
    ]);
  });

  test.each([
    [59999, 'locked'],
    [60000, 'accepted'],
  ])('after %i ms the correct PIN is %s', async (elapsedMs, expectedResult) => {
    await failAttempts(5);
    clock.advanceTime(elapsedMs);
    expect(await checkPin(PIN)).toBe(expectedResult);
  });

  test('is not extended by entries made during it', async () => {
    await failAttempts(5);
    clock.advanceTime(30000);
    await failAttempts(5);
    clock.advanceTime(30000);
    expect(await checkPin(PIN)).toBe('accepted');
  });

  test('is not extended by a clock set back', async () => {
    await failAttempts(5);
    clock.advanceTime(-HOUR_MS);
    clock.advanceTime(60000);
    expect(await checkPin(PIN)).toBe('accepted');
  });

  test('starts again after five more wrong entries', async () => {
    await failAttempts(5);
    clock.advanceTime(60000);
    expect((await failAttempts(5)).indexOf('locked')).toBe(4);
  });

  test('counts from zero after a correct entry', async () => {
    await failAttempts(4);
    await checkPin(PIN);
    expect(await failAttempts(4)).not.toContain('locked');
  });

  test('applies to a sixth entry that is concurrent with the first five', async () => {
    const pins = [...Array(5).fill(WRONG_PIN), PIN];
    const results = await Promise.all(pins.map(checkPin));
    expect(results.at(-1)).toBe('locked');
  });
});

describe('removal', () => {
  test('deletes the hash', async () => {
    await store.dispatch(removePin(PIN));
    expect(secrets.dumpContents()).toEqual({});
    expect(store.getState().pin.isPinSet).toBe(false);
  });

  test('requires the current PIN', async () => {
    expect(await store.dispatch(removePin(WRONG_PIN))).toBe('incorrect');
    expect(store.getState().pin.isPinSet).toBe(true);
  });

  test('keeps the PIN if the hash cannot be deleted', async () => {
    jest
      .spyOn(secrets, 'deleteSecret')
      .mockRejectedValue(new Error('Injected fault.'));
    expect(await store.dispatch(removePin(PIN))).toBe('unavailable');
    expect(store.getState().pin.isPinSet).toBe(true);
  });
});

describe('an unavailable keychain', () => {
  beforeEach(() => {
    secrets.faults.isUnavailable = true;
  });

  test('does not accept the correct PIN', async () => {
    expect(await checkPin(PIN)).toBe('unavailable');
  });

  test('does not count an attempt', async () => {
    await checkPin(WRONG_PIN);
    expect(store.getState().pin.failedAttemptCount).toBe(0);
  });

  test('keeps the previous PIN when a change fails', async () => {
    expect(await store.dispatch(savePin('7777'))).toBe(false);
    secrets.faults.isUnavailable = false;
    expect(await checkPin(PIN)).toBe('accepted');
  });
});
