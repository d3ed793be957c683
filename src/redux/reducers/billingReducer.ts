import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Product } from '../../services/billing/billing-port';
import type { StoreFailure } from '../../services/billing/store-timeout';
import type { PurchaseKind } from '../../types';
import { setEntitlement } from './entitlementReducer';

/** A store call that the user starts. */
export type Transaction = PurchaseKind | 'restore';

export type TransactionOutcome =
  StoreFailure | 'purchased' | 'restored' | 'nothing-to-restore';

export interface BillingState {
  isOnline: boolean;
  products: Product[];
  hasProductLoadFailed: boolean;
  hasEntitlementCheckFailed: boolean;
  pendingTransaction: Transaction | null;
  transactionOutcome: TransactionOutcome | null;
}

const initialState: BillingState = {
  isOnline: false,
  products: [],
  hasProductLoadFailed: false,
  hasEntitlementCheckFailed: false,
  pendingTransaction: null,
  transactionOutcome: null,
};

const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setProducts(state, action: PayloadAction<Product[]>) {
      state.products = action.payload;
      state.hasProductLoadFailed = false;
    },
    failProductLoad(state) {
      state.hasProductLoadFailed = state.products.length === 0;
    },
    failEntitlementCheck(state) {
      state.hasEntitlementCheckFailed = true;
    },
    setPendingTransaction(state, action: PayloadAction<Transaction | null>) {
      state.pendingTransaction = action.payload;
    },
    setTransactionOutcome(
      state,
      action: PayloadAction<TransactionOutcome | null>,
    ) {
      state.transactionOutcome = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(setEntitlement, state => {
      state.hasEntitlementCheckFailed = false;
    });
  },
});

export const {
  setOnline,
  setProducts,
  failProductLoad,
  failEntitlementCheck,
  setPendingTransaction,
  setTransactionOutcome,
} = billingSlice.actions;

export default billingSlice.reducer;
