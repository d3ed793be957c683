import { createSlice } from '@reduxjs/toolkit';

const billingSlice = createSlice({
  name: 'billing',
  initialState: { isOnline: false },
  reducers: {},
});

export default billingSlice.reducer;
