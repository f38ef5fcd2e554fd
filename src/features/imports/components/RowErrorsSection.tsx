import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';

import type { ImportReport } from '../importApi';
import { HiddenRowCount } from './HiddenRowCount';

const COLLAPSED_ERROR_COUNT = 3;

export function RowErrorsSection({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('imports');
  const [isExpanded, setIsExpanded] = useState(false);
  const errors = isExpanded ? report.rowErrors : report.rowErrors.slice(0, COLLAPSED_ERROR_COUNT);
  const canExpand = errors.length < report.rowErrors.length;
  if (errors.length === 0) return null;

  return (
    <Section title={t('rowErrors.title')}>
      <ListCard>
        {errors.map(({ row, code, value }) => (
          <View key={row} className="px-4 py-3">
            <Text variant="secondary" weight="semibold" color="danger">
              {joinDetails([t('row', { row }), value])}
            </Text>
            <Text variant="secondary">{t(`rowErrors.${code}`)}</Text>
          </View>
        ))}
        {canExpand && (
          <AddRow
            icon="chevron-down"
            label={t('rowErrors.showMore')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      {!canExpand && <HiddenRowCount count={report.errorCount - errors.length} />}
      <Text variant="secondary" color="text-muted" className="px-1">
        {t('rowErrors.hint')}
      </Text>
    </Section>
  );
}
