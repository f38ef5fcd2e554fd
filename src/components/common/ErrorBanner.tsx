import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { translateError } from '@/locales/translateError';

/** Names the cause of a failure, and offers Retry when `onRetry` is given. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={translateError(error)}
      actions={
        onRetry && [{ label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() }]
      }
    />
  );
}
