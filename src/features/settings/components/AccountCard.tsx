import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCurrentMember } from '@/store/hooks';
import { useSession } from '@/sync/hooks';

export function AccountCard(): ReactNode {
  const { t } = useTranslation(['account', 'settings']);
  const navigation = useAppNavigation();
  const session = useSession();
  const member = useCurrentMember();

  if (!session) {
    return (
      <Card className="gap-1">
        <Text variant="heading">{t('settings:guestTitle')}</Text>
        <Text variant="secondary" color="text-muted">
          {t('signIn.tagline')}
        </Text>
        <Button
          label={t('signIn.action')}
          className="mt-3"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={member.name || session.email} />}
        title={t('title')}
        subtitle={session.email}
        truncateSubtitle
        onPress={() => navigation.navigate('Account')}
      />
    </ListCard>
  );
}
