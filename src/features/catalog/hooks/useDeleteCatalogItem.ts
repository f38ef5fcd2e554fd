import { t } from 'i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import type { CatalogItem } from '@/domain/records';
import { useDispatch, useGenerateId, usePermission } from '@/store/hooks';

/**
 * Returns the function that deletes an item and offers Undo. It resolves to whether it deleted.
 * A member who may not write the item's price cannot restore it, and is asked first instead.
 */
export function useDeleteCatalogItem(): (item: CatalogItem) => Promise<boolean> {
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const canEditPrices = usePermission('price_edits');

  function restoreItem({ type, name, priceCents, unit, aliases, assetAliases }: CatalogItem): void {
    // The server rejects a write to a deleted id.
    const patch = { id: generateId(), type, name, priceCents, unit, aliases, assetAliases };
    dispatch({ type: 'saveCatalogItem', patch }).catch(showErrorToast);
  }

  return async (item) => {
    const { id, name } = item;
    const canRestore = canEditPrices || item.priceCents === 0;
    const isConfirmed =
      canRestore ||
      (await confirmAction({
        title: t('catalog:delete.title', { name }),
        message: t('catalog:delete.message'),
        confirmLabel: t('actions.delete'),
        destructive: true,
      }));
    if (!isConfirmed) return false;

    await dispatch({ type: 'deleteCatalogItem', id });
    const undoAction = { label: t('actions.undo'), onPress: () => restoreItem(item) };
    showToast({
      message: t('catalog:delete.done', { name }),
      action: canRestore ? undoAction : undefined,
    });
    return true;
  };
}
