import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { ImportKind, ImportReport } from '../importApi';
import { RowCounts } from './RowCounts';
import { RowErrorsSection } from './RowErrorsSection';

const LIST_ROUTES = { customers: 'Customers', catalog: 'Catalog' } as const;

export function ImportResult({
  kind,
  report,
}: {
  kind: ImportKind;
  report: ImportReport;
}): ReactNode {
  const { t } = useTranslation('imports');
  const navigation = useAppNavigation();

  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} />}
      footer={
        <Button
          size="large"
          label={t(`result.${kind}.open`)}
          onPress={() => navigation.popTo(LIST_ROUTES[kind])}
        />
      }
    >
      <View aria-live="polite">
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('result.title')}
          message={t(`result.${kind}.message`)}
        />
      </View>
      <RowCounts report={report} />
      <RowErrorsSection report={report} />
    </ScrollScreen>
  );
}
