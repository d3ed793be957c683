import { selectEntitlement } from '../../redux';
import {
  getAccessStatus,
  getGraceEndMs,
  getTrialDaysLeft,
  isScanningAllowed,
  toIsoDateTime,
  type AccessStatus,
} from '../../services';
import type { IsoDateTime } from '../../types';
import { useClockValue } from '../time/useClockValue';
import { useSettings } from '../settings/useSettings';
import { useStoreSelector } from '../app/useStore';

/** Derived from the stored entitlement and the clock, without a store call. */
export function useAccessStatus(): AccessStatus {
  const entitlement = useStoreSelector(selectEntitlement);
  const { installFirstLaunchAt } = useSettings();
  return useClockValue(nowMs =>
    getAccessStatus(entitlement, installFirstLaunchAt, nowMs),
  );
}

export function useCanScan(): boolean {
  return isScanningAllowed(useAccessStatus());
}

export function useTrialDaysLeft(): number {
  const { installFirstLaunchAt } = useSettings();
  return useClockValue(nowMs => getTrialDaysLeft(installFirstLaunchAt, nowMs));
}

/** Null unless the stored entitlement is a subscription with an end date. */
export function useSubscriptionDates(): {
  validUntil: IsoDateTime;
  graceEnd: IsoDateTime;
} | null {
  const entitlement = useStoreSelector(selectEntitlement);
  if (entitlement.kind !== 'subscription' || entitlement.validUntil === null) {
    return null;
  }
  return {
    validUntil: entitlement.validUntil,
    graceEnd: toIsoDateTime(getGraceEndMs(entitlement)),
  };
}
