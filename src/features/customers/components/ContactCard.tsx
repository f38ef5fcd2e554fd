import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { Avatar } from '@/components/ui/Avatar';
import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatPhone, getPhoneCountry, getWhatsAppNumber } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useWorkspace } from '@/store/hooks';

export function ContactCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const { externalApps } = useAdapters();
  const country = getPhoneCountry(useWorkspace().currency);
  const phone = customer.phone ?? '';
  const dialedNumber = phone.replace(/[^\d+]/g, '');
  const whatsAppNumber = getWhatsAppNumber(phone, country);

  function openUrl(url: string): void {
    externalApps
      .openUrl(url)
      .catch(() => showToast({ tone: 'warning', message: t('contact.notOpened') }));
  }

  return (
    <Card className="gap-4">
      <Row>
        <Avatar name={customer.name} size="large" />
        <View className="shrink grow gap-0.5">
          <Text role="heading" variant="heading" weight="bold">
            {customer.name}
          </Text>
          <Text selectable color="text-muted">
            {formatPhone(phone, country) || t('contact.noPhone')}
          </Text>
        </View>
      </Row>
      <ButtonGrid
        actions={[
          whatsAppNumber !== null && {
            icon: 'logo-whatsapp',
            label: 'WhatsApp',
            onPress: () => openUrl(`https://wa.me/${whatsAppNumber}`),
          },
          dialedNumber !== '' && {
            icon: 'call-outline',
            label: t('contact.call'),
            onPress: () => openUrl(`tel:${dialedNumber}`),
          },
          !phone &&
            !customer.deletedAt && {
              icon: 'add',
              label: t('contact.addPhone'),
              onPress: () => navigation.navigate('CustomerForm', { customerId: customer.id }),
            },
        ]}
      />
    </Card>
  );
}
