import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';

export function InvoiceFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('invoices');

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />} footer={footer}>
      {children}
    </ScrollScreen>
  );
}
