import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import type { InvoicePreview } from '../../invoiceTypes';

export function AmountCard({ preview }: { preview: InvoicePreview }): ReactNode {
  const { t } = useTranslation('invoices');

  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" color="text-muted">
          {t('issue.amount')}
        </Text>
        <Money cents={preview.amountCents} variant="amount" weight="bold" />
      </View>
      <Divider />
      {preview.lines.map(({ id, name, totalCents }) => (
        <AmountLine key={id} label={name} cents={totalCents} />
      ))}
      {preview.discountCents > 0 && (
        <AmountLine label={t('issue.discount')} cents={-preview.discountCents} />
      )}
      <Text variant="secondary" color="text-muted">
        {t('issue.servicesOnly')}
      </Text>
    </Card>
  );
}

function AmountLine({ label, cents }: { label: string; cents: number }): ReactNode {
  return (
    <Row>
      <Text className="shrink">{label}</Text>
      <Money cents={cents} weight="medium" />
    </Row>
  );
}
