import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useLocalValue } from '@/store/useLocalValue';
import { useSession } from '@/sync/hooks';

export const HAS_FILLED_SLOT = { name: 'hasFilled', schema: z.boolean() };

/** What a guest is told about the data that a fill sends. Undefined after the first fill. */
export function useGuestNotice(): string | undefined {
  const { t } = useTranslation('aiFill');
  const session = useSession();
  const [hasFilled] = useLocalValue(HAS_FILLED_SLOT);
  return !session && hasFilled === null ? t('guestNotice') : undefined;
}
