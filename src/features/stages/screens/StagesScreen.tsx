import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useIsHistoryLoaded } from '@/store/hooks';

import { StageList } from '../components/StageList';

export function StagesScreen(): ReactNode {
  const { t } = useTranslation('stages');
  const isHistoryLoaded = useIsHistoryLoaded();

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <FeatureGate feature="stages">
        {isHistoryLoaded ? <StageList /> : <SkeletonList />}
      </FeatureGate>
    </ScrollScreen>
  );
}
