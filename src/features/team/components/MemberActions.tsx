import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import type { Member } from '@/domain/records';
import { useServerChange } from '@/features/account/hooks/useServerChange';

import { SeatLimitNotice } from './SeatLimitNotice';
import { useSeatUsage } from '../hooks/useSeatUsage';

export function InvitationActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('team');
  const path = `/team/invitations/${member.id}`;
  const revoking = useServerChange((client) => client.delete(path));
  const resending = useServerChange(async (client) => {
    await client.post(`${path}/resend`);
    showToast({ message: t('invite.sent', { email: member.email }) });
  });
  const error = revoking.error ?? resending.error;

  async function revokeInvitation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('revoke.title', { name: member.name }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
      cancelLabel: t('revoke.keep'),
      destructive: true,
    });
    if (isConfirmed) revoking.mutate();
  }

  return (
    <>
      {error && <ErrorBanner error={error} />}
      <Button
        label={t('invite.resend')}
        icon="mail-outline"
        variant="outline"
        loading={resending.isPending}
        onPress={() => resending.mutate()}
      />
      <Button
        label={t('revoke.action')}
        variant="dangerOutline"
        loading={revoking.isPending}
        onPress={revokeInvitation}
      />
    </>
  );
}

export function AccessActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('team');
  const { usedCount, seatCount } = useSeatUsage();
  const { mutate, isPending, error } = useServerChange((client, active: boolean) =>
    client.patch(`/team/members/${member.id}`, { active }),
  );

  async function deactivateMember(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deactivate.title', { name: member.name }),
      message: t('deactivate.message'),
      confirmLabel: t('deactivate.action'),
      destructive: true,
    });
    if (isConfirmed) mutate(false);
  }

  if (!member.active && usedCount >= seatCount) return <SeatLimitNotice compact />;
  return (
    <>
      {error && <ErrorBanner error={error} />}
      {member.active ? (
        <Button
          label={t('deactivate.action')}
          variant="dangerOutline"
          loading={isPending}
          onPress={deactivateMember}
        />
      ) : (
        <Button label={t('reactivate')} loading={isPending} onPress={() => mutate(true)} />
      )}
    </>
  );
}
