import { usePermission } from '@/store/hooks';

export function useHasFinancePermission(): boolean {
  return usePermission('finance');
}
