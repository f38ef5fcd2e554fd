import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { TONES, type Tone } from '@/theme/tokens';

// The footer is fixed, so larger text would leave no room for the plans.
export const MAX_FOOTER_TEXT_SCALE = 1.3;

interface FooterNoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
}

export function FooterNotice({ tone, icon, message }: FooterNoticeProps): ReactNode {
  return (
    <TintedView
      tone={tone}
      aria-live="polite"
      className="min-h-14 flex-row items-center gap-3 rounded-2xl px-4 py-2"
    >
      <Icon name={icon} color={TONES[tone].text} />
      <Text variant="secondary" weight="medium" maxScale={MAX_FOOTER_TEXT_SCALE} className="flex-1">
        {message}
      </Text>
    </TintedView>
  );
}
