import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRejectedMutations, useSyncEngine, useSyncStatus } from '@/sync/hooks';

import { RejectedMutationCard } from '../components/RejectedMutationCard';
import { UnreadableBanner } from '../components/UnreadableBanner';
import { UnsentSection } from '../components/UnsentSection';
import { CONDITION_STYLES, needsSignIn, useSyncCondition } from '../hooks/useSyncCondition';

function SyncFooter(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const condition = useSyncCondition();
  const engine = useSyncEngine();
  const manualSync = useMutation({
    mutationFn: () => engine.syncNow().then(() => engine.uploadNow()),
    onError: showErrorToast,
  });

  if (needsSignIn(condition)) {
    return (
      <Button size="large" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    );
  }
  return (
    <Button
      size="large"
      icon="sync-outline"
      variant={condition === 'failed' ? 'primary' : 'outline'}
      label={t('syncNow')}
      loading={manualSync.isPending}
      onPress={() => manualSync.mutate()}
    />
  );
}

/** A picture when the screen has nothing else to show, and otherwise a notice above the lists. */
function ConditionSummary(): ReactNode {
  const { t } = useTranslation('sync');
  const condition = useSyncCondition();
  const { unsentCount, unsentFileCount, rejectedCount, rejectedFileCount } = useSyncStatus();
  const summary = {
    ...CONDITION_STYLES[condition],
    title: t(`condition.${condition}.title`),
    message: t(`condition.${condition}.message`),
  };

  if (unsentCount + unsentFileCount + rejectedCount + rejectedFileCount === 0)
    return <EmptyState {...summary} />;
  return condition === 'synced' ? null : <Banner {...summary} />;
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const rejectedMutations = useRejectedMutations();
  const { formatDate } = useFormatters();
  const { lastSyncedAt } = useSyncStatus();
  const subtitle = lastSyncedAt
    ? t('lastSync', { time: formatDate(lastSyncedAt, 'Pp') })
    : undefined;

  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} subtitle={subtitle} />}
      footer={<SyncFooter />}
    >
      <UnreadableBanner />
      <ConditionSummary />
      {rejectedMutations.length > 0 && (
        <Section title={t('rejected.title')}>
          {rejectedMutations.map((rejectedMutation) => (
            <RejectedMutationCard
              key={rejectedMutation.mutation.mutationId}
              {...rejectedMutation}
            />
          ))}
        </Section>
      )}
      <UnsentSection />
    </ScrollScreen>
  );
}
