import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['common', 'settings']);
  const navigation = useAppNavigation();

  return (
    <Screen>
      <TabHeader
        title={t('tabs.home')}
        actions={
          <IconButton
            icon="settings-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <NewOrderButton />
    </Screen>
  );
}
