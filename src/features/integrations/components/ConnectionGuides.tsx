import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { ApiKeyList } from '../hooks/useApiKeys';

export function ConnectionGuides({ mcpUrl, docsUrl }: Omit<ApiKeyList, 'keys'>): ReactNode {
  const { t } = useTranslation('integrations');
  const navigation = useAppNavigation();
  const { externalApps } = useAdapters();

  return (
    <Section title={t('guides.title')}>
      <ListCard>
        <ListRow
          icon="sparkles-outline"
          tone="ai"
          title={t('assistant.title')}
          subtitle={t('guides.assistantHint')}
          onPress={() => navigation.navigate('AssistantSetup', { mcpUrl })}
        />
        <ListRow
          icon="code-slash-outline"
          title={t('guides.docs')}
          subtitle={t('guides.docsHint')}
          onPress={() => externalApps.openWebPage(docsUrl).catch(showErrorToast)}
        />
      </ListCard>
    </Section>
  );
}
