import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/ApiError';
import { translateError } from '@/locales/translateError';

import { EmptyState } from './EmptyState';

/** The cause of a failed load and Retry, for a screen with no other content. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={isOffline ? translateError(error) : t('loadFailure.title')}
      message={isOffline ? t('loadFailure.offline') : translateError(error)}
      action={{ label: t('actions.retry'), onPress: () => onRetry() }}
    />
  );
}
