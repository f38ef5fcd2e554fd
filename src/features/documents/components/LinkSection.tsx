import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/domain/records';
import { useIsOwner } from '@/store/hooks';

import { useIsLinkSyncing } from '../hooks/useLinkAction';
import { useLinkCommands } from '../hooks/useLinkCommands';

/** Shown once the order has a link, which a guest's order and a cancelled one do not. */
export function LinkSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('documents');
  const { copyLink, viewLink, replaceLink } = useLinkCommands(order.id);
  const isSyncing = useIsLinkSyncing(order.id);
  const isOwner = useIsOwner();
  if (order.status === 'cancelled' || !(order.linkUrl || isSyncing)) return null;

  return (
    <Section
      title={t('link.title')}
      trailing={
        isSyncing && (
          <Text variant="caption" color="text-muted">
            {t('link.syncing')}
          </Text>
        )
      }
    >
      <ListCard>
        <ListRow icon="eye-outline" title={t('link.view')} onPress={viewLink} />
        <ListRow icon="copy-outline" title={t('link.copy')} chevron={false} onPress={copyLink} />
        {isOwner && (
          <ListRow
            icon="refresh-outline"
            title={t('link.replace')}
            subtitle={t('link.replaceHint')}
            chevron={false}
            onPress={replaceLink}
          />
        )}
      </ListCard>
    </Section>
  );
}
