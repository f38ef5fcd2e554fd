import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Order } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDispatch, useFeature, useRecords } from '@/store/hooks';

import { useOrderStage } from '../hooks/useOrderStage';
import { useStageOptions } from '../hooks/useStageOptions';
import { canHaveStage } from '../stageRules';

/** Order detail's row with the order's stage, and the sheet that changes it. */
export function OrderStageRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('stages');
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const hasStagesFeature = useFeature('stages');
  const hasStages = useRecords('stages').length > 0;
  const options = useStageOptions();
  const stage = useOrderStage(order);
  const [isOpen, setIsOpen] = useState(false);
  if (!hasStagesFeature || !canHaveStage(order)) return null;

  function moveOrder(stageId: string | null): void {
    setIsOpen(false);
    dispatch({ type: 'saveOrder', order: { id: order.id, stageId } }).catch(showErrorToast);
  }

  function openStages(): void {
    setIsOpen(false);
    navigation.navigate('Stages');
  }

  return (
    <>
      <ListRow
        icon="flag-outline"
        title={stage?.name ?? t('none')}
        subtitle={stage && t('stage')}
        onPress={hasStages ? () => setIsOpen(true) : openStages}
      />
      <Sheet visible={isOpen} title={t('moveOrder')} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={t('stage')}
          options={options}
          value={stage?.id ?? null}
          onChange={moveOrder}
        />
        <Button label={t('manage')} icon="create-outline" variant="outline" onPress={openStages} />
      </Sheet>
    </>
  );
}
