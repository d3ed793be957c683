import { selectEntitlement } from '../redux/selectors/billingSelectors';
import {
  getAccessStatus,
  getGraceEndMs,
  getTrialDaysLeft,
  isScanningAllowed,
  type AccessStatus,
} from '../services/billing/access';
import { toIsoDateTime } from '../services/clock/local-time';
import type { IsoDateTime } from '../types';
import { useClockValue } from './useClockValue';
import { useSettings } from './useSettings';
import { useStoreSelector } from './useStore';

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
