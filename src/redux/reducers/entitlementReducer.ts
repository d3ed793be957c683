import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../types';

const initialState: Entitlement = {
  kind: 'none',
  validUntil: null,
  reference: '',
  checkedAt: null,
};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement: (_state, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

export const { setEntitlement } = entitlementSlice.actions;

export default entitlementSlice.reducer;
