import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { useSheetState } from '@/components/ui/useSheetState';
import { ITEM_TYPES } from '@/domain/records';
import { calculateSubtotal } from '@/domain/totals';

import { CatalogPickerSheet } from './CatalogPickerSheet';
import { ItemRow } from './ItemRow';
import { ItemSheet, type ItemSheetMode } from './ItemSheet';
import type { Editor } from '../../Editor';
import { buildItemChange } from '../../draft/draftChanges';
import { createItem } from '../../draft/draftItems';
import type { DraftItem } from '../../draft/orderDraft';
import { useAiFilledIndexes, useDraftField } from '../../hooks/useDraft';
import { DiscountRow } from '../Totals';

export function ItemsSection({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const allItems = useDraftField(editor, 'items');
  const aiFilledIndexes = useAiFilledIndexes(editor);
  const picker = useSheetState<void>();
  const form = useSheetState<{ item: DraftItem; mode: ItemSheetMode }>();

  function saveItem(item: DraftItem): void {
    form.close();
    editor.editFields(buildItemChange(item));
  }

  function removeItem({ id, name }: DraftItem): void {
    const historyBefore = editor.state.getState().history;
    form.close();
    editor.editFields({ field: 'items', id, value: null });
    showToast({
      tone: 'info',
      message: t('items.removed', { name }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => editor.dispatch({ type: 'restoreItem', itemId: id, historyBefore }),
      },
    });
  }

  function startNewItem(name: string): void {
    const id = editor.store.dependencies.generateId();
    picker.close();
    form.open({ item: createItem(editor.draft, { id, name, type: 'service' }), mode: 'create' });
  }

  function startAdding(): void {
    if (editor.store.records.list('catalogItems').length > 0) picker.open();
    else startNewItem('');
  }

  const rows = ITEM_TYPES.flatMap((type) => {
    const items = allItems.filter((item) => item.type === type);
    if (items.length === 0) return [];
    return [
      <View key={type} className="px-3 py-2.5">
        <SectionHeader
          title={t(`items.group.${type}`)}
          trailing={
            items.length > 1 && (
              <Money cents={calculateSubtotal(items)} variant="caption" color="text-muted" />
            )
          }
        />
      </View>,
      ...items.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          aiFilledIndex={aiFilledIndexes.get(item.id)}
          onOpen={(mode) => form.open({ item, mode })}
          onChange={saveItem}
          onRemove={() => removeItem(item)}
        />
      )),
    ];
  });

  return (
    <>
      <ListCard>
        {rows}
        <DiscountRow editor={editor} />
        <AddRow label={t('items.add')} onPress={startAdding} />
      </ListCard>
      <CatalogPickerSheet
        key={`picker-${picker.key}`}
        editor={editor}
        visible={picker.visible}
        onCreate={startNewItem}
        onClose={picker.close}
      />
      {form.value && (
        <ItemSheet
          key={form.key}
          {...form.value}
          visible={form.visible}
          onSubmit={saveItem}
          onRemove={removeItem}
          onClose={form.close}
        />
      )}
    </>
  );
}
