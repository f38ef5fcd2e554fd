import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/common/Illustration';

import type { Account, IssuedSession, SignInResult } from '../accountApi';
import { StepHeading } from './StepHeading';
import { WorkspaceChooser } from './WorkspaceChooser';

interface WorkspaceStepProps {
  result: SignInResult;
  onSession: (session: IssuedSession, account: Account) => Promise<void>;
}

export function WorkspaceStep({ result, onSession }: WorkspaceStepProps): ReactNode {
  const { t } = useTranslation('account');
  const [account, setAccount] = useState(result.account);
  const isInvited = account.invitations.length > 0;

  function removeInvitation(declinedId: string): void {
    const invitations = account.invitations.filter(({ memberId }) => memberId !== declinedId);
    setAccount({ ...account, invitations });
  }

  return (
    <>
      <StepHeading
        picture={<Illustration icon={isInvited ? 'people-outline' : 'storefront-outline'} />}
        title={t(isInvited ? 'invitation.title' : 'workspaces.chooseTitle')}
      >
        {t(isInvited ? 'invitation.message' : 'workspaces.chooseMessage')}
      </StepHeading>
      <WorkspaceChooser
        account={account}
        accountToken={result.accountToken}
        onDeclined={removeInvitation}
        onSession={(session) => onSession(session, account)}
      />
    </>
  );
}
