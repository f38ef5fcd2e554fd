import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/common/Logo';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { RequiredPlanBadge } from '@/features/plans/components/RequiredPlanBadge';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner } from '@/store/hooks';

import { AccountCard } from '../components/AccountCard';
import { SETTINGS_GROUPS } from '../settingsGroups';

function SettingsSection({ group }: { group: (typeof SETTINGS_GROUPS)[number] }): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();

  const rows = group.rows.filter((row) => isOwner || !row.isOwnerOnly);
  if (rows.length === 0) return null;

  return (
    <Section title={t(group.titleKey)}>
      <ListCard>
        {rows.map(({ route, icon, feature }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`rows.${route}`)}
            trailing={feature && <RequiredPlanBadge feature={feature} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <AccountCard />
      {SETTINGS_GROUPS.map((group) => (
        <SettingsSection key={group.titleKey} group={group} />
      ))}
      <View className="items-center gap-2 py-4">
        <Logo size={32} />
        <Text variant="caption" color="text-muted">
          Ditofeito {Constants.expoConfig?.version}
        </Text>
      </View>
    </ScrollScreen>
  );
}
