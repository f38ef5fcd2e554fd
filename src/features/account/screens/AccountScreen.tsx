import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCurrentMember } from '@/store/hooks';
import { useSession } from '@/sync/hooks';

import { NameSheet } from '../components/NameSheet';
import { PersonCard } from '../components/PersonCard';
import { SignInRequired } from '../components/SignInRequired';
import { WorkspacesSection } from '../components/WorkspacesSection';
import { useSessionActions } from '../hooks/useSessionActions';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const session = useSession();
  const member = useCurrentMember();
  const { signOut } = useSessionActions();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <SignInRequired>
        <PersonCard person={member}>
          <Button
            label={t('name.edit')}
            icon="create-outline"
            variant="outline"
            size="small"
            onPress={() => setIsRenaming(true)}
          />
        </PersonCard>
        <WorkspacesSection />
      </SignInRequired>
      {session && (
        <ListCard className="mt-2">
          <ListRow
            icon="log-out-outline"
            title={t('signOut.action')}
            chevron={false}
            onPress={() => signOut().catch(showErrorToast)}
          />
          {session.status === 'active' && (
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </ListCard>
      )}
      <NameSheet visible={isRenaming} onClose={() => setIsRenaming(false)} />
    </ScrollScreen>
  );
}
