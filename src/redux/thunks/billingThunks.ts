import { getPaidUntilMs } from '../../services/billing/access';
import type { StoreEntitlement } from '../../services/billing/billing-port';
import { waitForStore } from '../../services/billing/store-timeout';
import { toIsoDateTime } from '../../services/clock/local-time';
import {
  failEntitlementCheck,
  failProductLoad,
  setPendingTransaction,
  setProducts,
  setTransactionOutcome,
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

function applyRestore(
  restore: Promise<StoreEntitlement>,
): Thunk<Promise<TransactionOutcome>> {
  return async dispatch => {
    const { kind } = await dispatch(applyQuery(restore));
    return kind === 'none' ? 'nothing-to-restore' : 'restored';
  };
}

function applyPurchase(
  purchase: Promise<StoreEntitlement>,
): Thunk<Promise<TransactionOutcome>> {
  return async dispatch => {
    const response = await purchase;
    dispatch(saveEntitlement(response, { allowsDowngrade: false }));
    return response.kind === 'none' ? 'rejected' : 'purchased';
  };
}

/** Does nothing while offline. A failure keeps the last known entitlement. */
export function checkEntitlement(): Thunk<Promise<void>> {
  return async (dispatch, getState, { devices: { billing } }) => {
    if (billing === null || !selectIsOnline(getState())) {
      return;
    }
    const entitlementAtStart = selectEntitlement(getState());
    const status = await waitForStore(
      dispatch(applyQuery(billing.getEntitlement())),
    );
    const hasNewerResponse =
      selectEntitlement(getState()) !== entitlementAtStart;
    if (status !== 'completed' && !hasNewerResponse) {
      dispatch(failEntitlementCheck());
    }
  };
}

/** Does nothing while offline. */
export function loadProducts(): Thunk<Promise<void>> {
  return async (dispatch, getState, { devices: { billing } }) => {
    if (billing === null || !selectIsOnline(getState())) {
      return;
    }
    const status = await waitForStore(
      billing.getProducts().then(products => dispatch(setProducts(products))),
    );
    if (status !== 'completed') {
      dispatch(failProductLoad());
    }
  };
}

/**
 * Does nothing while offline or while another transaction is pending. A response
 * that arrives after the timeout is still saved, and replaces the outcome.
 */
export function runTransaction(transaction: Transaction): Thunk<Promise<void>> {
  return async (dispatch, getState, { devices: { billing } }) => {
    const { isOnline, pendingTransaction } = selectBillingState(getState());
    if (billing === null || !isOnline || pendingTransaction !== null) {
      return;
    }
    dispatch(setPendingTransaction(transaction));
    dispatch(setTransactionOutcome(null));
    const request = dispatch(
      transaction === 'restore'
        ? applyRestore(billing.restore())
        : applyPurchase(billing.purchase(transaction)),
    );
    const status = await waitForStore(
      request.then(outcome => dispatch(setTransactionOutcome(outcome))),
    );
    if (status !== 'completed') {
      dispatch(setTransactionOutcome(status));
    }
    dispatch(setPendingTransaction(null));
  };
}
