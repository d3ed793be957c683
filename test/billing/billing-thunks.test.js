import { configureStore } from '@reduxjs/toolkit';
import { createFakeBilling } from '../../dev/fakes/fake-billing';
import { createSettableClock } from '../../dev/fakes/settable-clock';
import { setOnline } from '../../src/redux/reducers/billingReducer';
import rootReducer from '../../src/redux/reducers/rootReducer';
import {
  checkEntitlement,
  loadProducts,
  runTransaction,
} from '../../src/redux/thunks/billingThunks';

const START_TIME = '2027-01-07T22:00:00.000Z';
const DAY_MS = 24 * 60 * 60 * 1000;
const NO_ENTITLEMENT = { kind: 'none', validUntil: null, reference: '' };
const SUBSCRIPTION = {
  kind: 'subscription',
  validUntil: '2027-01-20T00:00:00.000Z',
  reference: 'older-purchase',
};

let billing;
let clock;
let store;

beforeEach(() => {
  jest.useFakeTimers();
  clock = createSettableClock(Date.parse(START_TIME));
  billing = createFakeBilling(clock);
  store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { devices: { billing, clock } } },
      }),
  });
  store.dispatch(setOnline(true));
});

/** Leaves the next call of `methodName` pending. Returns the function that resolves it. */
function deferResponse(methodName) {
  let resolveCall;
  const call = new Promise(resolve => {
    resolveCall = resolve;
  });
  jest.spyOn(billing, methodName).mockReturnValueOnce(call);
  return async response => {
    resolveCall(response);
    await jest.advanceTimersByTimeAsync(0);
  };
}

async function dispatchUntilTimeout(thunk) {
  store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(10000);
}

describe('a purchase', () => {
  test('is stored with the time of the response', async () => {
    await store.dispatch(runTransaction('lifetime'));
    expect(store.getState().entitlement).toEqual({
      kind: 'lifetime',
      validUntil: null,
      reference: 'fake-purchase-1',
      checkedAt: START_TIME,
    });
  });

  test('is sent once when dispatched twice', async () => {
    const purchase = jest.spyOn(billing, 'purchase');
    await Promise.all([
      store.dispatch(runTransaction('lifetime')),
      store.dispatch(runTransaction('lifetime')),
    ]);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    [9999, { pendingTransaction: 'lifetime', transactionOutcome: null }],
    [10000, { pendingTransaction: null, transactionOutcome: 'timeout' }],
  ])(
    'without a response for %i ms gives %j',
    async (elapsedMs, expectedState) => {
      billing.setBehavior('timeout');
      store.dispatch(runTransaction('lifetime'));
      await jest.advanceTimersByTimeAsync(elapsedMs);
      expect(store.getState().billing).toMatchObject(expectedState);
    },
  );

  test('can replace an expired subscription', async () => {
    await store.dispatch(runTransaction('subscription'));
    clock.advanceTime(32 * DAY_MS);
    await store.dispatch(runTransaction('subscription'));
    expect(store.getState().entitlement.reference).toBe('fake-purchase-2');
  });

  test('counts when it completes after the timeout', async () => {
    const sendResponse = deferResponse('purchase');
    await dispatchUntilTimeout(runTransaction('subscription'));
    await sendResponse(SUBSCRIPTION);
    expect(store.getState().entitlement).toMatchObject(SUBSCRIPTION);
    expect(store.getState().billing.transactionOutcome).toBe('purchased');
  });

  test('reports a refusal that arrives after the timeout', async () => {
    const sendResponse = deferResponse('purchase');
    await dispatchUntilTimeout(runTransaction('subscription'));
    await sendResponse(Promise.reject(new Error('Cancelled.')));
    expect(store.getState().billing.transactionOutcome).toBe('rejected');
  });

  test('keeps the subscription when it resolves without an entitlement', async () => {
    await store.dispatch(runTransaction('subscription'));
    jest.spyOn(billing, 'purchase').mockResolvedValue(NO_ENTITLEMENT);
    await store.dispatch(runTransaction('lifetime'));
    expect(store.getState().entitlement.kind).toBe('subscription');
    expect(store.getState().billing.transactionOutcome).toBe('rejected');
  });

  test('is not reported as complete when it resolves to the previous entitlement', async () => {
    jest.spyOn(billing, 'purchase').mockResolvedValue(SUBSCRIPTION);
    await store.dispatch(runTransaction('lifetime'));
    expect(store.getState().billing.transactionOutcome).toBe('rejected');
  });
});

