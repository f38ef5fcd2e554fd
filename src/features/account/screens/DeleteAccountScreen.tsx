import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Store } from '@/store/Store';
import { useIsOwner } from '@/store/hooks';
import type { DataLayer } from '@/sync/DataLayer';
import { useDataLayer } from '@/sync/hooks';

import type { Membership } from '../accountApi';
import { DeletionEffects } from '../components/DeletionEffects';
import { useAccount } from '../hooks/useAccount';

/** Signs out, and erases this phone's copy of each of the user's workspaces. */
async function eraseLocalData(dataLayer: DataLayer, memberships: Membership[]): Promise<void> {
  const { userId } = dataLayer.store.identity;
  await dataLayer.signOut({ eraseData: true });
  for (const { workspaceId, memberId } of memberships) {
    const store = await Store.open({ userId, workspaceId, memberId }, dataLayer.dependencies);
    await store.erase();
  }
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['account', 'settings']);
  const navigation = useAppNavigation();
  const dataLayer = useDataLayer();
  const isOwner = useIsOwner();
  const query = useAccount();
  const [typedWord, setTypedWord] = useState('');
  const word = t('deletion.word');
  const exportAction = {
    label: t('settings:rows.Export'),
    onPress: () => navigation.navigate('Export'),
  };

  const deletion = useMutation({
    async mutationFn() {
      await dataLayer.apiClient.delete('/account');
      navigation.popToTop();
      await eraseLocalData(dataLayer, query.data?.memberships ?? []);
      showToast({ message: t('deletion.done') });
    },
    onError: showErrorToast,
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t('deletion.title')} />}
      footer={
        <Button
          label={t('deletion.confirm')}
          variant="danger"
          size="large"
          disabled={typedWord.trim().toUpperCase() !== word}
          loading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      <Banner
        tone="danger"
        icon="warning"
        title={t('deletion.warningTitle')}
        message={isOwner ? t('deletion.warningMessage') : undefined}
        actions={isOwner ? [exportAction] : undefined}
      />
      {query.isPending && <SkeletonList rowCount={3} />}
      {query.error && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      {query.data && (
        <>
          <DeletionEffects account={query.data} />
          <TextField
            label={t('deletion.typeWord', { word })}
            className="mt-2"
            autoCapitalize="characters"
            autoCorrect={false}
            value={typedWord}
            onChangeText={setTypedWord}
          />
        </>
      )}
    </ScrollScreen>
  );
}
