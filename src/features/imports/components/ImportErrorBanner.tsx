import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isConnectionError } from '@/api/ApiError';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { translateError } from '@/locales/translateError';

/** Offers Retry only where the same file can succeed. */
export function ImportErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation('imports');
  const row = error instanceof ApiError ? error.fields?.row : undefined;
  if (isConnectionError(error)) return <ErrorBanner error={error} onRetry={onRetry} />;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={row ? t('row', { row }) : t('fileRefused')}
      message={translateError(error)}
    />
  );
}
