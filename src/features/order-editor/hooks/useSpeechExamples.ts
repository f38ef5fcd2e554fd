import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/store/hooks';

import { useCatalogByUsage } from './useCatalogByUsage';
import type { DraftItem } from '../draft/orderDraft';

const EXAMPLE_ITEM_COUNT = 2;

/** Lowers the first letter of an ordinary word, and leaves a name such as "SSD" as it is. */
function formatSpokenName(name: string): string {
  return name.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
}

/** A sentence for a whole job, with the most used items of the catalog when it has prices. */
export function useJobExample(): string {
  const { t } = useTranslation('aiFill');
  const { lineOfWork } = useWorkspace();
  const names = useCatalogByUsage()
    .filter((item) => item.priceCents > 0)
    .slice(0, EXAMPLE_ITEM_COUNT)
    .map((item) => formatSpokenName(item.name));
  const items = names.join(` ${t('examples.and')} `) || t(`examples.items.${lineOfWork}`);
  return t(`examples.job.${lineOfWork}`, { items });
}

/** Corrections of the order's own lines, or a whole job for an order with none. */
export function useSpeechExamples(items: DraftItem[]): string[] {
  const { t } = useTranslation('aiFill');
  const jobExample = useJobExample();
  const pricedItem = items.find((item) => item.priceMissing) ?? items[0];
  if (!pricedItem) return [jobExample];

  const removedItem = items.filter((item) => item !== pricedItem).at(-1) ?? pricedItem;
  return [
    t('examples.price', { name: formatSpokenName(pricedItem.name) }),
    t('examples.remove', { name: formatSpokenName(removedItem.name) }),
    t('examples.discount'),
  ];
}
