import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetVisibilityProps } from '@/components/common/FormSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CatalogItem } from '@/domain/records';
import { filterByQuery } from '@/domain/search';
import { calculateTotal } from '@/domain/totals';
import { useFormatters } from '@/locales/FormatProvider';

import type { Editor } from '../../Editor';
import { buildQuantityChange } from '../../draft/draftItems';
import { useCatalogByUsage } from '../../hooks/useCatalogByUsage';
import { useDraftField } from '../../hooks/useDraft';
import { SearchResults } from '../SearchResults';

interface CatalogRowProps {
  catalogItem: CatalogItem;
  /** The quantity on the order, when it has the item. */
  quantity?: string;
  onAddQuantity: (amount: number) => void;
}

function CatalogRow({ catalogItem, quantity, onAddQuantity }: CatalogRowProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatMoney, formatQuantity } = useFormatters();
  const { name, type, priceCents } = catalogItem;
  const price = priceCents > 0 ? formatMoney(priceCents) : t('picker.noPrice');

  return (
    <View className={`flex-row items-center ${quantity ? 'bg-primary-fill' : 'bg-surface'}`}>
      <Touchable
        className="flex-1 flex-row items-center gap-3 px-4 py-2.5"
        onPress={() => onAddQuantity(1)}
      >
        <View
          className={`min-h-8 min-w-8 items-center justify-center rounded-full px-1.5 ${quantity ? 'bg-inverse' : 'bg-neutral-fill'}`}
        >
          {quantity ? (
            <Text variant="secondary" weight="bold" color="on-inverse">
              {formatQuantity(quantity)}
            </Text>
          ) : (
            <Icon name="add" color="neutral" />
          )}
        </View>
        <View className="flex-1">
          <Text weight="medium">{name}</Text>
          <Text variant="secondary" color="text-muted">
            {t(`items.type.${type}`)} · {price}
          </Text>
        </View>
      </Touchable>
      {quantity ? (
        <IconButton
          icon="remove-circle-outline"
          label={t('picker.removeOne', { name })}
          className="mr-1"
          onPress={() => onAddQuantity(-1)}
        />
      ) : null}
    </View>
  );
}

interface CatalogPickerSheetProps extends SheetVisibilityProps {
  editor: Editor;
  onCreate: (name: string) => void;
}

/** Stays open while each tap adds one catalog item to the order. */
export function CatalogPickerSheet({
  editor,
  onCreate,
  ...sheetProps
}: CatalogPickerSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const items = useDraftField(editor, 'items');
  const discountCents = useDraftField(editor, 'discountCents');
  const [query, setQuery] = useState('');
  const results = filterByQuery(useCatalogByUsage(), query, ({ name, aliases }) =>
    [name, ...aliases].join(' '),
  );

  function addQuantity(catalogItem: CatalogItem, amount: number): void {
    const { generateId } = editor.store.dependencies;
    editor.editFields(buildQuantityChange(editor.draft, catalogItem, amount, generateId));
    void selectionAsync();
  }

  return (
    <Sheet
      fullHeight
      title={t('picker.title')}
      footer={
        <Button
          label={t('picker.done', { total: formatMoney(calculateTotal(items, discountCents)) })}
          size="large"
          onPress={sheetProps.onClose}
        />
      }
      {...sheetProps}
    >
      <SearchField placeholder={t('picker.search')} value={query} onChangeText={setQuery} />
      <SearchResults
        query={query}
        results={results}
        createLabel={t('items.createTitle')}
        onCreate={() => onCreate(query.trim())}
        renderResult={(catalogItem) => (
          <CatalogRow
            key={catalogItem.id}
            catalogItem={catalogItem}
            quantity={items.find((item) => item.catalogItemId === catalogItem.id)?.qty}
            onAddQuantity={(amount) => addQuantity(catalogItem, amount)}
          />
        )}
      />
    </Sheet>
  );
}
