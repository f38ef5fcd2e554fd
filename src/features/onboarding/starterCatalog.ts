import { t } from 'i18next';

import { ITEM_TYPES, type ItemType, type LineOfWork } from '@/domain/records';
import type { Store } from '@/store/Store';

/** Common item names of a line of work. They have no price: only the user sets one. */
export function listStarterItems(lineOfWork: LineOfWork): { type: ItemType; name: string }[] {
  return ITEM_TYPES.flatMap((type) =>
    t(`starterItems.${lineOfWork}.${type}`, { ns: 'onboarding' })
      .split(', ')
      .map((name) => ({ type, name })),
  );
}

export async function addStarterItems(store: Store, lineOfWork: LineOfWork): Promise<void> {
  for (const item of listStarterItems(lineOfWork)) {
    const id = store.dependencies.generateId();
    await store.dispatch({ type: 'saveCatalogItem', patch: { id, priceCents: 0, ...item } });
  }
}
