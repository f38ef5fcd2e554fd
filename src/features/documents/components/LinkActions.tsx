import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Order } from '@/domain/records';
import { useIsOwner } from '@/store/hooks';

import type { useLinkCommands } from '../hooks/useLinkCommands';

interface LinkActionsProps {
  order: Order;
  commands: ReturnType<typeof useLinkCommands>;
  onSelect: (command: () => Promise<void>) => void;
}

/** Shown once the order has a link, which a guest's order and a cancelled one do not. */
export function LinkActions({ order, commands, onSelect }: LinkActionsProps): ReactNode {
  const { t } = useTranslation('documents');
  const isOwner = useIsOwner();
  if (order.status === 'cancelled' || !order.linkUrl) return null;

  return (
    <ListCard>
      <ListRow
        icon="eye-outline"
        title={t('link.view')}
        chevron={false}
        onPress={() => onSelect(commands.viewLink)}
      />
      <ListRow
        icon="link-outline"
        title={t('link.copy')}
        chevron={false}
        onPress={() => onSelect(commands.copyLink)}
      />
      {isOwner && (
        <ListRow
          icon="refresh-outline"
          title={t('link.replace')}
          subtitle={t('link.replaceHint')}
          chevron={false}
          onPress={() => onSelect(commands.replaceLink)}
        />
      )}
    </ListCard>
  );
}
