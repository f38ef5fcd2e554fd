import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useCurrentTime } from '@/components/common/useCurrentTime';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';

import { GroupHeader } from './GroupHeader';
import { OrderRow } from './OrderRow';
import type { HomeEntry } from '../homeList';

function getEntryKey(entry: HomeEntry): string {
  return entry.type === 'group' ? entry.name : entry.order.id;
}

function getEntryType(entry: HomeEntry): string {
  return entry.type;
}

interface OrderListProps extends Pick<
  FlashListProps<HomeEntry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onScroll'
> {
  entries: readonly HomeEntry[];
  selectedIds: ReadonlySet<string> | null;
  /** Both handlers must be stable, or every row renders again with the list. */
  onPressOrder: (orderId: string) => void;
  onLongPressOrder: (orderId: string) => void;
}

export function OrderList({
  entries,
  selectedIds,
  onPressOrder,
  onLongPressOrder,
  ...listProps
}: OrderListProps): ReactNode {
  const currentTime = useCurrentTime();
  const [firstEntry] = entries;
  const isSearchResult = firstEntry?.type === 'group' && firstEntry.name === 'search_results';

  return (
    <VirtualList
      {...listProps}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      renderItem={({ item: entry }) =>
        entry.type === 'group' ? (
          <GroupHeader group={entry} />
        ) : (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <OrderRow
              order={entry.order}
              currentTime={currentTime}
              showsStatus={isSearchResult}
              isSelected={selectedIds?.has(entry.order.id)}
              onPress={onPressOrder}
              onLongPress={onLongPressOrder}
            />
          </CardSegment>
        )
      }
    />
  );
}
