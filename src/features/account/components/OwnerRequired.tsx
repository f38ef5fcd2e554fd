import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

/** The state of an owner's screen when a technician opens it. */
export function OwnerRequired(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('required.owner.title')}
      message={t('required.owner.message')}
    />
  );
}
