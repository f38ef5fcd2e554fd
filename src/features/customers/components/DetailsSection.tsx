import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Customer } from '@/domain/records';
import { useWorkspace } from '@/store/hooks';

import { formatCustomerValues } from '../customerForm';

const DETAIL_FIELDS = ['email', 'taxId', 'address', 'notes'] as const;

export function DetailsSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('customers');
  const values = formatCustomerValues(customer, useWorkspace().currency);
  const filledFields = DETAIL_FIELDS.filter((field) => values[field]);
  if (filledFields.length === 0) return null;

  return (
    <Section title={t('details')}>
      <Card className="gap-3">
        {filledFields.map((field) => (
          <View key={field}>
            <Text variant="caption" color="text-muted">
              {t(`fields.${field}`)}
            </Text>
            <Text selectable>{values[field]}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
