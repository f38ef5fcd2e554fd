import type { ReactNode } from 'react';

import { Money } from '@/components/common/Money';
import type { TextProps } from '@/components/ui/Text';
import type { Payment } from '@/domain/records';

const VOIDED_PROPS: TextProps = {
  color: 'text-muted',
  style: { textDecorationLine: 'line-through' },
};

export function PaymentAmount({ payment, ...props }: TextProps & { payment: Payment }): ReactNode {
  return <Money cents={payment.amountCents} {...props} {...(payment.voidedAt && VOIDED_PROPS)} />;
}
