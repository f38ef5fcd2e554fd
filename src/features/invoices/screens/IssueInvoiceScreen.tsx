import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isConnectionError } from '@/api/ApiError';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { InvoiceAccessGate } from '../components/InvoiceAccessGate';
import { InvoiceFrame } from '../components/InvoiceFrame';
import { IssueForm } from '../components/issue/IssueForm';
import { PreviewFailure } from '../components/issue/PreviewFailure';
import { useInvoicePreview } from '../hooks/useInvoicePreview';

export function IssueInvoiceScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  return (
    <InvoiceAccessGate>
      <PreviewLoader orderId={route.params.orderId} />
    </InvoiceAccessGate>
  );
}

function PreviewLoader({ orderId }: { orderId: string }): ReactNode {
  const { data: preview, error, isFetching, refetch } = useInvoicePreview(orderId);
  // A reload that fails for lack of connection must not drop a typed address.
  if (preview && (!error || isConnectionError(error))) {
    return (
      <IssueForm orderId={orderId} preview={preview} isRefreshing={isFetching} onStale={refetch} />
    );
  }

  return (
    <InvoiceFrame>
      {error && !isFetching ? <PreviewFailure error={error} onRetry={refetch} /> : <SkeletonList />}
    </InvoiceFrame>
  );
}
