import type { ReactNode } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { OwnerRequired } from '@/features/account/components/OwnerRequired';
import { useIsOwner } from '@/store/hooks';

import { InvoiceAccessGate } from '../components/InvoiceAccessGate';
import { InvoiceFrame } from '../components/InvoiceFrame';
import { SetupFlow } from '../components/setup/SetupFlow';
import { useInvoiceSetup } from '../hooks/useInvoiceSetup';

export function InvoiceSetupScreen(): ReactNode {
  const isOwner = useIsOwner();

  return isOwner ? (
    <InvoiceAccessGate>
      <SetupLoader />
    </InvoiceAccessGate>
  ) : (
    <InvoiceFrame>
      <OwnerRequired />
    </InvoiceFrame>
  );
}

function SetupLoader(): ReactNode {
  const { data: setup, error, refetch } = useInvoiceSetup();
  if (setup) return <SetupFlow setup={setup} />;

  return (
    <InvoiceFrame>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </InvoiceFrame>
  );
}
