import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePermission } from '@/store/hooks';

import { useImport } from '../hooks/useImport';
import type { ImportKind } from '../importApi';
import { ImportErrorBanner } from './ImportErrorBanner';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';

const KINDS: ImportKind[] = ['customers', 'catalog'];

export function ImportForm({ initialKind }: { initialKind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const [kind, setKind] = useState(initialKind);
  const isAllowed = usePermission('price_edits') || kind === 'customers';
  const { file, chooseFile, preview, submission } = useImport(kind);
  if (submission.data) return <ImportResult kind={kind} report={submission.data} />;

  const report = preview.data;
  const changeCount = report ? report.createdCount + report.updatedCount : 0;
  const action: ButtonProps =
    file && changeCount > 0
      ? {
          label: t('confirm', { count: changeCount }),
          loading: submission.isPending,
          onPress: () => submission.mutate(file),
        }
      : {
          label: t(file ? 'chooseAnother' : 'choose'),
          icon: 'folder-open-outline',
          loading: preview.isFetching,
          onPress: chooseFile,
        };

  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} />}
      footer={isAllowed && <Button size="large" {...action} />}
    >
      <SegmentedControl
        label={t('kinds.label')}
        options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(newKind) => !submission.isPending && setKind(newKind)}
      />
      {!isAllowed && <Banner tone="neutral" icon="lock-closed" title={t('noPermission')} />}
      {file ? (
        <ListCard>
          <ListRow
            icon="grid-outline"
            tone="success"
            title={file.name}
            subtitle={report?.sheetName ? t('sheet', { name: report.sheetName }) : t('replaceFile')}
            onPress={submission.isPending ? undefined : chooseFile}
          />
        </ListCard>
      ) : (
        <ImportGuide kind={kind} />
      )}
      {submission.error && <ErrorBanner error={submission.error} />}
      {preview.isFetching && <SkeletonList />}
      {preview.error && <ImportErrorBanner error={preview.error} onRetry={preview.refetch} />}
      {report && <ImportPreview report={report} />}
    </ScrollScreen>
  );
}
