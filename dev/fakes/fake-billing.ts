import moment from 'moment';
import type {
  Billing,
  Product,
  StoreEntitlement,
} from '../../src/services/billing/billing-port';
import type { Clock } from '../../src/services/clock/clock-port';
import type { PurchaseKind } from '../../src/types';

export type BillingBehavior = 'normal' | 'timeout' | 'offline' | 'refusal';

export interface FakeBilling extends Billing {
  /** Applies to later calls. With `timeout`, a call succeeds after 15 seconds. */
  setBehavior(behavior: BillingBehavior): void;
}

const SLOW_RESPONSE_MS = 15000;

const PRODUCTS: Product[] = [
  { kind: 'subscription', price: '$9.99', billingPeriod: 'month' },
  { kind: 'lifetime', price: '$149.99', billingPeriod: null },
];

const NO_ENTITLEMENT: StoreEntitlement = {
  kind: 'none',
  validUntil: null,
  reference: '',
};

/** An in-memory app store. A subscription lasts one month and does not renew. */
export function createFakeBilling(clock: Clock): FakeBilling {
  let behavior: BillingBehavior = 'normal';
  let entitlement = NO_ENTITLEMENT;
  let purchaseCount = 0;

  async function sendResponse<Result>(
    getResult: () => Result,
  ): Promise<Result> {
    if (behavior === 'offline') {
      throw new Error('The store is unreachable.');
    }
    if (behavior === 'refusal') {
      throw new Error('The store refused the request.');
    }
    if (behavior === 'timeout') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return getResult();
  }

  function getActiveEntitlement(): StoreEntitlement {
    const { validUntil } = entitlement;
    const hasExpired =
      validUntil !== null && Date.parse(validUntil) <= clock.getTime();
    return hasExpired ? NO_ENTITLEMENT : entitlement;
  }

  function recordPurchase(kind: PurchaseKind): StoreEntitlement {
    if (entitlement.kind !== 'lifetime') {
      purchaseCount += 1;
      const periodEnd = moment(clock.getTime()).add(1, 'month').toISOString();
      entitlement = {
        kind,
        validUntil: kind === 'subscription' ? periodEnd : null,
        reference: `fake-purchase-${purchaseCount}`,
      };
    }
    return entitlement;
  }

  return {
    getProducts: () => sendResponse(() => PRODUCTS),
    purchase: kind => sendResponse(() => recordPurchase(kind)),
    restore: () => sendResponse(getActiveEntitlement),
    getEntitlement: () => sendResponse(getActiveEntitlement),
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
  };
}
