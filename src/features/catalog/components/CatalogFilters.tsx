import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ITEM_TYPES } from '@/domain/records';

import type { CatalogFilter } from '../catalogList';

interface CatalogFiltersProps {
  filter: CatalogFilter;
  onChange: (filter: CatalogFilter) => void;
}

export function CatalogFilters({ filter, onChange }: CatalogFiltersProps): ReactNode {
  const { t } = useTranslation('catalog');

  return (
    <>
      <SearchField
        placeholder={t('search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <SegmentedControl
        label={t('filter')}
        options={[
          { value: null, label: t('groups.all') },
          ...ITEM_TYPES.map((type) => ({ value: type, label: t(`groups.${type}`) })),
        ]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </>
  );
}
