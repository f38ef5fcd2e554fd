import { useRecords, useWorkspace } from '@/store/hooks';

import { getSeatUsage, type SeatUsage } from '../teamRules';

export function useSeatUsage(): SeatUsage {
  return getSeatUsage(useWorkspace().plan, useRecords('members'));
}
