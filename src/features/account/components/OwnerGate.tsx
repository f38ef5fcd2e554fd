import type { ComponentProps, ReactNode } from 'react';

import { useIsOwner } from '@/store/hooks';

import { OwnerRequired } from './OwnerRequired';
import { SignInRequired } from './SignInRequired';

/** Shows its children to a signed-in owner. */
export function OwnerGate({
  children,
  ...props
}: ComponentProps<typeof SignInRequired>): ReactNode {
  const isOwner = useIsOwner();

  return <SignInRequired {...props}>{isOwner ? children : <OwnerRequired />}</SignInRequired>;
}
