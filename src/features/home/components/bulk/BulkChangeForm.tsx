import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { ORDER_STATUSES } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { useStageOptions } from '@/features/stages/hooks/useStageOptions';
import { useRecordsBy } from '@/store/hooks';

import { canApplyChange, type BulkChange } from '../../bulkActions';

function useChangeOptions(field: BulkChange['field']): (BulkChange & { label: string })[] {
  const { t } = useTranslation(['home', 'common']);
  const stageOptions = useStageOptions();
  const members = useRecordsBy('members', 'active', true);

  switch (field) {
    case 'status':
      return ORDER_STATUSES.filter((status) => status !== 'quote').map((value) => ({
        field,
        value,
        label: t(`common:status.${value}`),
      }));
    case 'stageId':
      return stageOptions.map((option) => ({ field, ...option }));
    case 'assigneeId':
      return [
        ...members.map(({ id, name, email }) => ({ field, value: id, label: name || email })),
        { field, value: null, label: t('bulk.noAssignee') },
      ];
  }
}

interface BulkChangeFormProps {
  field: BulkChange['field'];
  orders: readonly Order[];
  isApplying: boolean;
  onApply: (change: BulkChange) => void;
}

export function BulkChangeForm({
  field,
  orders,
  isApplying,
  onApply,
}: BulkChangeFormProps): ReactNode {
  const { t } = useTranslation('home');
  const changes = useChangeOptions(field);
  const countEligibleOrders = (option: BulkChange): number =>
    orders.filter((order) => canApplyChange(order, option)).length;
  const firstEligibleIndex = changes.findIndex((option) => countEligibleOrders(option) > 0);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(firstEligibleIndex, 0));
  const change = changes[selectedIndex];
  const count = change ? countEligibleOrders(change) : 0;

  return (
    <>
      <SelectField
        label={t('bulk.changeTo')}
        options={changes.map(({ label }, index) => ({ label, value: index }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      <Button
        label={count > 0 ? t('bulk.apply', { count }) : t('bulk.noneEligible')}
        disabled={count === 0}
        loading={isApplying}
        onPress={() => change && onApply(change)}
      />
    </>
  );
}
