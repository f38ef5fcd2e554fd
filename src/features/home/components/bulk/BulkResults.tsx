import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { formatOrderNumber } from '@/features/orders/orderLabels';
import { translateError } from '@/locales/translateError';
import { useRecord } from '@/store/hooks';

import type { BulkResult } from '../../bulkActions';

/** In the order of display: what needs attention comes first. */
const OUTCOME_STYLES = [
  { outcome: 'failed', icon: 'alert', tone: 'danger' },
  { outcome: 'not_allowed', icon: 'ban', tone: 'warning' },
  { outcome: 'changed', icon: 'checkmark', tone: 'success' },
  { outcome: 'unchanged', icon: 'remove', tone: 'neutral' },
] as const;

function ResultRow({
  result: { order, outcome, error },
  ...style
}: Pick<ListRowProps, 'icon' | 'tone'> & { result: BulkResult }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const customer = useRecord('customers', order.customerId);

  return (
    <ListRow
      {...style}
      title={joinDetails([formatOrderNumber(order), customer?.name])}
      subtitle={
        outcome === 'failed'
          ? translateError(error)
          : t(`bulk.outcomes.${outcome}`, { status: t(`common:status.${order.status}`) })
      }
    />
  );
}

export function BulkResults({ results }: { results: readonly BulkResult[] }): ReactNode {
  const { t } = useTranslation('home');
  const changedCount = results.filter(({ outcome }) => outcome === 'changed').length;

  return (
    <>
      <Text aria-live="polite" color="text-muted">
        {t('bulk.summary', { changedCount, totalCount: results.length })}
      </Text>
      <ListCard>
        {OUTCOME_STYLES.flatMap(({ outcome, ...style }) =>
          results
            .filter((result) => result.outcome === outcome)
            .map((result) => <ResultRow key={result.order.id} result={result} {...style} />),
        )}
      </ListCard>
    </>
  );
}
