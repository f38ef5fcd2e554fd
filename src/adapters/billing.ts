import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { components } from '@/api/schema';
import { PLANS } from '@/domain/plans';
import type { BillingPeriod, Plan } from '@/domain/records';

import type { StoreClient, StoreName, StoreProduct, StoreTransaction } from './storeClient';

export type PlanStatus = components['schemas']['PlanStatus'];
export type Subscription = components['schemas']['Subscription'];
export type PaidPlan = Exclude<Plan, 'free'>;

export interface Offer {
  plan: PaidPlan;
  period: BillingPeriod;
}

export type Price = Offer & Omit<StoreProduct, 'id'>;

/**
 * - `scheduled`: the store makes the change at the next renewal.
 * - `pending`: the store awaits the payment or an approval.
 * - `unconfirmed`: paid, but the server has not verified it yet. `watchPurchases` delivers it.
 */
export type PurchaseOutcome = 'active' | 'scheduled' | 'pending' | 'unconfirmed' | 'cancelled';

/** Sells plans through the phone's store. Only the server decides which plan a workspace has. */
export interface Billing {
  readonly store: StoreName;
  getPlan(): Promise<PlanStatus>;
  listPrices(): Promise<Price[]>;
  purchase(plan: PaidPlan, period: BillingPeriod): Promise<PurchaseOutcome>;
  restore(): Promise<PlanStatus>;
  /** Delivers unfinished transactions, now and as they arrive. Returns the function that stops. */
  watchPurchases(): () => void;
}

export const PAID_PLANS = PLANS.filter((plan) => plan !== 'free');
const BILLING_PERIODS: readonly BillingPeriod[] = ['month', 'year'];

const OFFERS = PAID_PLANS.flatMap((plan) => BILLING_PERIODS.map((period) => ({ plan, period })));
const REFUSAL_CODES = ['purchase_invalid', 'purchase_of_other_workspace'];

function formatProductId({ plan, period }: Offer): string {
  return `app.ditofeito.${plan}.${period}`;
}

function rethrowAs(code: 'store_unavailable' | 'purchase_failed'): (cause: unknown) => never {
  return (cause) => {
    throw new ApiError(code, `The store call failed: ${String(cause)}`, { cause });
  };
}

export async function fetchPlanStatus(apiClient: ApiClient): Promise<PlanStatus> {
  return (await apiClient.get<PlanStatus>('/billing/plan')).data;
}

export class StoreBilling implements Billing {
  readonly store: StoreName;
  private readonly storeClient: StoreClient;
  private readonly apiClient: ApiClient;

  constructor(storeClient: StoreClient, apiClient: ApiClient) {
    this.store = storeClient.store;
    this.storeClient = storeClient;
    this.apiClient = apiClient;
  }

  getPlan(): Promise<PlanStatus> {
    return fetchPlanStatus(this.apiClient);
  }

  async listPrices(): Promise<Price[]> {
    const products = await this.storeClient
      .listProducts(OFFERS.map(formatProductId))
      .catch(rethrowAs('store_unavailable'));
    if (products.length === 0) throw new ApiError('store_unavailable', 'The store sells no plan.');

    return OFFERS.flatMap((offer) => {
      const product = products.find(({ id }) => id === formatProductId(offer));
      return product
        ? { ...offer, displayPrice: product.displayPrice, amount: product.amount }
        : [];
    });
  }

  async purchase(plan: PaidPlan, period: BillingPeriod): Promise<PurchaseOutcome> {
    // These refuse, before any charge, a purchase that would replace another workspace's
    // subscription or add a second one to this workspace.
    const status = await this.deliverActiveTransactions();
    if (status.subscription && status.subscription.store !== this.store) {
      const message = `The workspace subscribes through ${status.subscription.store}.`;
      throw new ApiError('subscribed_in_other_store', message);
    }

    const isDowngrade = PLANS.indexOf(plan) < PLANS.indexOf(status.plan);
    const result = await this.storeClient
      .purchase(formatProductId({ plan, period }), status.accountToken, isDowngrade)
      .catch(rethrowAs('purchase_failed'));
    return result.status === 'purchased'
      ? this.confirmPurchase(result, { plan, period })
      : result.status;
  }

  async restore(): Promise<PlanStatus> {
    await this.storeClient.syncPurchases().catch(rethrowAs('store_unavailable'));
    return this.deliverActiveTransactions();
  }

  watchPurchases(): () => void {
    const deliver = (): void => void this.deliverUnfinishedTransactions();
    const listener = this.storeClient.addListener('onTransaction', deliver);
    deliver();
    return () => listener.remove();
  }

  /** Finishes the transaction only after the server accepts it, so the store keeps it till then. */
  private async deliverTransaction({ id, token }: StoreTransaction): Promise<PlanStatus> {
    const body = { store: this.store, token };
    const { data } = await this.apiClient.post<PlanStatus>('/billing/purchases', body);
    await this.storeClient.finishTransaction(id);
    return data;
  }

  private async deliverActiveTransactions(): Promise<PlanStatus> {
    const transactions = await this.storeClient
      .listActiveTransactions()
      .catch(rethrowAs('store_unavailable'));
    for (const transaction of transactions) await this.deliverTransaction(transaction);
    return this.getPlan();
  }

  /** Never rejects: a transaction that fails stays unfinished for the next attempt. */
  private async deliverUnfinishedTransactions(): Promise<void> {
    const transactions = await this.storeClient.listUnfinishedTransactions().catch(() => []);
    await Promise.allSettled(transactions.map((each) => this.deliverTransaction(each)));
  }

  private async confirmPurchase(
    transaction: StoreTransaction,
    offer: Offer,
  ): Promise<PurchaseOutcome> {
    try {
      const { plan, period, subscription } = await this.deliverTransaction(transaction);
      if (plan === offer.plan && period === offer.period) return 'active';
      const isScheduled = plan !== 'free' && subscription?.renewalPlan === offer.plan;
      return isScheduled ? 'scheduled' : 'unconfirmed';
    } catch (error) {
      if (error instanceof ApiError && REFUSAL_CODES.includes(error.code)) throw error;
      return 'unconfirmed';
    }
  }
}
