import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { SignatureDrawing } from './SignatureDrawing';

export function SignatureSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const canSign = order.status !== 'cancelled';
  if (!canSign && !order.signedAt) return null;

  return (
    <Section title={t('signature.title')}>
      <ListCard>
        {order.signedAt ? (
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
        ) : null}
        {canSign && (
          <AddRow
            icon="pencil-outline"
            label={t(order.signedAt ? 'signature.replace' : 'signature.collect')}
            onPress={() => navigation.navigate('Signature', { orderId: order.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}
