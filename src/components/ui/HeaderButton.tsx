import type { ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
  onPress: () => void;
}

/** A header's labelled action. With large text it shows only its icon. */
export function HeaderButton({ variant = 'inverse', ...props }: HeaderButtonProps): ReactNode {
  return useTheme().isLargeText ? (
    <IconButton variant={variant} className="mr-2" {...props} />
  ) : (
    <Button variant={variant} size="small" className="mr-2" {...props} />
  );
}
