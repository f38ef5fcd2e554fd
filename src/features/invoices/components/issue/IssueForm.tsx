import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { useServerChange } from '@/features/account/hooks/useServerChange';
import { useFormatters } from '@/locales/FormatProvider';

import { AmountCard } from './AmountCard';
import { RecipientSection } from './RecipientSection';
import { SiteAddressSection } from './SiteAddressSection';
import { TestModeBanner } from './TestModeBanner';
import { BLANK_SITE_ADDRESS, siteAddressSchema } from '../../invoiceForms';
import type { InvoicePreview, NewInvoice, SiteAddressRequest } from '../../invoiceTypes';

const CONFLICT_STATUS = 409;

interface IssueFormProps {
  orderId: string;
  preview: InvoicePreview;
  isRefreshing: boolean;
  /** Called when the order or the setup no longer matches `preview`. */
  onStale: () => void;
}

export function IssueForm({ orderId, preview, isRefreshing, onStale }: IssueFormProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  const { amountCents, requiresSiteAddress } = preview;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(siteAddressSchema),
    defaultValues: preview.lastSiteAddress ?? BLANK_SITE_ADDRESS,
  });
  const { mutate, isPending, isSuccess } = useServerChange((client, invoice: NewInvoice) =>
    client.post(`/orders/${orderId}/invoice`, invoice),
  );

  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  function handleError(error: Error): void {
    showErrorToast(error);
    if (error instanceof ApiError && error.status === CONFLICT_STATUS) onStale();
  }

  function issueInvoice(siteAddress?: SiteAddressRequest): void {
    mutate({ amountCents, siteAddress }, { onError: handleError });
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('issue.title')} />}
      footer={
        <Button
          label={t('issue.confirm', { amount: formatMoney(amountCents) })}
          size="large"
          loading={isPending || isRefreshing}
          onPress={requiresSiteAddress ? handleSubmit(issueInvoice) : () => issueInvoice()}
        />
      }
    >
      {preview.environment === 'test' && <TestModeBanner />}
      <AmountCard preview={preview} />
      <RecipientSection orderId={orderId} recipient={preview.recipient} />
      {requiresSiteAddress && <SiteAddressSection control={control} />}
    </ScrollScreen>
  );
}
