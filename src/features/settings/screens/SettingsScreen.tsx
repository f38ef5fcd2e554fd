import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/common/Logo';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <ListCard>
        <ListRow
          icon="contrast-outline"
          title={t('appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListCard>
      <View className="items-center gap-2 py-4">
        <Logo size={32} />
        <Text variant="caption" color="text-muted">
          Ditofeito {Constants.expoConfig?.version}
        </Text>
      </View>
    </ScrollScreen>
  );
}
