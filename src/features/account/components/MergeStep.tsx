import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Illustration } from '@/components/common/Illustration';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { COUNTED_COLLECTIONS, type RecordCounts } from '../guestData';
import { StepHeading } from './StepHeading';

const ICONS: Record<keyof RecordCounts, IconName> = {
  orders: 'document-text-outline',
  customers: 'people-outline',
  catalogItems: 'pricetags-outline',
  appointments: 'calendar-outline',
};

interface MergeStepProps {
  workspaceName: string;
  counts: RecordCounts;
  onDecide: (mergeGuestData: boolean) => Promise<void>;
}

export function MergeStep({ workspaceName, counts, onDecide }: MergeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { mutate, isPending, variables: isMerging, error } = useMutation({ mutationFn: onDecide });

  return (
    <>
      <StepHeading
        picture={<Illustration icon="cloud-upload-outline" />}
        title={t('merge.title', { workspaceName })}
      >
        {t('merge.message')}
      </StepHeading>
      <Section title={t('merge.onThisPhone')}>
        <ListCard>
          {COUNTED_COLLECTIONS.filter((collection) => counts[collection] > 0).map((collection) => (
            <ListRow
              key={collection}
              icon={ICONS[collection]}
              title={t(`merge.${collection}`, { count: counts[collection] })}
            />
          ))}
        </ListCard>
      </Section>
      <View className="grow" />
      {error && <ErrorBanner error={error} />}
      <Button
        label={t('merge.confirm')}
        size="large"
        disabled={isPending}
        loading={isPending && isMerging}
        onPress={() => mutate(true)}
      />
      <Button
        label={t('merge.skip')}
        variant="outline"
        disabled={isPending}
        onPress={() => mutate(false)}
      />
      <Text variant="secondary" color="text-muted" className="text-center">
        {t('merge.skipHint')}
      </Text>
    </>
  );
}
