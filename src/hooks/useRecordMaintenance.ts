import { useEffect } from 'react';
import { AppState } from 'react-native';
import { purgeExpiredRecords } from '../redux/thunks/purgeThunks';
import { flushPendingWrites } from '../redux/thunks/storageThunks';
import { useStoreDispatch } from './useStore';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Purges expired records hourly and on return to the foreground. Saves on leaving
 * the foreground, where timers stop and the app may be killed.
 */
export function useRecordMaintenance(): void {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    const timer = setInterval(
      () => dispatch(purgeExpiredRecords()),
      PURGE_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(
        appState === 'active' ? purgeExpiredRecords() : flushPendingWrites(),
      ),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
