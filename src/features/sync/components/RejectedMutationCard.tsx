import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { translateError } from '@/locales/translateError';
import { useStore } from '@/store/hooks';
import { discardMutation, type RejectedMutation, resubmitMutation } from '@/sync/rejections';

import { MutationRow } from './MutationRow';
import { useMutationDescription } from '../hooks/useMutationDescription';

export function RejectedMutationCard({
  mutation,
  rejection,
  dependents,
}: RejectedMutation): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const store = useStore();
  const { details } = useMutationDescription(mutation);
  const hasPayment = [mutation, ...dependents].some(({ type }) => type === 'recordPayment');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rejected.discardTitle', { count: dependents.length + 1 }),
      message: t(hasPayment ? 'rejected.discardPaymentMessage' : 'rejected.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      destructive: true,
    });
    if (isConfirmed) await discardMutation(store, mutation.mutationId);
  }

  return (
    <Card className="p-0">
      <MutationRow mutation={mutation} />
      <View className="gap-3 px-4 pb-4">
        {details.length > 0 && (
          <Text selectable variant="secondary">
            {details.join('\n')}
          </Text>
        )}
        <TintedView tone="danger" className="gap-0.5 rounded-xl px-3 py-2.5">
          <Text variant="secondary" weight="semibold" color="danger">
            {translateError(rejection)}
          </Text>
          {dependents.length > 0 && (
            <Text variant="secondary">
              {t('rejected.dependents', { count: dependents.length })}
            </Text>
          )}
        </TintedView>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="inverse"
            size="small"
            className="grow"
            label={t(rejection.code === 'status_conflict' ? 'rejected.apply' : 'rejected.resubmit')}
            onPress={() => resubmitMutation(store, mutation.mutationId).catch(showErrorToast)}
          />
          <Button
            variant="dangerOutline"
            size="small"
            className="grow"
            label={t('common:actions.discard')}
            onPress={() => confirmDiscard().catch(showErrorToast)}
          />
        </View>
      </View>
    </Card>
  );
}
