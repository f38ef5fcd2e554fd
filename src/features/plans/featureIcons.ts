import type { IconName } from '@/components/ui/Icon';
import type { Feature } from '@/domain/plans';

export const FEATURE_ICONS: Record<Feature, IconName> = {
  invoices: 'receipt-outline',
  own_brand: 'ribbon-outline',
  custom_checklists: 'checkbox-outline',
  payment_requests: 'qr-code-outline',
  permissions: 'shield-checkmark-outline',
  member_schedules: 'calendar-outline',
  stages: 'layers-outline',
  board: 'tv-outline',
  contracts: 'repeat-outline',
  finance_query: 'sparkles-outline',
  reports: 'grid-outline',
  bulk_actions: 'checkmark-done-outline',
  ai_assistants: 'chatbubbles-outline',
  api: 'code-slash-outline',
};
