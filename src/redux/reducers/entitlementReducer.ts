import { createSlice } from '@reduxjs/toolkit';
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
  reducers: {},
});

export default entitlementSlice.reducer;
