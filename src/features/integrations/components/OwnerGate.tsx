import type { ComponentProps, ReactNode } from 'react';

import { OwnerRequired } from '@/features/account/components/OwnerRequired';
import { SignInRequired } from '@/features/account/components/SignInRequired';
import { useCurrentMember } from '@/store/hooks';

/** Shows its children to a signed-in owner. */
export function OwnerGate({
  children,
  ...props
}: ComponentProps<typeof SignInRequired>): ReactNode {
  const isOwner = useCurrentMember().role === 'owner';

  return <SignInRequired {...props}>{isOwner ? children : <OwnerRequired />}</SignInRequired>;
}
