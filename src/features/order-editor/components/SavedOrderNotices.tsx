import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/Toast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePermission, useRecord, useRecords, useRecordsBy, useStore } from '@/store/hooks';
import { useLocalValue } from '@/store/useLocalValue';

import { listCatalogSuggestions } from '../catalogLearning';
import { hasDraftChanges, hasUnsavedWork } from '../draft/editorState';
import { DRAFTS_SLOT } from '../draftStorage';
import { useLastSavedOrderId } from '../hooks/useLastSavedOrderId';

function CatalogSuggestionBanner({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('editor');
  const { dispatch, dependencies } = useStore();
  const items = useRecordsBy('orderItems', 'orderId', orderId);
  const assetLabel = useRecord('assets', useRecord('orders', orderId)?.assetId)?.label ?? '';
  const catalog = useRecords('catalogItems');
  const suggestions = useMemo(
    () => listCatalogSuggestions(items, assetLabel, catalog),
    [items, assetLabel, catalog],
  );
  const count = suggestions.length;

  const { mutate: addToCatalog, isPending } = useMutation({
    async mutationFn() {
      for (const { id, ...fields } of suggestions) {
        await dispatch({
          type: 'saveCatalogItem',
          patch: { id: id ?? dependencies.generateId(), ...fields },
        });
      }
      showToast({ message: t('catalogSuggestion.added', { count }) });
    },
    onError: showErrorToast,
  });
  if (count === 0) return null;

  return (
    <Banner
      tone="info"
      icon="pricetags"
      title={t('catalogSuggestion.title', { count })}
      message={suggestions.map(({ name }) => name).join(', ')}
      actions={[
        { label: t('catalogSuggestion.add'), loading: isPending, onPress: () => addToCatalog() },
        {
          label: t('catalogSuggestion.dismiss'),
          variant: 'plain',
          onPress: () => useLastSavedOrderId.setState(null),
        },
      ]}
    />
  );
}

function UnfinishedEditBanner({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const [states] = useLocalValue(DRAFTS_SLOT);
  const state = states?.find((other) => other.orderId === orderId && !other.isNewOrder);
  if (!state || !hasUnsavedWork(state)) return null;
  const kind = hasDraftChanges(state) ? 'edit' : 'capture';

  return (
    <Banner
      tone="warning"
      icon="time"
      title={t(`unfinished.${kind}.title`)}
      message={t(`unfinished.${kind}.message`)}
      actions={[
        {
          label: t('common:actions.continue'),
          onPress: () => navigation.navigate('OrderEditor', { orderId }),
        },
      ]}
    />
  );
}

/** What the editor left for Order detail: prices to add to the catalog, or unfinished work. */
export function SavedOrderNotices({ orderId }: { orderId: string }): ReactNode {
  const isFocused = useIsFocused();
  const isLastSaved = useLastSavedOrderId() === orderId;
  const canEditPrices = usePermission('price_edits');

  return (
    <>
      {isFocused && <UnfinishedEditBanner orderId={orderId} />}
      {isLastSaved && canEditPrices && <CatalogSuggestionBanner orderId={orderId} />}
    </>
  );
}
