import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { MissingNameBanner } from './MissingNameBanner';
import type { PrintableDocument } from '../pdf/prepareDocument';

interface DocumentPreviewProps {
  title: string;
  query: UseQueryResult<PrintableDocument>;
  onShared?: () => Promise<void>;
}

/** Shows the HTML that the PDF is made from, with Share and Print. */
export function DocumentPreview({ title, query, onShared }: DocumentPreviewProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { HtmlView, printer, externalApps } = useAdapters();
  const document = query.isFetching || query.isError ? undefined : query.data;

  const sharing = useMutation({
    async mutationFn({ html, fileName }: PrintableDocument) {
      await externalApps.shareFile(await printer.createPdf(html, fileName), 'application/pdf');
      await onShared?.();
    },
    onError: showErrorToast,
  });
  const printing = useMutation({
    mutationFn: async ({ html, fileName }: PrintableDocument) =>
      printer.printPdf(await printer.createPdf(html, fileName)),
    onError: showErrorToast,
  });
  const isDisabled = !document || sharing.isPending || printing.isPending;

  return (
    <Screen header={<StackHeader title={title} subtitle={t('pdf.zoomHint')} />}>
      <MissingNameBanner />
      {document && document.missingImageCount > 0 && (
        <Banner
          tone="warning"
          icon="images-outline"
          className="mx-4 mb-2"
          title={t('pdf.missingImages', { count: document.missingImageCount })}
          actions={[{ label: t('common:actions.retry'), onPress: () => query.refetch() }]}
        />
      )}
      {document ? (
        <HtmlView html={document.html} label={title} />
      ) : (
        <View className="flex-1 overflow-hidden px-4">
          {query.isError && !query.isFetching ? (
            <ErrorBanner error={query.error} onRetry={query.refetch} />
          ) : (
            <SkeletonList />
          )}
        </View>
      )}
      <ScreenFooter>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="print-outline"
            variant="outline"
            className="h-14 w-14 rounded-2xl"
            label={t('pdf.print')}
            disabled={isDisabled}
            onPress={() => document && printing.mutate(document)}
          />
          <Button
            size="large"
            icon="share-outline"
            className="flex-1"
            label={t('pdf.send')}
            loading={sharing.isPending}
            disabled={isDisabled}
            onPress={() => document && sharing.mutate(document)}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}
