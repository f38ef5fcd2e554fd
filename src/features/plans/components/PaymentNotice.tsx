import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/adapters/billing';
import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/locales/FormatProvider';

const TONES = { pending: 'info', grace: 'warning', suspended: 'danger' } as const;

/** Says what to do about a subscription whose store awaits a payment. */
export function PaymentNotice({ status, store, plan, expiresAt }: Subscription): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  if (status === 'active' || status === 'ended') return null;

  const values = {
    plan: t(`names.${plan}`),
    store: t(`stores.${store}`),
    date: expiresAt ? formatDate(expiresAt) : '',
  };
  return (
    <Banner
      tone={TONES[status]}
      icon="card"
      title={t(`payment.${status}.title`)}
      message={t(`payment.${status}.message`, values)}
    />
  );
}
