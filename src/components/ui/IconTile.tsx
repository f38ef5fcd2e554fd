import type { ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeProvider';
import { TONES, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { TintedView } from './TintedView';

/** The icon at the start of a row. With large text it is left out, so that long words fit. */
export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactNode {
  if (useTheme().isLargeText) return null;

  return (
    <TintedView tone={tone} className="h-10 w-10 items-center justify-center rounded-[14px]">
      <Icon name={icon} color={TONES[tone].text} />
    </TintedView>
  );
}
