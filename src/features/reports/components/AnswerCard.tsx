import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Money } from '@/components/common/Money';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { useFormatters } from '@/locales/FormatProvider';

import { describeQuery, formatRowDetail, formatRowTitle, listQueryFilters } from '../answerLabels';
import type { FinanceAnswer, FinanceAnswerRow } from '../financeQuery';

function AnswerRows({ answer }: { answer: FinanceAnswer }): ReactNode {
  const { t } = useTranslation('reports');
  const formatters = useFormatters();
  const { query, rows, hasMoreRows } = answer;
  const getBarValue = (row: FinanceAnswerRow): number =>
    query.ordering === 'quantity' ? Number(row.quantity) : row.amountCents;
  const maxValue = Math.max(...rows.map(getBarValue));

  return (
    <View className="gap-4 p-4">
      {rows.map((row) => {
        const title = formatRowTitle(row, query, formatters);
        return (
          <View key={row.key ?? ''} className="gap-1">
            <Row className="items-start">
              <Text weight="medium" className="shrink">
                {title}
              </Text>
              {query.ordering === 'quantity' ? (
                <Text weight="semibold">{formatters.formatQuantity(row.quantity ?? '0')}×</Text>
              ) : (
                <Money cents={row.amountCents} />
              )}
            </Row>
            <ProgressBar label={title} value={getBarValue(row)} max={maxValue} color="ai" />
            <Text variant="caption" color="text-muted">
              {formatRowDetail(row, query, formatters)}
            </Text>
          </View>
        );
      })}
      {hasMoreRows && (
        <Text variant="secondary" color="text-muted">
          {t('answer.moreRows')}
        </Text>
      )}
    </View>
  );
}

/** The question as it was understood, its figure, and the figure's breakdown. */
export function AnswerCard({ answer }: { answer: FinanceAnswer }): ReactNode {
  const { t } = useTranslation('reports');
  const formatters = useFormatters();
  const { query, amountCents, orderCount, rows } = answer;
  const title = describeQuery(query);
  const filters = listQueryFilters(query, formatters).join(' · ');
  const announcement = `${title}. ${filters}. ${formatters.formatMoney(amountCents)}`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <ListCard>
      <TintedView tone="ai" className="flex-row gap-2.5 p-4">
        <Icon name="sparkles" color="ai" />
        <View className="flex-1">
          <Text role="heading" weight="semibold" color="ai">
            {title}
          </Text>
          <Text variant="secondary">{filters}</Text>
        </View>
      </TintedView>
      <View className="p-4">
        <Money cents={amountCents} variant="amount" weight="bold" />
        <Text variant="secondary" color="text-muted">
          {orderCount > 0
            ? t(`answer.basis.${query.metric}`, { count: orderCount })
            : t(`answer.none.${query.metric}`)}
        </Text>
      </View>
      {rows.length > 0 && <AnswerRows answer={answer} />}
    </ListCard>
  );
}
