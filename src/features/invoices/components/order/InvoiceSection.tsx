import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/components/ui/useSheetState';
import type { Invoice, Order } from '@/domain/records';
import { usePermission } from '@/store/hooks';

import { CancellationSheet } from './CancellationSheet';
import { CancelledInvoiceRow, PendingInvoiceRow } from './InvoiceRows';
import { IssuedInvoice } from './IssuedInvoice';
import { RejectedInvoice } from './RejectedInvoice';
import { useOrderInvoices } from '../../hooks/useOrderInvoices';

/** An order's invoices. A rejected one is shown only to a member who can issue it again. */
export function InvoiceSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('invoices');
  const hasPermission = usePermission('finance');
  const { active, rejected, cancelled, canIssue } = useOrderInvoices(order);
  const sheet = useSheetState<Invoice>();
  if (!active && !(canIssue && rejected) && cancelled.length === 0) return null;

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
        {canIssue && rejected && <RejectedInvoice invoice={rejected} />}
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
