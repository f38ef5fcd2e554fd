import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

import { TONES, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactNode {
  const color = TONES[tone].text;

  return (
    <TintedView
      tone={tone}
      className={twMerge(
        'max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1',
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </TintedView>
  );
}
