import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { ORDER_STATUSES } from '@/domain/orderStatus';
import { useWorkspace } from '@/store/hooks';

import { isSearchQuery, type HomeFilter } from '../homeList';

interface HomeFiltersProps {
  filter: HomeFilter;
  onChange: (filter: HomeFilter) => void;
  /** Omit to hide the button that enters selection mode. */
  onStartSelection?: () => void;
}

export function HomeFilters({ filter, onChange, onStartSelection }: HomeFiltersProps): ReactNode {
  const { t } = useTranslation('home');
  const { lineOfWork } = useWorkspace();

  return (
    <View className="-mx-4 gap-1.5">
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1">
          <SearchField
            placeholder={t(`search.${lineOfWork}`)}
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </View>
        {onStartSelection && (
          <IconButton
            icon="checkbox-outline"
            label={t('bulk.select')}
            variant="outline"
            className="h-[50px] w-[50px] rounded-2xl"
            onPress={onStartSelection}
          />
        )}
      </View>
      <ChipGroup
        scrollable
        label={t('filter.label')}
        options={[
          { value: null, label: t(isSearchQuery(filter.query) ? 'filter.all' : 'filter.open') },
          ...ORDER_STATUSES.map((status) => ({ value: status, label: t(`filter.${status}`) })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </View>
  );
}
