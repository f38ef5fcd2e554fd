import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/tokens';

import type { ChecklistState } from '../checklist';

export const CHECKLIST_STATE_STYLES = {
  ok: { icon: 'checkmark', tone: 'success' },
  fail: { icon: 'close', tone: 'danger' },
  na: { icon: 'remove', tone: 'neutral' },
} as const satisfies Record<ChecklistState, { icon: IconName; tone: Tone }>;
