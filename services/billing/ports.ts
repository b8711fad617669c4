import type { Tier } from './tiers';

export interface Renewal {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export type Product = Tier & { price: string; renewal: Renewal | null };

/** The store's answer, as product ids. Only verified purchases are `owned`. */
export interface Holdings {
  owned: string[];
  pending: string[];
}

/** `purchased` says only that the sheet took a payment. The perk waits for `entitlement`. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Every method rejects when the store cannot be reached. */
export interface Billing {
  /** Empty where the phone has no store, or the store has none of the products. */
  products(): Promise<Product[]>;
  purchase(id: Tier['id']): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so it is only for a tap on Restore. */
  restore(): Promise<Holdings>;
  entitlement(): Promise<Holdings>;
}

export interface BillingServices {
  billing: Billing;
  /** Calls back when the store reports a change by itself, such as a payment that has cleared. */
  onStoreChange(listener: () => void): () => void;
}
