import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import type { Membership } from '../accountApi';
import { formatWorkspaceName } from '../workspaceName';

interface InvitationCardProps {
  invitation: Membership;
  disabled: boolean;
  isAccepting: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function InvitationCard({
  invitation,
  disabled,
  isAccepting,
  onAccept,
  onDecline,
}: InvitationCardProps): ReactNode {
  const { t } = useTranslation('account');
  const { ownerName } = invitation;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('invitation.declineTitle'),
      message: t('invitation.declineMessage', { ownerName }),
      confirmLabel: t('invitation.decline'),
      destructive: true,
    });
    if (isConfirmed) onDecline();
  }

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={LINE_OF_WORK_ICONS[invitation.lineOfWork]} tone="primary" />
        <View className="flex-1">
          <Text variant="heading">{formatWorkspaceName(invitation)}</Text>
          <Text variant="secondary" color="text-muted">
            {t('invitation.from', { ownerName })}
          </Text>
        </View>
      </View>
      <Row>
        <Button
          label={t('invitation.decline')}
          variant="outline"
          disabled={disabled}
          onPress={confirmDecline}
        />
        <Button
          label={t('invitation.accept')}
          className="shrink grow"
          disabled={disabled}
          loading={isAccepting}
          onPress={onAccept}
        />
      </Row>
    </Card>
  );
}
