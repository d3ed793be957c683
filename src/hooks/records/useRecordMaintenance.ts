import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  flushPendingWrites,
  purgeExpiredRecords,
  retrySave,
  selectStorageStatus,
} from '../../redux';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 2000;

/**
 * Purges expired records hourly and on return to the foreground. Saves on leaving
 * the foreground, where timers stop and the app may be killed. Retries a failed
 * save until it succeeds.
 */
export function useRecordMaintenance(): void {
  const dispatch = useStoreDispatch();
  const { hasSaveFailed } = useStoreSelector(selectStorageStatus);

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

  useEffect(() => {
    if (hasSaveFailed) {
      const timer = setInterval(() => dispatch(retrySave()), RETRY_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, hasSaveFailed]);
}
