import { FLUSH } from 'redux-persist';
import { toIsoDateTime } from '../../services';
import { updateSettings } from '../reducers/settingsReducer';
import { selectSettings } from '../selectors/settingsSelectors';
import type { Thunk } from '../store/storeTypes';

/** Sets `installFirstLaunchAt` unless it is set. */
export function recordFirstLaunch(): Thunk {
  return (dispatch, getState, { devices }) => {
    if (selectSettings(getState()).installFirstLaunchAt === null) {
      const installFirstLaunchAt = toIsoDateTime(devices.clock.getTime());
      dispatch(updateSettings({ installFirstLaunchAt }));
    }
  };
}

/** Writes unsaved changes synchronously, as `persistor.flush()` does. */
export function flushPendingWrites(): Thunk {
  return dispatch => {
    dispatch({ type: FLUSH, result: () => {} });
  };
}
