import { useEffect } from 'react';
import { checkEntitlement, selectIsOnline, setOnline } from '../../redux';
import { useAccessStatus } from './useAccess';
import { useDevices } from '../app/useDevices';
import { useIsForeground } from '../app/useIsForeground';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

/**
 * Tracks connectivity and, while online, rechecks the entitlement at launch, on
 * reconnect, on foreground, and when a subscription or its grace period ends.
 * Mount it once, after the persisted state has loaded.
 */
export function useEntitlementSync(): void {
  const { network } = useDevices();
  const dispatch = useStoreDispatch();
  const isOnline = useStoreSelector(selectIsOnline);
  const isForeground = useIsForeground();
  const status = useAccessStatus();

  useEffect(
    () =>
      network.subscribeToConnectivity(isConnected =>
        dispatch(setOnline(isConnected)),
      ),
    [dispatch, network],
  );

  useEffect(() => {
    if (isOnline && isForeground) {
      dispatch(checkEntitlement());
    }
  }, [dispatch, isOnline, isForeground]);

  useEffect(() => {
    if (status === 'grace' || status === 'subscription-ended') {
      dispatch(checkEntitlement());
    }
  }, [dispatch, status]);
}
