import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { getMinimumPlan } from '@/domain/plans';
import { OwnerGate } from '@/features/account/components/OwnerGate';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { PlanLockedState } from '@/features/plans/components/PlanLockedState';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFeature } from '@/store/hooks';
import { useSession } from '@/sync/hooks';

import { ApiKeyRow } from '../components/ApiKeyRow';
import { ConnectionGuides } from '../components/ConnectionGuides';
import { useApiKeys } from '../hooks/useApiKeys';

/** After a downgrade the keys are still listed, so that the owner can revoke them. */
function ApiKeysContent(): ReactNode {
  const { t } = useTranslation('integrations');
  const navigation = useAppNavigation();
  const hasApi = useFeature('api');
  const { data, error, refetch } = useApiKeys();
  const createAction: ButtonProps = {
    label: t('keys.new'),
    icon: 'add',
    onPress: () => navigation.navigate('NewApiKey'),
  };

  if (!hasApi && !data?.keys.length) return <FeatureGate feature="api" />;
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;

  return (
    <>
      {!hasApi && (
        <PlanLockedState compact plan={getMinimumPlan('api')} message={t('keys.paused')} />
      )}
      {data.keys.length === 0 ? (
        <EmptyState
          icon="key-outline"
          title={t('keys.empty.title')}
          message={t('keys.empty.message')}
          action={createAction}
        />
      ) : (
        <Section title={t('keys.title')}>
          <ListCard>
            {data.keys.map((apiKey) => (
              <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
            ))}
          </ListCard>
          {hasApi && <Button className="mt-1" {...createAction} />}
        </Section>
      )}
      {hasApi && <ConnectionGuides mcpUrl={data.mcpUrl} docsUrl={data.docsUrl} />}
    </>
  );
}

export function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const isGuest = useSession() === null;

  return (
    <ScrollScreen header={<StackHeader title={t('rows.ApiKeys')} />}>
      {isGuest ? (
        <FeatureGate feature="api" />
      ) : (
        <OwnerGate icon="key-outline">
          <ApiKeysContent />
        </OwnerGate>
      )}
    </ScrollScreen>
  );
}
