import type { Entitlement } from '../../types';
import type { BillingState } from '../reducers/billingReducer';
import type { RootState } from '../store/storeTypes';

export function selectBillingState(state: RootState): BillingState {
  return state.billing;
}

export function selectIsOnline(state: RootState): boolean {
  return state.billing.isOnline;
}

export function selectEntitlement(state: RootState): Entitlement {
  return state.entitlement;
}
