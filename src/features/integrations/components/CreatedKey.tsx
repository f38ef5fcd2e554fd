import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { copyText } from './CopyableValue';
import { buildAssistantConfig } from '../connectionTexts';
import type { CreatedApiKey } from '../hooks/useApiKeys';

/** The only screen that shows a key's secret. It asks before closing until the secret is copied. */
export function CreatedKey({ created }: { created: CreatedApiKey }): ReactNode {
  const { t } = useTranslation(['integrations', 'common']);
  const navigation = useAppNavigation();
  const [isCopied, setIsCopied] = useState(false);
  const { key, secret, mcpUrl } = created;

  usePreventRemove(!isCopied, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('created.leave.title'),
      message: t('created.leave.message'),
      confirmLabel: t('created.leave.action'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  async function copySecret(text: string): Promise<void> {
    await copyText(text);
    setIsCopied(true);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('created.title')} />}
      footer={
        <Button
          label={t('common:actions.done')}
          variant={isCopied ? 'primary' : 'outline'}
          size="large"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Banner
        tone="warning"
        icon="eye-outline"
        title={t('created.warning.title')}
        message={t('created.warning.message')}
      />
      <Card className="gap-3">
        <Text variant="heading">{key.label}</Text>
        <View className="rounded-xl bg-background p-3">
          <Text selectable weight="medium">
            {secret}
          </Text>
        </View>
        <Button
          label={t('created.copy')}
          icon="copy-outline"
          variant={isCopied ? 'outline' : 'primary'}
          onPress={() => copySecret(secret)}
        />
      </Card>
      <Section title={t('assistant.title')}>
        <Card className="gap-3">
          <Text variant="secondary" color="text-muted">
            {t('created.configHint')}
          </Text>
          <Button
            label={t('created.copyConfig')}
            icon="code-slash-outline"
            variant="outline"
            onPress={() => copySecret(buildAssistantConfig(mcpUrl, secret))}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
