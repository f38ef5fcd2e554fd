import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/tokens';

import type { GroupEntry, GroupName } from '../homeList';

const GROUP_TONES: Record<GroupName, Tone> = {
  send_quote: 'neutral',
  await_approval: 'warning',
  start: 'info',
  finish: 'progress',
  collect: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
  search_results: 'neutral',
};

export function GroupHeader({ group }: { group: GroupEntry }): ReactNode {
  const { t } = useTranslation('home');

  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-center justify-between gap-x-2 px-5 pb-2 pt-4"
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        <Text variant="secondary" weight="bold" className="shrink">
          {t(`groups.${group.name}`)}
        </Text>
        <Badge
          label={String(group.orderCount)}
          tone={GROUP_TONES[group.name]}
          className="px-2 py-0.5"
        />
      </View>
      {group.sumCents !== null && (
        <Money cents={group.sumCents} variant="secondary" weight="medium" color="text-muted" />
      )}
    </View>
  );
}
