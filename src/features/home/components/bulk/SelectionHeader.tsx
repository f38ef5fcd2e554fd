import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconButton } from '@/components/ui/IconButton';

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll: () => void;
  onClose: () => void;
}

export function SelectionHeader({
  selectedCount,
  onSelectAll,
  onClose,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation('home');

  return (
    <TabHeader
      title={selectedCount > 0 ? t('bulk.orderCount', { count: selectedCount }) : t('bulk.title')}
      actions={
        <>
          <HeaderButton
            icon="checkmark-done"
            variant="outline"
            label={t('bulk.selectAll')}
            onPress={onSelectAll}
          />
          <IconButton icon="close" label={t('bulk.end')} onPress={onClose} />
        </>
      }
    />
  );
}
