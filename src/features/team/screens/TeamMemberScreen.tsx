import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Badge } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import type { Member, Permission } from '@/domain/records';
import { PersonCard } from '@/features/account/components/PersonCard';
import { useServerChange } from '@/features/account/hooks/useServerChange';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord } from '@/store/hooks';

import { AccessActions, InvitationActions } from '../components/MemberActions';
import { PermissionSwitches } from '../components/PermissionSwitches';
import { getMemberStatus } from '../teamRules';

const STATUS_TONES = { active: 'success', invited: 'warning', deactivated: 'neutral' } as const;

function MemberDetails({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('team');
  const status = getMemberStatus(member);
  const update = useServerChange((client, permissions: Permission[]) =>
    client.patch(`/team/members/${member.id}`, { permissions }),
  );

  return (
    <>
      <PersonCard person={member}>
        <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      </PersonCard>
      {member.active && (
        <PermissionSwitches
          value={update.isPending ? update.variables : member.permissions}
          disabled={update.isPending}
          onChange={(permissions) => update.mutate(permissions, { onError: showErrorToast })}
        />
      )}
      {status === 'invited' ? (
        <InvitationActions member={member} />
      ) : (
        <AccessActions member={member} />
      )}
    </>
  );
}

export function TeamMemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const member = useRecord('members', route.params.memberId);

  // The record is deleted when its invitation is revoked or declined.
  useEffect(() => {
    if (!member) navigation.goBack();
  }, [member, navigation]);

  return (
    <ScrollScreen header={<StackHeader title={t('roles.tech')} />}>
      {member && <MemberDetails member={member} />}
    </ScrollScreen>
  );
}
