import { t } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { ChoiceOption } from '@/components/ui/choice';
import type { PaymentMethod } from '@/domain/records';

export const PIX_CURRENCY = 'BRL';

/** `link` is missing: only the confirmation of a payment request records it. */
export const SELECTABLE_METHODS = ['pix', 'cash', 'card', 'transfer'] as const;
export type SelectableMethod = (typeof SELECTABLE_METHODS)[number];

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  pix: 'qr-code-outline',
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal',
  link: 'link-outline',
};

export function listMethodOptions(): Required<ChoiceOption<SelectableMethod>>[] {
  return SELECTABLE_METHODS.map((value) => ({
    value,
    label: t(`finance:methods.${value}`),
    icon: METHOD_ICONS[value],
  }));
}

/** A payment through the link is a Pix. */
export function getSelectableMethod(method: PaymentMethod): SelectableMethod {
  return method === 'link' ? 'pix' : method;
}
