import type { ReactNode } from 'react';

import { TONES, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { TintedView } from './TintedView';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <TintedView tone={tone} className="h-10 w-10 items-center justify-center rounded-[14px]">
      <Icon name={icon} color={TONES[tone].text} />
    </TintedView>
  );
}
