import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { formatPlate } from '@/domain/plate';
import { joinDetails } from '@/domain/text';
import { useFormatters } from '@/locales/FormatProvider';

import type { ImportReport } from '../importApi';
import { HiddenRowCount } from './HiddenRowCount';
import { RowCounts } from './RowCounts';
import { RowErrorsSection } from './RowErrorsSection';

function ChangeRow({ change }: { change: ImportReport['changes'][number] }): ReactNode {
  const { t } = useTranslation('imports');
  const { formatMoney, currency } = useFormatters();
  const { name, phone, assetLabel, plate, itemType, priceCents, previousPriceCents } = change;
  const details = [
    change.outcome === 'updated' && t('preview.updated'),
    phone && formatPhone(phone, getPhoneCountry(currency)),
    assetLabel,
    plate && formatPlate(plate),
    itemType && t(`preview.${itemType}`),
    previousPriceCents &&
      previousPriceCents !== priceCents &&
      t('preview.previousPrice', { amount: formatMoney(previousPriceCents) }),
  ];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(details)}
      trailing={priceCents ? <Money cents={priceCents} /> : null}
    />
  );
}

function ColumnsSection({ columns }: Pick<ImportReport, 'columns'>): ReactNode {
  const { t } = useTranslation('imports');
  const ignoredTitles = columns.filter(({ field }) => !field).map(({ title }) => title);

  return (
    <Section title={t('preview.columns')}>
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-1.5">
          {columns.map(
            ({ title, field }, index) =>
              field && <Badge key={index} tone="success" icon="checkmark" label={title} />,
          )}
        </View>
        {ignoredTitles.length > 0 && (
          <Text variant="secondary" color="text-muted">
            {t('preview.ignoredColumns', { titles: ignoredTitles.join(', ') })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('imports');
  const { changes, createdCount, updatedCount, errorCount } = report;

  return (
    <>
      <RowCounts report={report} />
      {changes.length === 0 && errorCount === 0 && (
        <Banner tone="success" icon="checkmark-circle" title={t('preview.nothingNew')} />
      )}
      <RowErrorsSection report={report} />
      <ColumnsSection columns={report.columns} />
      {changes.length > 0 && (
        <Section title={t('preview.title')}>
          <ListCard>
            {changes.map((change) => (
              <ChangeRow key={change.row} change={change} />
            ))}
          </ListCard>
          <HiddenRowCount count={createdCount + updatedCount - changes.length} />
        </Section>
      )}
    </>
  );
}
