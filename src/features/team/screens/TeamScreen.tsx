import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { OwnerRequired } from '@/features/account/components/OwnerRequired';
import { SignInRequired } from '@/features/account/components/SignInRequired';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner, useRecords } from '@/store/hooks';
import { useIsSignedIn } from '@/sync/hooks';

import { MemberSection } from '../components/MemberSection';
import { SeatLimitNotice } from '../components/SeatLimitNotice';
import { SeatsCard } from '../components/SeatsCard';
import { useSeatUsage } from '../hooks/useSeatUsage';
import { MEMBER_STATUSES } from '../teamRules';

function TeamList(): ReactNode {
  const { seatCount } = useSeatUsage();
  const memberCount = useRecords('members').length;
  if (seatCount === 1 && memberCount === 1) return <SeatLimitNotice />;

  return (
    <>
      <SeatsCard />
      <SeatLimitNotice compact />
      {MEMBER_STATUSES.map((status) => (
        <MemberSection key={status} status={status} />
      ))}
    </>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();
  const isSignedIn = useIsSignedIn();
  const { usedCount, seatCount } = useSeatUsage();
  const canInvite = isSignedIn && isOwner && usedCount < seatCount;

  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} />}
      footer={
        canInvite && (
          <Button
            label={t('invite.title')}
            icon="person-add-outline"
            size="large"
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      <SignInRequired icon="people-outline" message={t('signInMessage')}>
        {isOwner ? <TeamList /> : <OwnerRequired />}
      </SignInRequired>
    </ScrollScreen>
  );
}
