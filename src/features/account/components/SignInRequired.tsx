import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSession } from '@/sync/hooks';

interface SignInRequiredProps {
  icon?: IconName;
  /** What an account gives on this screen. */
  message?: string;
  children?: ReactNode;
}

/** Shows its children with an active session, and otherwise a state that leads to sign-in. */
export function SignInRequired({
  icon = 'person-outline',
  message,
  children,
}: SignInRequiredProps): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const status = useSession()?.status ?? 'guest';
  if (status === 'active') return children;

  return (
    <EmptyState
      icon={icon}
      title={t(`required.${status}.title`)}
      message={(status === 'guest' && message) || t(`required.${status}.message`)}
      action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
