import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { OrderStatus } from '@/domain/records';
import type { Tone } from '@/theme/tokens';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  quote: 'neutral',
  approved: 'info',
  in_progress: 'progress',
  completed: 'success',
  cancelled: 'danger',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();

  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
