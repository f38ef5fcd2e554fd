import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { OwnerGate } from '@/features/account/components/OwnerGate';
import { FeatureGate } from '@/features/plans/components/FeatureGate';

import { BoardIntroduction } from '../components/BoardIntroduction';
import { BoardSetup } from '../components/BoardSetup';
import { useBoardCode } from '../hooks/useBoardCode';

function BoardContent(): ReactNode {
  const { data, error, refetch } = useBoardCode();
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={2} />;
  }
  return data.code ? <BoardSetup {...data} code={data.code} /> : <BoardIntroduction />;
}

export function TvBoardScreen(): ReactNode {
  const { t } = useTranslation(['integrations', 'settings']);

  return (
    <ScrollScreen header={<StackHeader title={t('settings:rows.TvBoard')} />}>
      <FeatureGate feature="board">
        <OwnerGate icon="tv-outline">
          <BoardContent />
        </OwnerGate>
      </FeatureGate>
    </ScrollScreen>
  );
}
