import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWorkspace } from '@/store/hooks';

import { WorkspaceChooser } from './WorkspaceChooser';
import { useAccount } from '../hooks/useAccount';
import { useSessionActions } from '../hooks/useSessionActions';

export function WorkspacesSection(): ReactNode {
  const { t } = useTranslation('account');
  const workspace = useWorkspace();
  const { confirmSwitch, switchSession } = useSessionActions();
  const query = useAccount();

  return (
    <Section title={t('workspaces.title')}>
      {query.isPending && <SkeletonList rowCount={1} />}
      {query.error && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      {query.data && (
        <WorkspaceChooser
          account={query.data}
          currentWorkspaceId={workspace.id}
          confirmChoice={confirmSwitch}
          onSession={switchSession}
          onDeclined={() => query.refetch()}
        />
      )}
    </Section>
  );
}
