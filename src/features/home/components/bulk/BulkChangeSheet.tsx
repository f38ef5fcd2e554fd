import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Order } from '@/domain/records';
import { confirmCancellation } from '@/features/orders/hooks/useStatusTransition';
import { useFormatters } from '@/locales/FormatProvider';
import { useStore } from '@/store/hooks';

import { BulkChangeForm } from './BulkChangeForm';
import { BulkResults } from './BulkResults';
import { applyBulkChange, canApplyChange, type BulkChange } from '../../bulkActions';

export interface BulkRequest {
  field: BulkChange['field'];
  orders: readonly Order[];
}

interface BulkChangeSheetProps extends BulkRequest {
  visible: boolean;
  onApplied: () => void;
  onClose: () => void;
}

/** Asks for the new value of `field`, applies it to `orders`, and shows each order's result. */
export function BulkChangeSheet({
  field,
  orders,
  onApplied,
  ...sheetProps
}: BulkChangeSheetProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const store = useStore();
  const formatters = useFormatters();
  const {
    mutate,
    data: results,
    isPending,
  } = useMutation({
    mutationFn: (change: BulkChange) => applyBulkChange(store, orders, change),
    onSuccess: onApplied,
  });

  async function applyChange(change: BulkChange): Promise<void> {
    const isCancellation = change.field === 'status' && change.value === 'cancelled';
    const eligibleOrders = orders.filter((order) => canApplyChange(order, change));
    if (!isCancellation || (await confirmCancellation(eligibleOrders, formatters))) mutate(change);
  }

  return (
    <Sheet title={t(`bulk.fields.${field}`)} {...sheetProps}>
      {results ? (
        <>
          <BulkResults results={results} />
          <Button label={t('common:actions.done')} onPress={sheetProps.onClose} />
        </>
      ) : (
        <BulkChangeForm
          field={field}
          orders={orders}
          isApplying={isPending}
          onApply={applyChange}
        />
      )}
    </Sheet>
  );
}
