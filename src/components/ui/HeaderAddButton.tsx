import type { ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { IconButton } from './IconButton';

/** A header's button that adds to the screen's list. With large text it shows only its icon. */
export function HeaderAddButton(props: { label: string; onPress: () => void }): ReactNode {
  return useTheme().isLargeText ? (
    <IconButton icon="add" variant="inverse" className="mr-2" {...props} />
  ) : (
    <Button icon="add" variant="inverse" size="small" className="mr-2" {...props} />
  );
}
