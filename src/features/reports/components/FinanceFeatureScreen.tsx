import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/Screen';
import type { Feature } from '@/domain/plans';
import { SignInRequired } from '@/features/account/components/SignInRequired';
import { FinancePermissionGate } from '@/features/finance/components/FinancePermissionGate';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useFeature, usePermission } from '@/store/hooks';
import { useIsSignedIn } from '@/sync/hooks';

interface FinanceFeatureScreenProps {
  feature: Feature;
  header: ReactNode;
  /** The whole screen, with its own frame. */
  children: ReactNode;
}

/** Shows `children`, or which of the permission, the plan and a session is missing. */
export function FinanceFeatureScreen({
  feature,
  header,
  children,
}: FinanceFeatureScreenProps): ReactNode {
  const hasPermission = usePermission('finance');
  const hasFeature = useFeature(feature);
  const isSignedIn = useIsSignedIn();
  if (hasPermission && hasFeature && isSignedIn) return children;

  return (
    <ScrollScreen header={header}>
      <FinancePermissionGate>
        <FeatureGate feature={feature}>
          <SignInRequired />
        </FeatureGate>
      </FinancePermissionGate>
    </ScrollScreen>
  );
}
