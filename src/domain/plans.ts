import { formatInTimeZone } from 'date-fns-tz';

import type { Plan } from './records';

/** From the lowest. Each plan has the features of those before it. */
export const PLANS: readonly Plan[] = ['free', 'starter', 'pro', 'business'];
export const YEARLY_PRICE_IN_MONTHS = 10;
const USAGE_WARNING_PERCENT = 80;

export const PLAN_LIMITS: Record<Plan, { monthlyOrders: number; seats: number }> = {
  free: { monthlyOrders: 10, seats: 1 },
  starter: { monthlyOrders: 50, seats: 2 },
  pro: { monthlyOrders: 150, seats: 5 },
  business: { monthlyOrders: 500, seats: 20 },
};

/** The features that each plan adds to the one before it. */
export const ADDED_FEATURES = {
  free: [],
  starter: ['invoices', 'own_brand', 'custom_checklists', 'payment_requests'],
  pro: [
    'permissions',
    'member_schedules',
    'stages',
    'board',
    'contracts',
    'finance_query',
    'reports',
  ],
  business: ['bulk_actions', 'ai_assistants', 'api'],
} as const satisfies Record<Plan, readonly string[]>;

export type Feature = (typeof ADDED_FEATURES)[Plan][number];

export function listFeatures(plan: Plan): Feature[] {
  return PLANS.slice(0, PLANS.indexOf(plan) + 1).flatMap((included) => ADDED_FEATURES[included]);
}

export function hasFeature(plan: Plan, feature: Feature): boolean {
  return listFeatures(plan).includes(feature);
}

export function getMinimumPlan(feature: Feature): Plan {
  return PLANS.find((plan) => hasFeature(plan, feature)) ?? 'business';
}

/** Returns the `YYYY-MM` month of `instant` in the workspace's time zone. */
export function getCountedMonth(instant: Date | string, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM');
}

export interface MonthlyUsage {
  orderCount: number;
  orderLimit: number;
  level: 'normal' | 'near_limit' | 'at_limit';
}

export function getMonthlyUsage(plan: Plan, orderCount: number): MonthlyUsage {
  const orderLimit = PLAN_LIMITS[plan].monthlyOrders;
  if (orderCount >= orderLimit) return { orderCount, orderLimit, level: 'at_limit' };

  const isNearLimit = orderCount * 100 >= orderLimit * USAGE_WARNING_PERCENT;
  return { orderCount, orderLimit, level: isNearLimit ? 'near_limit' : 'normal' };
}
