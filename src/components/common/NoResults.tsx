import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The state of a list whose search or filter matches nothing. */
export function NoResults({ title, onClear }: { title: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={title}
      message={t('states.noResults')}
      action={{ label: t('actions.clearFilters'), variant: 'outline', onPress: onClear }}
    />
  );
}
