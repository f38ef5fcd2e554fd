import { t } from 'i18next';
import { z } from 'zod';

import { moneySchema } from '@/components/common/formSchemas';
import type { Formatters } from '@/locales/formatters';

/** A typed amount, from one cent to `balanceCents`. */
export function createAmountSchema(
  balanceCents: number,
  { formatMoney }: Formatters,
): z.ZodType<number, string> {
  return moneySchema.pipe(
    z
      .number()
      .positive(t('finance:amount.zero'))
      .max(balanceCents, t('finance:amount.exceedsBalance', { amount: formatMoney(balanceCents) })),
  );
}
