import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Money } from '@/components/common/Money';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { DEFAULT_UNIT, type CatalogItem } from '@/domain/records';
import { joinDetails } from '@/domain/text';

import { listAliases } from '../catalogList';

export function CatalogItemRow({
  item,
  onPress,
}: {
  item: CatalogItem;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('catalog');
  const { name, unit, priceCents } = item;
  const aliasCount = listAliases(item).length;
  const details = [
    unit && unit !== DEFAULT_UNIT && t('perUnit', { unit }),
    aliasCount > 0 && t('aliases.count', { count: aliasCount }),
  ];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(details)}
      trailing={
        priceCents > 0 ? (
          <Money cents={priceCents} />
        ) : (
          <Badge tone="warning" label={t('noPrice')} />
        )
      }
      chevron={false}
      onPress={onPress}
    />
  );
}
