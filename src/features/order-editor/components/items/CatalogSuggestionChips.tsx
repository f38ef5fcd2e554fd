import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { CatalogItem } from '@/domain/records';
import { filterByQuery } from '@/domain/search';

import { useCatalogByUsage } from '../../hooks/useCatalogByUsage';

const MAX_SUGGESTION_COUNT = 3;

interface CatalogSuggestionChipsProps {
  query: string;
  onPick: (catalogItem: CatalogItem) => void;
}

/** The catalog items that match the name being typed. */
export function CatalogSuggestionChips({ query, onPick }: CatalogSuggestionChipsProps): ReactNode {
  const matches = filterByQuery(useCatalogByUsage(), query, ({ name }) => name);
  if (query.trim() === '' || matches.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((catalogItem) => (
        <Chip
          key={catalogItem.id}
          icon="pricetag-outline"
          label={catalogItem.name}
          onPress={() => onPick(catalogItem)}
        />
      ))}
    </View>
  );
}
