import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

import { useHasFinancePermission } from '../hooks/useHasFinancePermission';

/** For a screen that can still be open when the owner withdraws the finance permission. */
export function FinancePermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('finance');
  if (useHasFinancePermission()) return children;

  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('noPermission.title')}
      message={t('noPermission.message')}
    />
  );
}
