import moment from 'moment';
import type { IsoDateTime, PurchaseKind } from '../../types';
import type { StoreEntitlement } from './billing-port';

const TRIAL_DAYS = 7;
const GRACE_DAYS = 3;

export type AccessStatus =
  | 'trial'
  | 'trial-ended'
  | 'subscribed'
  | 'grace'
  | 'subscription-ended'
  | 'lifetime';

/** Rounds up, so 0 means that the trial has ended. */
export function getTrialDaysLeft(
  firstLaunchAt: IsoDateTime | null,
  nowMs: number,
): number {
  if (firstLaunchAt === null) {
    return TRIAL_DAYS;
  }
  const elapsedMs = Math.max(nowMs - Date.parse(firstLaunchAt), 0);
  const elapsedDays = Math.floor(moment.duration(elapsedMs).asDays());
  return Math.max(TRIAL_DAYS - elapsedDays, 0);
}

/** Infinity if the paid period has no end, and -Infinity if nothing is paid. */
export function getPaidUntilMs({ kind, validUntil }: StoreEntitlement): number {
  if (kind === 'none') {
    return -Infinity;
  }
  return kind === 'lifetime' || validUntil === null
    ? Infinity
    : Date.parse(validUntil);
}

export function getGraceEndMs(entitlement: StoreEntitlement): number {
  return (
    getPaidUntilMs(entitlement) +
    moment.duration(GRACE_DAYS, 'days').asMilliseconds()
  );
}

/** A lifetime entitlement includes both kinds of purchase. */
export function includesPurchase(
  { kind }: StoreEntitlement,
  purchaseKind: PurchaseKind,
): boolean {
  return kind === purchaseKind || kind === 'lifetime';
}

export function getAccessStatus(
  entitlement: StoreEntitlement,
  firstLaunchAt: IsoDateTime | null,
  nowMs: number,
): AccessStatus {
  if (entitlement.kind === 'lifetime') {
    return 'lifetime';
  }
  if (nowMs < getPaidUntilMs(entitlement)) {
    return 'subscribed';
  }
  if (nowMs < getGraceEndMs(entitlement)) {
    return 'grace';
  }
  if (getTrialDaysLeft(firstLaunchAt, nowMs) > 0) {
    return 'trial';
  }
  return entitlement.kind === 'none' ? 'trial-ended' : 'subscription-ended';
}

export function isScanningAllowed(status: AccessStatus): boolean {
  return status !== 'trial-ended' && status !== 'subscription-ended';
}
