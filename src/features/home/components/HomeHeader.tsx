import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '@/components/common/useCurrentTime';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { capitalizeFirstLetter } from '@/domain/text';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useWorkspace } from '@/store/hooks';

const MAX_TEXT_SCALE = 1.15;
const DESTINATIONS = [
  { route: 'Customers', icon: 'people-outline', labelKey: 'customers:title' },
  { route: 'Catalog', icon: 'pricetags-outline', labelKey: 'catalog:title' },
  { route: 'Settings', icon: 'settings-outline', labelKey: 'settings:title' },
] as const;

/** Its title is smaller than `TabHeader`'s, so that a business name fits beside three buttons. */
export function HomeHeader(): ReactNode {
  const { t } = useTranslation(['home', 'customers', 'catalog', 'settings']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { name } = useWorkspace();
  const today = formatDate(new Date(useCurrentTime()), t('datePattern'));

  return (
    <View className="min-h-16 flex-row items-center py-2 pl-5 pr-2">
      <View className="flex-1">
        <Text variant="caption" color="text-muted" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
          {capitalizeFirstLetter(today)}
        </Text>
        <Text
          role="heading"
          variant="heading"
          weight="bold"
          numberOfLines={2}
          maxScale={MAX_TEXT_SCALE}
        >
          {name || t('defaultTitle')}
        </Text>
      </View>
      {DESTINATIONS.map(({ route, icon, labelKey }) => (
        <IconButton
          key={route}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}
