import { useEffect } from 'react';
import {
  checkEntitlement,
  clearTransactionOutcome,
  loadProducts,
  runTransaction,
  selectBillingState,
  type BillingState,
  type Transaction,
  type TransactionOutcome,
} from '../../redux';
import { useDevices } from '../app/useDevices';
import { useSingleFlight } from '../app/useSingleFlight';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

export type PurchaseNoticeKind =
  TransactionOutcome | 'unavailable' | 'offline' | 'unreachable';

function getNoticeKind(state: BillingState): PurchaseNoticeKind | null {
  if (!state.isOnline) {
    return 'offline';
  }
  const isUnreachable =
    state.hasProductLoadFailed || state.hasEntitlementCheckFailed;
  return state.transactionOutcome ?? (isUnreachable ? 'unreachable' : null);
}

/** The state and actions of the purchase controls. Loads the prices while online. */
export function usePurchases() {
  const isAvailable = useDevices().billing !== null;
  const dispatch = useStoreDispatch();
  const billingState = useStoreSelector(selectBillingState);
  const { isOnline, products, pendingTransaction } = billingState;
  const [retryStore, isRetrying] = useSingleFlight(async () => {
    await Promise.all([dispatch(loadProducts()), dispatch(checkEntitlement())]);
  });

  useEffect(() => {
    if (isOnline) {
      dispatch(loadProducts());
    }
    return () => {
      dispatch(clearTransactionOutcome());
    };
  }, [dispatch, isOnline]);

  const noticeKind: PurchaseNoticeKind | null = isAvailable
    ? getNoticeKind(billingState)
    : 'unavailable';
  return {
    products,
    noticeKind,
    pendingTransaction,
    canStartTransaction: isAvailable && isOnline && pendingTransaction === null,
    startTransaction: (transaction: Transaction) =>
      dispatch(runTransaction(transaction)),
    isRetrying,
    retryStore,
  };
}
