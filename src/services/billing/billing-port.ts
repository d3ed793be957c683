import type { Entitlement, PurchaseKind } from '../../types';

export interface Product {
  kind: PurchaseKind;
  /** Localized by the store, currency symbol included. */
  price: string;
  /** Null for the lifetime purchase. */
  billingPeriod: 'month' | 'year' | null;
}

export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

/** The app store's billing. A call rejects if the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(kind: PurchaseKind): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
