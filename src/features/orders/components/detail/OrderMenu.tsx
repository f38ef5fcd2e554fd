import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { ListCard } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { canTransition } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { LinkActions } from '@/features/documents/components/LinkActions';
import { useLinkCommands } from '@/features/documents/hooks/useLinkCommands';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDispatch, usePermission } from '@/store/hooks';

import { useStartOrder } from '../../hooks/useStartOrder';
import { useStatusTransition } from '../../hooks/useStatusTransition';
import { formatOrderNumber } from '../../orderLabels';

/** The header's button for the rare actions, and its sheet. */
export function OrderMenu({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['orders', 'common', 'sync']);
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const startOrder = useStartOrder();
  const { transitionOrder } = useStatusTransition();
  const linkCommands = useLinkCommands(order.id);
  const canDelete = usePermission('deleting');
  const [isOpen, setIsOpen] = useState(false);
  const hasPayments = Boolean(order.paidCents);

  function runAction(action: () => unknown): void {
    setIsOpen(false);
    action();
  }

  async function deleteOrder(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'deleteOrder', orderId: order.id });
    navigation.goBack();
    showToast({ message: t('delete.done') });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('menu')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={formatOrderNumber(order)} onClose={() => setIsOpen(false)}>
        <LinkActions order={order} commands={linkCommands} onSelect={runAction} />
        <ListCard>
          <ListRow
            icon="copy-outline"
            title={t('duplicate.action')}
            subtitle={t('duplicate.hint')}
            chevron={false}
            onPress={() => runAction(() => startOrder({ duplicateOrderId: order.id }))}
          />
          {canTransition(order.status, 'cancelled') && (
            <ListRow
              icon="ban-outline"
              title={t('cancel.action', { count: 1 })}
              subtitle={t('cancel.hint')}
              chevron={false}
              onPress={() => runAction(() => transitionOrder(order, 'cancelled'))}
            />
          )}
          {canDelete && hasPayments && (
            <ListRow
              icon="lock-closed-outline"
              title={t('delete.action')}
              subtitle={t('sync:errors.order_has_payments')}
            />
          )}
          {canDelete && !hasPayments && (
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('delete.action')}
              subtitle={t('delete.hint')}
              chevron={false}
              onPress={() => runAction(() => deleteOrder().catch(showErrorToast))}
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}
