import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import type { Account } from '../accountApi';
import { formatWorkspaceName } from '../workspaceName';

/** What deleting the account does to each of its workspaces, the ones not in use included. */
export function DeletionEffects({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <ListCard>
      <ListRow
        icon="person-outline"
        title={t('deletion.identity')}
        subtitle={account.email}
        truncateSubtitle
      />
      {account.memberships.map((membership) => (
        <ListRow
          key={membership.workspaceId}
          icon={membership.role === 'owner' ? 'storefront-outline' : 'people-outline'}
          title={t(`deletion.${membership.role}.title`, { name: formatWorkspaceName(membership) })}
          subtitle={t(`deletion.${membership.role}.message`)}
        />
      ))}
      {account.memberships.some(({ role }) => role === 'owner') && (
        <ListRow
          icon="card-outline"
          title={t('deletion.subscription.title')}
          subtitle={t('deletion.subscription.message')}
        />
      )}
    </ListCard>
  );
}
