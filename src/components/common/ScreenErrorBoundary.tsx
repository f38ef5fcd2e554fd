import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/ui/Screen';
import { translateError } from '@/locales/translateError';

import { EmptyState } from './EmptyState';

function ErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <EmptyState
        icon="alert"
        tone="danger"
        title={translateError(error)}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), onPress: () => resetErrorBoundary() }}
      />
    </ScrollScreen>
  );
}

/** Keeps a rendering error inside one screen. */
export function ScreenErrorBoundary(props: {
  children: ReactNode;
  onError?: () => void;
}): ReactNode {
  return <ErrorBoundary FallbackComponent={ErrorFallback} {...props} />;
}
