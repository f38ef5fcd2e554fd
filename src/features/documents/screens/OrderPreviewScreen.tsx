import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord, useWorkspace } from '@/store/hooks';
import { useDataLayer } from '@/sync/hooks';
import { useLogo } from '@/sync/media';

import { DocumentPreview } from '../components/DocumentPreview';
import { readOrderContext } from '../orderContext';
import { markQuoteSent } from '../orderLink';
import { prepareOrderDocument } from '../pdf/prepareDocument';

export function OrderPreviewScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { orderId } = route.params;
  const { t } = useTranslation('documents');
  const dataLayer = useDataLayer();
  const logo = useLogo();
  const businessName = useWorkspace().name;
  const order = useRecord('orders', orderId);
  const query = useQuery({
    // A sync may number or edit the order while its preview is open.
    queryKey: ['orderDocument', orderId, order?.number, order?.revision, logo?.id, businessName],
    queryFn: () => prepareOrderDocument(dataLayer, orderId, logo),
    staleTime: Infinity,
  });

  return (
    <DocumentPreview
      title={t('pdf.title')}
      query={query}
      onShared={() => markQuoteSent(dataLayer, readOrderContext(dataLayer.store, orderId))}
    />
  );
}
