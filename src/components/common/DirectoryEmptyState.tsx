import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { EmptyState } from './EmptyState';

interface DirectoryEmptyStateProps {
  /** The namespace that has the `empty` and `noResults` texts. */
  namespace: 'catalog' | 'customers';
  icon: IconName;
  isLoading: boolean;
  query: string;
  onAdd: () => void;
  onImport: () => void;
}

/** What a searchable list of records shows in place of rows: loading, first use or no results. */
export function DirectoryEmptyState({
  namespace,
  icon,
  isLoading,
  query,
  onAdd,
  onImport,
}: DirectoryEmptyStateProps): ReactNode {
  const { t } = useTranslation([namespace, 'imports']);
  const isSearch = query.trim() !== '';
  const state = isSearch ? 'noResults' : 'empty';

  return (
    <View className="p-4">
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon={isSearch ? 'search' : icon}
          tone={isSearch ? 'neutral' : 'progress'}
          title={t(`${state}.title`)}
          message={t(`${state}.message`)}
          action={{ label: t('empty.action'), icon: 'add', variant: 'inverse', onPress: onAdd }}
          secondaryAction={
            isSearch
              ? undefined
              : { label: t('imports:title'), icon: 'cloud-upload-outline', onPress: onImport }
          }
        />
      )}
    </View>
  );
}
