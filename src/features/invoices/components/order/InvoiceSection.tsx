import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/components/ui/useSheetState';
import type { Invoice, Order } from '@/domain/records';
import { usePermission, useRecordsBy, useWorkspace } from '@/store/hooks';

import { CancellationSheet } from './CancellationSheet';
import { CancelledInvoiceRow, IssueInvoiceRow, PendingInvoiceRow } from './InvoiceRows';
import { IssuedInvoice } from './IssuedInvoice';
import { RejectedInvoice } from './RejectedInvoice';
import { groupInvoices, isInvoiceable } from '../../invoiceRules';

/** An order's invoices. With none, it appears only to someone who could issue one. */
export function InvoiceSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('invoices');
  const { currency } = useWorkspace();
  const hasPermission = usePermission('finance');
  const { active, rejected, cancelled } = groupInvoices(
    useRecordsBy('invoices', 'orderId', order.id),
  );
  const sheet = useSheetState<Invoice>();
  const canIssue = !active && hasPermission && isInvoiceable(order, currency);
  if (!active && !canIssue && cancelled.length === 0) return null;

  const isPending = active?.status !== 'issued' || active.isCancelling;

  return (
    <Section title={t('title')}>
      <ListCard aria-live="polite">
        {active && isPending && <PendingInvoiceRow invoice={active} />}
        {active && !isPending && (
          <IssuedInvoice
            invoice={active}
            isOrderCancelled={order.status === 'cancelled'}
            onCancel={hasPermission ? () => sheet.open(active) : undefined}
          />
        )}
        {canIssue &&
          (rejected ? (
            <RejectedInvoice invoice={rejected} />
          ) : (
            <IssueInvoiceRow orderId={order.id} />
          ))}
        {cancelled.map((invoice) => (
          <CancelledInvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </ListCard>
      {sheet.value && (
        <CancellationSheet
          key={sheet.key}
          invoice={sheet.value}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
