import type { components } from '@/api/schema';

export type StoreName = components['schemas']['Subscription']['store'];

export interface StoreProduct {
  /** On Google Play, the product id and the base plan id, joined by a dot. */
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  /** In major units. Used only to compare prices. */
  amount: number;
}

export interface StoreTransaction {
  id: string;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  token: string;
}

type StorePurchaseResult =
  ({ status: 'purchased' } & StoreTransaction) | { status: 'pending' | 'cancelled' };

/** The native module in modules/in-app-billing: StoreKit 2 on iOS, Play Billing on Android. */
export interface StoreClient {
  readonly store: StoreName;
  /** Leaves out the ids that the store does not sell. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Replaces the store account's subscription, if it has one. A downgrade starts at renewal. */
  purchase(
    productId: string,
    accountToken: string,
    isDowngrade: boolean,
  ): Promise<StorePurchaseResult>;
  /** Refreshes the phone's copy of the purchases. On iOS it asks for the store password. */
  syncPurchases(): Promise<void>;
  listActiveTransactions(): Promise<StoreTransaction[]>;
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Fires for a transaction that arrives outside `purchase`, such as a delayed payment. */
  addListener(eventName: 'onTransaction', listener: () => void): { remove(): void };
}
