import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';

import { SignatureDrawing } from './SignatureDrawing';

export function SignatureSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  if (!order.signedAt) return null;

  return (
    <Section title={t('signature.title')}>
      <ListCard>
        <Row className="px-4 py-3">
          <View className="h-16 w-24 rounded-xl border border-border bg-white">
            <SignatureDrawing path={order.signaturePath} />
          </View>
          <View className="shrink grow">
            <Text weight="medium">{order.signerName}</Text>
            <Text variant="secondary" color="text-muted">
              {formatDate(order.signedAt, 'Pp')}
            </Text>
          </View>
        </Row>
      </ListCard>
    </Section>
  );
}
