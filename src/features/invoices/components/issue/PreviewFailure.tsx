import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isConnectionError } from '@/api/ApiError';
import { EmptyState } from '@/components/common/EmptyState';
import { translateError } from '@/locales/translateError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner } from '@/store/hooks';

const SETUP_ERROR_CODES = [
  'invoice_setup_missing',
  'invoice_nbs_missing',
  'certificate_expired',
  'certificate_mismatch',
];

export function PreviewFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();

  if (error instanceof ApiError && SETUP_ERROR_CODES.includes(error.code)) {
    const action = {
      label: t('issue.openSetup'),
      onPress: () => navigation.navigate('InvoiceSetup'),
    };
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('issue.setupTitle')}
        message={isOwner ? translateError(error) : t('issue.askOwner')}
        action={isOwner ? action : undefined}
      />
    );
  }

  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={isOffline ? translateError(error) : t('issue.unavailable')}
      message={isOffline ? t('issue.offline') : translateError(error)}
      action={{ label: t('common:actions.retry'), onPress: () => onRetry() }}
    />
  );
}
