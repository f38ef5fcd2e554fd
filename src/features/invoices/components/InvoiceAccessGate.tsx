import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { SignInRequired } from '@/features/account/components/SignInRequired';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useFeature, useWorkspace } from '@/store/hooks';
import { useIsSignedIn } from '@/sync/hooks';

import { InvoiceFrame } from './InvoiceFrame';
import { INVOICE_CURRENCY } from '../invoiceRules';

/** Renders the screen in `children`, or what stands in the way: country, plan or session. */
export function InvoiceAccessGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('invoices');
  const isBrazilian = useWorkspace().currency === INVOICE_CURRENCY;
  const hasFeature = useFeature('invoices');
  const isSignedIn = useIsSignedIn();
  if (isBrazilian && hasFeature && isSignedIn) return children;

  return (
    <InvoiceFrame>
      {isBrazilian ? (
        <FeatureGate feature="invoices">
          <SignInRequired />
        </FeatureGate>
      ) : (
        <EmptyState
          icon="globe-outline"
          tone="neutral"
          title={t('brazilOnly')}
          message={t('errors.invoice_currency_unsupported')}
        />
      )}
    </InvoiceFrame>
  );
}
