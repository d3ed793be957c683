import {
  getPaidUntilMs,
  includesPurchase,
  toIsoDateTime,
  waitForStore,
  type Billing,
  type StoreEntitlement,
} from '../../services';
import {
  beginTransaction,
  endTransaction,
  failEntitlementCheck,
  failProductLoad,
  reportLateOutcome,
  setProducts,
  type Transaction,
  type TransactionOutcome,
} from '../reducers/billingReducer';
import { setEntitlement } from '../reducers/entitlementReducer';
import {
  selectBillingState,
  selectEntitlement,
  selectIsOnline,
} from '../selectors/billingSelectors';
import type { Thunk } from '../store/storeTypes';

function saveEntitlement(
  { kind, validUntil, reference }: StoreEntitlement,
  { allowsDowngrade }: { allowsDowngrade: boolean },
): Thunk {
  return (dispatch, getState, { devices }) => {
    const checkedAt = toIsoDateTime(devices.clock.getTime());
    const entitlement = { kind, validUntil, reference, checkedAt };
    const isDowngrade =
      getPaidUntilMs(entitlement) <
      getPaidUntilMs(selectEntitlement(getState()));
    if (allowsDowngrade || !isDowngrade) {
      dispatch(setEntitlement(entitlement));
    }
  };
}

/**
 * Saves the response to an entitlement query. The response is stale if another
 * was saved while `query` was pending, and then cannot reduce the entitlement.
 */
function applyQuery(
  query: Promise<StoreEntitlement>,
): Thunk<Promise<StoreEntitlement>> {
  return async (dispatch, getState) => {
    const entitlementAtStart = selectEntitlement(getState());
    const response = await query;
    const isStale = selectEntitlement(getState()) !== entitlementAtStart;
    dispatch(saveEntitlement(response, { allowsDowngrade: !isStale }));
    return selectEntitlement(getState());
  };
}

/** Sends `transaction` to the store and saves its response. Never rejects. */
function sendTransaction(
  billing: Billing,
  transaction: Transaction,
): Thunk<Promise<TransactionOutcome>> {
  return async dispatch => {
    try {
      if (transaction === 'restore') {
        const { kind } = await dispatch(applyQuery(billing.restore()));
        return kind === 'none' ? 'nothing-to-restore' : 'restored';
      }
      const response = await billing.purchase(transaction);
      dispatch(saveEntitlement(response, { allowsDowngrade: false }));
      return includesPurchase(response, transaction) ? 'purchased' : 'rejected';
    } catch {
      return 'rejected';
    }
  };
}

/** Does nothing while offline. A failure keeps the last known entitlement. */
export function checkEntitlement(): Thunk<Promise<void>> {
  return async (dispatch, getState, { devices: { billing } }) => {
    if (billing === null || !selectIsOnline(getState())) {
      return;
    }
    const entitlementAtStart = selectEntitlement(getState());
    try {
      await waitForStore(dispatch(applyQuery(billing.getEntitlement())));
    } catch {
      // A response saved in the meantime supersedes this failure.
      if (selectEntitlement(getState()) === entitlementAtStart) {
        dispatch(failEntitlementCheck());
      }
    }
  };
}

/** Does nothing while offline. */
export function loadProducts(): Thunk<Promise<void>> {
  return async (dispatch, getState, { devices: { billing } }) => {
    if (billing === null || !selectIsOnline(getState())) {
      return;
    }
    try {
      await waitForStore(
        billing.getProducts().then(products => dispatch(setProducts(products))),
      );
    } catch {
      dispatch(failProductLoad());
    }
  };
}

function isAlreadyOwned(
  transaction: Transaction,
  entitlement: StoreEntitlement,
  nowMs: number,
): boolean {
  return (
    transaction !== 'restore' &&
    includesPurchase(entitlement, transaction) &&
    nowMs < getPaidUntilMs(entitlement)
  );
}

/**
 * Does nothing while offline, while another transaction is pending, or for a
 * purchase that is already owned. A response after the timeout is still saved.
 */
export function runTransaction(transaction: Transaction): Thunk<Promise<void>> {
  return async (dispatch, getState, { devices: { billing, clock } }) => {
    const { isOnline, pendingTransaction } = selectBillingState(getState());
    const entitlement = selectEntitlement(getState());
    if (
      billing === null ||
      !isOnline ||
      pendingTransaction !== null ||
      isAlreadyOwned(transaction, entitlement, clock.getTime())
    ) {
      return;
    }
    dispatch(beginTransaction(transaction));
    const request = dispatch(sendTransaction(billing, transaction));
    try {
      dispatch(endTransaction(await waitForStore(request)));
    } catch {
      dispatch(endTransaction('timeout'));
      dispatch(reportLateOutcome(await request));
    }
  };
}
