import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { PERMISSIONS } from '@/domain/permissions';
import type { Member } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecords } from '@/store/hooks';

import { getMemberStatus, type MemberStatus } from '../teamRules';

export function MemberSection({ status }: { status: MemberStatus }): ReactNode {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const members = useRecords('members').filter((member) => getMemberStatus(member) === status);
  if (members.length === 0) return null;

  function describeMember({ role, email, permissions }: Member): string {
    if (role === 'owner') return t('access.owner');
    if (status !== 'active') return email;
    return t(permissions.length === PERMISSIONS.length ? 'access.full' : 'access.restricted');
  }

  return (
    <Section title={t(`sections.${status}`)}>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={describeMember(member)}
            onPress={
              member.role === 'owner'
                ? undefined
                : () => navigation.navigate('TeamMember', { memberId: member.id })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
