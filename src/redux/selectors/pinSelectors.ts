import type { PinState } from '../reducers/pinReducer';
import type { RootState } from '../store/storeTypes';

export function selectPinState(state: RootState): PinState {
  return state.pin;
}