describe.each(['timeout', 'offline', 'refusal'])(
  'store behavior %s',
  behavior => {
    test.each([
      ['a check', checkEntitlement()],
      ['a restore', runTransaction('restore')],
      ['a purchase', runTransaction('lifetime')],
    ])('%s keeps the last entitlement', async (_name, thunk) => {
      await store.dispatch(runTransaction('subscription'));
      const { entitlement } = store.getState();
      billing.setBehavior(behavior);
      await dispatchUntilTimeout(thunk);
      expect(store.getState().entitlement).toBe(entitlement);
    });

    test('a check is reported as failed', async () => {
      billing.setBehavior(behavior);
      await dispatchUntilTimeout(checkEntitlement());
      expect(store.getState().billing.hasEntitlementCheckFailed).toBe(true);
    });
  },
);

test.each([
  ['getEntitlement', checkEntitlement()],
  ['getProducts', loadProducts()],
  ['restore', runTransaction('restore')],
  ['purchase', runTransaction('lifetime')],
])(
  '%s is not called while the device is offline',
  async (methodName, thunk) => {
    const method = jest.spyOn(billing, methodName);
    store.dispatch(setOnline(false));
    await store.dispatch(thunk);
    expect(method).not.toHaveBeenCalled();
  },
);

test('a check removes a subscription that the store reports as ended', async () => {
  await store.dispatch(runTransaction('subscription'));
  clock.advanceTime(32 * DAY_MS);
  await store.dispatch(checkEntitlement());
  expect(store.getState().entitlement.kind).toBe('none');
});

describe('a stale response', () => {
  test('to a check does not undo a newer purchase', async () => {
    const sendResponse = deferResponse('getEntitlement');
    store.dispatch(checkEntitlement());
    await store.dispatch(runTransaction('subscription'));
    await sendResponse(NO_ENTITLEMENT);
    expect(store.getState().entitlement.kind).toBe('subscription');
  });

  test('to a check sent during a purchase does not undo that purchase', async () => {
    const sendPurchaseResponse = deferResponse('purchase');
    const sendCheckResponse = deferResponse('getEntitlement');
    store.dispatch(runTransaction('subscription'));
    store.dispatch(checkEntitlement());
    await sendPurchaseResponse(SUBSCRIPTION);
    await sendCheckResponse(NO_ENTITLEMENT);
    expect(store.getState().entitlement.kind).toBe('subscription');
  });

  test('to a check does not shorten a renewed subscription', async () => {
    const sendResponse = deferResponse('getEntitlement');
    store.dispatch(checkEntitlement());
    await store.dispatch(runTransaction('subscription'));
    await sendResponse(SUBSCRIPTION);
    expect(store.getState().entitlement.reference).toBe('fake-purchase-1');
  });

  test('to a restore does not undo a newer purchase', async () => {
    const sendResponse = deferResponse('restore');
    await dispatchUntilTimeout(runTransaction('restore'));
    await store.dispatch(runTransaction('lifetime'));
    await sendResponse(NO_ENTITLEMENT);
    expect(store.getState().entitlement.kind).toBe('lifetime');
  });

  test('to a subscription purchase does not replace a lifetime purchase', async () => {
    const sendResponse = deferResponse('purchase');
    await dispatchUntilTimeout(runTransaction('subscription'));
    await store.dispatch(runTransaction('lifetime'));
    await sendResponse(SUBSCRIPTION);
    expect(store.getState().entitlement.kind).toBe('lifetime');
  });

  test('that is a refusal does not replace the outcome of a newer purchase', async () => {
    const sendResponse = deferResponse('purchase');
    await dispatchUntilTimeout(runTransaction('subscription'));
    await store.dispatch(runTransaction('lifetime'));
    await sendResponse(Promise.reject(new Error('Cancelled.')));
    expect(store.getState().billing.transactionOutcome).toBe('purchased');
  });
});

test('a check that times out after a purchase is not reported as failed', async () => {
  deferResponse('getEntitlement');
  store.dispatch(checkEntitlement());
  await dispatchUntilTimeout(runTransaction('lifetime'));
  expect(store.getState().billing.hasEntitlementCheckFailed).toBe(false);
});
