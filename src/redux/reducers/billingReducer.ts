import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Product } from '../../services';
import type { PurchaseKind } from '../../types';
import { setEntitlement } from './entitlementReducer';

/** A store call that the user starts. */
export type Transaction = PurchaseKind | 'restore';

export type TransactionOutcome =
  'timeout' | 'rejected' | 'purchased' | 'restored' | 'nothing-to-restore';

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
    beginTransaction(state, action: PayloadAction<Transaction>) {
      state.pendingTransaction = action.payload;
      state.transactionOutcome = null;
    },
    endTransaction(state, action: PayloadAction<TransactionOutcome>) {
      state.pendingTransaction = null;
      state.transactionOutcome = action.payload;
    },
    reportLateOutcome(state, action: PayloadAction<TransactionOutcome>) {
      if (state.transactionOutcome === 'timeout') {
        state.transactionOutcome = action.payload;
      }
    },
    clearTransactionOutcome(state) {
      state.transactionOutcome = null;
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
  beginTransaction,
  endTransaction,
  reportLateOutcome,
  clearTransactionOutcome,
} = billingSlice.actions;

export default billingSlice.reducer;
