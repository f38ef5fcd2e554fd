import { PAID_PLANS, type Offer, type PaidPlan, type Price } from '@/adapters/billing';
import { PLAN_LIMITS, PLANS } from '@/domain/plans';
import type { Plan, Workspace } from '@/domain/records';

const MONTHS_PER_YEAR = 12;
// Stores round to their own price points: 10 × 9.99 is sold as 99.99.
const PRICE_ROUNDING_IN_MONTHS = 0.05;

type PlanChange = 'none' | 'subscribe' | 'upgrade' | 'downgrade' | 'period';

/** Returns the lowest higher plan with room for one more order, or undefined on the highest. */
export function suggestUpgrade(currentPlan: Plan, orderCount: number): PaidPlan | undefined {
  const higherPlans = PAID_PLANS.filter((plan) => PLANS.indexOf(plan) > PLANS.indexOf(currentPlan));
  return (
    higherPlans.find((plan) => PLAN_LIMITS[plan].monthlyOrders > orderCount) ?? higherPlans.at(-1)
  );
}

export function getPlanChange(
  current: Pick<Workspace, 'plan' | 'billingPeriod'>,
  offer: Offer,
): PlanChange {
  if (current.plan === 'free') return 'subscribe';
  if (current.plan === offer.plan)
    return current.billingPeriod === offer.period ? 'none' : 'period';
  return PLANS.indexOf(offer.plan) > PLANS.indexOf(current.plan) ? 'upgrade' : 'downgrade';
}

export function findPrice(prices: readonly Price[], offer: Offer): Price | undefined {
  return prices.find(({ plan, period }) => plan === offer.plan && period === offer.period);
}

/** Counts the whole months that paying yearly saves at the store's prices. */
export function countFreeMonths(prices: readonly Price[], plan: PaidPlan): number {
  const monthly = findPrice(prices, { plan, period: 'month' });
  const yearly = findPrice(prices, { plan, period: 'year' });
  if (!monthly || !yearly) return 0;

  const savedMonths = MONTHS_PER_YEAR - yearly.amount / monthly.amount;
  return Math.max(0, Math.floor(savedMonths + PRICE_ROUNDING_IN_MONTHS));
}
