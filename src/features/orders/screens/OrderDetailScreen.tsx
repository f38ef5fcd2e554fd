import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/Screen';
import { getNextStep } from '@/domain/orderStatus';
import { OrderAttachmentsSection } from '@/features/attachments/components/OrderAttachmentsSection';
import { OrderChecklistSection } from '@/features/checklists/components/OrderChecklistSection';
import { SignatureSection } from '@/features/documents/components/SignatureSection';
import { OrderPaymentsSection } from '@/features/finance/components/OrderPaymentsSection';
import { ReportedRequestNotices } from '@/features/finance/components/PaymentNotices';
import { InvoiceSection } from '@/features/invoices/components/order/InvoiceSection';
import { SavedOrderNotices } from '@/features/order-editor/components/SavedOrderNotices';
import { OrderAppointmentsSection } from '@/features/schedule/components/OrderAppointmentsSection';
import { useRecord } from '@/store/hooks';

import { NextStepButton } from '../components/NextStepButton';
import { HistorySection } from '../components/detail/HistorySection';
import { ItemsSection } from '../components/detail/ItemsSection';
import { MissingOrder } from '../components/detail/MissingOrder';
import { MoreActionsSection } from '../components/detail/MoreActionsSection';
import { NotesSection } from '../components/detail/NotesSection';
import { OrderActions } from '../components/detail/OrderActions';
import { OrderHeader } from '../components/detail/OrderHeader';
import {
  RefundNotice,
  RejectedMutationNotice,
  RejectedQuoteNotice,
} from '../components/detail/OrderNotices';
import { PartiesCard } from '../components/detail/PartiesCard';
import { RatingSection } from '../components/detail/RatingSection';
import { SummaryCard } from '../components/detail/SummaryCard';

export function OrderDetailScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { orderId } = route.params;
  const order = useRecord('orders', orderId);
  if (!order) return <MissingOrder orderId={orderId} />;

  const step = getNextStep(order);

  return (
    <ScrollScreen
      header={<OrderHeader order={order} />}
      footer={step && <NextStepButton order={order} />}
    >
      <RejectedMutationNotice orderId={orderId} />
      <SavedOrderNotices orderId={orderId} />
      <RejectedQuoteNotice order={order} />
      <RefundNotice order={order} />
      <ReportedRequestNotices orderId={orderId} />
      <SummaryCard order={order} />
      <OrderActions order={order} />
      <PartiesCard order={order} />
      <RatingSection order={order} />
      <OrderAppointmentsSection order={order} />
      <NotesSection order={order} />
      <ItemsSection order={order} />
      <OrderPaymentsSection order={order} />
      <InvoiceSection order={order} />
      <OrderAttachmentsSection orderId={orderId} />
      <OrderChecklistSection orderId={orderId} />
      <SignatureSection order={order} />
      <MoreActionsSection order={order} />
      <HistorySection orderId={orderId} />
    </ScrollScreen>
  );
}
