import { PLAN_LIMITS, PLANS } from '@/domain/plans';
import type { Member, Plan } from '@/domain/records';

export type MemberStatus = 'active' | 'invited' | 'deactivated';

export const MEMBER_STATUSES: readonly MemberStatus[] = ['active', 'invited', 'deactivated'];

export interface SeatUsage {
  usedCount: number;
  seatCount: number;
  /** The lowest plan with a seat for one more person, or null when none has. */
  planWithFreeSeat: Plan | null;
}

export function getMemberStatus({ active, userId }: Member): MemberStatus {
  if (!active) return 'deactivated';
  return userId ? 'active' : 'invited';
}

/** The owner and each pending invitation take a seat too. */
export function getSeatUsage(plan: Plan, members: readonly Member[]): SeatUsage {
  const usedCount = members.filter((member) => member.active).length;
  return {
    usedCount,
    seatCount: PLAN_LIMITS[plan].seats,
    planWithFreeSeat: PLANS.find((candidate) => PLAN_LIMITS[candidate].seats > usedCount) ?? null,
  };
}
