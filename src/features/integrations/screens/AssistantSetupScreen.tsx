import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CopyableValue } from '../components/CopyableValue';
import { SetupStep } from '../components/SetupStep';

const EXAMPLES = ['receivables', 'order', 'schedule', 'status'] as const;

export function AssistantSetupScreen({ route }: StaticScreenProps<{ mcpUrl: string }>): ReactNode {
  const { t } = useTranslation('integrations');
  const navigation = useAppNavigation();

  return (
    <ScrollScreen header={<StackHeader title={t('assistant.title')} />}>
      <Text color="text-muted" className="px-1">
        {t('assistant.intro')}
      </Text>
      <ListCard>
        <SetupStep number={1} instruction={t('assistant.addServer')}>
          <CopyableValue label={t('assistant.address')} value={route.params.mcpUrl} />
        </SetupStep>
        <SetupStep number={2} instruction={t('assistant.createKey')}>
          <Button
            label={t('keys.new')}
            icon="add"
            onPress={() => navigation.navigate('NewApiKey')}
          />
        </SetupStep>
        <SetupStep number={3} instruction={t('assistant.pasteKey')}>
          <CopyableValue
            label={t('assistant.header')}
            value={`Authorization: Bearer ${t('assistant.keyPlaceholder')}`}
          />
        </SetupStep>
      </ListCard>
      <Section title={t('assistant.examplesTitle')}>
        <View className="items-start gap-2">
          {EXAMPLES.map((example) => (
            <TintedView
              key={example}
              tone="ai"
              className="max-w-full rounded-2xl rounded-bl-md px-3.5 py-2.5"
            >
              <Text variant="secondary">{t(`assistant.examples.${example}`)}</Text>
            </TintedView>
          ))}
        </View>
      </Section>
    </ScrollScreen>
  );
}
