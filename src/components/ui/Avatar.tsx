import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

import { getInitials } from '@/domain/text';

import { Text } from './Text';
import { TintedView } from './TintedView';

const SIZES = {
  medium: { className: 'h-10 w-10', text: 'secondary' },
  large: { className: 'h-16 w-16', text: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactNode {
  return (
    <TintedView
      aria-hidden
      tone="neutral"
      className={twMerge('items-center justify-center rounded-full', SIZES[size].className)}
    >
      <Text variant={SIZES[size].text} weight="semibold" color="neutral" maxScale={1}>
        {getInitials(name)}
      </Text>
    </TintedView>
  );
}
