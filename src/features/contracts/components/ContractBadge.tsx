import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Contract } from '@/domain/records';

export function ContractBadge({
  contract: { recurrence },
  isEnded,
}: {
  contract: Contract;
  isEnded: boolean;
}): ReactNode {
  const { t } = useTranslation('contracts');
  if (isEnded) return <Badge label={t('ended')} />;
  return (
    <Badge
      tone="info"
      icon={recurrence ? 'repeat' : undefined}
      label={t(`recurrence.${recurrence ?? 'none'}`)}
    />
  );
}
