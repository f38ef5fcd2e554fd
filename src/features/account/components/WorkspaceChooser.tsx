import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useApiClient } from '@/sync/hooks';

import {
  declineInvitation,
  requestSession,
  type Account,
  type IssuedSession,
  type WorkspaceChoice,
} from '../accountApi';
import { useNewWorkspace } from '../hooks/useNewWorkspace';
import { formatWorkspaceName } from '../workspaceName';
import { InvitationCard } from './InvitationCard';

interface WorkspaceChooserProps {
  account: Account;
  /** Authorizes the calls during sign-in, before a session exists. */
  accountToken?: string;
  currentWorkspaceId?: string;
  /** Runs before a choice is sent, and cancels it by resolving to false. */
  confirmChoice?: () => Promise<boolean>;
  onSession: (session: IssuedSession) => Promise<void>;
  onDeclined: (memberId: string) => unknown;
}

/** The user's invitations and workspaces. Choosing one gets a session in it. */
export function WorkspaceChooser({
  account,
  accountToken,
  currentWorkspaceId,
  confirmChoice,
  onSession,
  onDeclined,
}: WorkspaceChooserProps): ReactNode {
  const { t } = useTranslation('account');
  const client = useApiClient();
  const profile = useNewWorkspace();

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(choice: WorkspaceChoice) {
      if (confirmChoice && !(await confirmChoice())) return;
      await onSession(await requestSession(client, choice, accountToken));
    },
  });
  const declining = useMutation({
    mutationFn: (memberId: string) => declineInvitation(client, memberId, accountToken),
    onSuccess: (_, memberId) => onDeclined(memberId),
    onError: showErrorToast,
  });
  const isBusy = isPending || declining.isPending;
  const acceptingId = isPending && variables.type === 'invitation' ? variables.memberId : null;

  async function createOwnWorkspace(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('workspaces.createTitle'),
      message: t('workspaces.createMessage'),
      confirmLabel: t('workspaces.create'),
    });
    if (isConfirmed) mutate({ type: 'own', profile });
  }

  return (
    <>
      {error && <ErrorBanner error={error} />}
      {account.invitations.map((invitation) => (
        <InvitationCard
          key={invitation.memberId}
          invitation={invitation}
          disabled={isBusy}
          isAccepting={invitation.memberId === acceptingId}
          onAccept={() => mutate({ type: 'invitation', memberId: invitation.memberId })}
          onDecline={() => declining.mutate(invitation.memberId)}
        />
      ))}
      <ListCard aria-busy={isBusy} className={isBusy ? 'pointer-events-none opacity-50' : ''}>
        {account.memberships.map((membership) => {
          const { workspaceId, lineOfWork, role } = membership;
          const isCurrent = workspaceId === currentWorkspaceId;
          return (
            <ListRow
              key={workspaceId}
              icon={LINE_OF_WORK_ICONS[lineOfWork]}
              tone="primary"
              title={formatWorkspaceName(membership)}
              subtitle={t(`roles.${role}`)}
              trailing={isCurrent && <Badge tone="success" label={t('workspaces.current')} />}
              onPress={isCurrent ? undefined : () => mutate({ type: 'membership', workspaceId })}
            />
          );
        })}
        {account.memberships.every(({ role }) => role !== 'owner') && (
          <ListRow icon="add" title={t('workspaces.create')} onPress={createOwnWorkspace} />
        )}
      </ListCard>
    </>
  );
}
