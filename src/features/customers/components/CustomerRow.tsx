import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useWorkspace } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import type { CustomerBalance } from '../customerList';
import { useCustomerAssets } from '../hooks/useCustomerAssets';

export const CustomerRow = memo(function CustomerRow({
  customer,
  owedCents,
}: CustomerBalance): ReactNode {
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { currency } = useWorkspace();
  const latestAsset = useCustomerAssets(customer.id).at(-1);

  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={latestAsset?.label || formatPhone(customer.phone ?? '', getPhoneCountry(currency))}
      trailing={
        owedCents > 0 && (
          <View className={isLargeText ? 'items-start' : 'items-end'}>
            <Text variant="caption" color="text-muted">
              {t('owes')}
            </Text>
            <Money cents={owedCents} variant="secondary" color="primary-text" />
          </View>
        )
      }
      chevron={false}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
    />
  );
});
