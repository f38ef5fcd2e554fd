import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/common/Logo';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { LineOfWork } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createGuestWorkspace } from '@/store/guestWorkspace';
import { useStore, useWorkspace } from '@/store/hooks';
import { useLocale } from '@/store/preferences';

import { LineOfWorkPicker } from '../components/LineOfWorkPicker';
import { addStarterItems } from '../starterCatalog';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const store = useStore();
  const locale = useLocale();
  const defaultWorkspace = useWorkspace();
  const [lineOfWork, setLineOfWork] = useState<LineOfWork>('automotive');
  const [businessName, setBusinessName] = useState('');
  const [includesStarterItems, setIncludesStarterItems] = useState(true);

  const creation = useMutation({
    mutationFn: async () => {
      const timeZone = getCalendars()[0].timeZone ?? defaultWorkspace.timeZone;
      await createGuestWorkspace(store, {
        lineOfWork,
        locale,
        timeZone,
        name: businessName.trim(),
      });
      if (includesStarterItems) await addStarterItems(store, lineOfWork);
    },
    onError: showErrorToast,
  });

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={t('start')}
            size="large"
            loading={creation.isPending}
            onPress={() => creation.mutate()}
          />
          <Button
            label={t('signIn')}
            variant="ghost"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View className="gap-2 pt-5">
        <View className="mb-2 flex-row items-center gap-2.5">
          <Logo size={36} />
          <Text variant="heading" weight="bold">
            Ditofeito
          </Text>
        </View>
        <Text role="heading" variant="amount">
          {t('title')}
        </Text>
      </View>
      <Section title={t('lineOfWork')}>
        <LineOfWorkPicker value={lineOfWork} onChange={setLineOfWork} />
      </Section>
      <TextField
        label={t('businessName')}
        value={businessName}
        onChangeText={setBusinessName}
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.name}
        returnKeyType="done"
      />
      <ListCard>
        <SwitchRow
          title={t('starterItems.title')}
          subtitle={t('starterItems.hint')}
          value={includesStarterItems}
          onChange={setIncludesStarterItems}
        />
      </ListCard>
    </ScrollScreen>
  );
}
