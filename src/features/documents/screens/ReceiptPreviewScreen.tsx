import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/store/hooks';
import { useDataLayer } from '@/sync/hooks';
import { useLogo } from '@/sync/media';

import { DocumentPreview } from '../components/DocumentPreview';
import { prepareReceiptDocument } from '../pdf/prepareDocument';

export function ReceiptPreviewScreen({
  route,
}: StaticScreenProps<{ paymentId: string }>): ReactNode {
  const { paymentId } = route.params;
  const { t } = useTranslation('documents');
  const dataLayer = useDataLayer();
  const logo = useLogo();
  const businessName = useWorkspace().name;
  const query = useQuery({
    queryKey: ['receiptDocument', paymentId, logo?.id, businessName],
    queryFn: () => prepareReceiptDocument(dataLayer, paymentId, logo),
    staleTime: Infinity,
  });

  return <DocumentPreview title={t('kinds.receipt')} query={query} />;
}
