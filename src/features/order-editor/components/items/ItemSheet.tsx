import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FormMoneyField, FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { LabeledValue } from '@/components/common/LabeledValue';
import { Money } from '@/components/common/Money';
import {
  allowBlank,
  moneySchema,
  quantitySchema,
  requiredTextSchema,
} from '@/components/common/formSchemas';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { calculateLineTotal, parseMoney, parseQuantity } from '@/domain/money';
import { ITEM_TYPES, type CatalogItem } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import type { Formatters } from '@/locales/formatters';
import { usePermission } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { CatalogSuggestionChips } from './CatalogSuggestionChips';
import { QuantityField } from './QuantityField';
import { assignCatalogItem, setItemPrice } from '../../draft/draftItems';
import type { DraftItem } from '../../draft/orderDraft';

const formSchema = z.object({
  name: requiredTextSchema,
  type: z.enum(ITEM_TYPES),
  qty: quantitySchema,
  price: allowBlank(moneySchema),
});

function getFormValues(item: DraftItem, formatters: Formatters): z.input<typeof formSchema> {
  return {
    name: item.name,
    type: item.type,
    qty: formatters.formatQuantity(item.qty),
    price: item.priceMissing ? '' : formatters.formatAmount(item.unitPriceCents),
  };
}

/** `price` shows only the price, with the keypad open. */
export type ItemSheetMode = 'create' | 'edit' | 'price';

interface ItemSheetProps extends SheetVisibilityProps {
  item: DraftItem;
  mode: ItemSheetMode;
  onSubmit: (item: DraftItem) => void;
  onRemove: (item: DraftItem) => void;
}

export function ItemSheet({
  item,
  mode,
  onSubmit,
  onRemove,
  ...sheetProps
}: ItemSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const formatters = useFormatters();
  const canEditPrices = usePermission('price_edits');
  const fieldClassName = useTheme().isLargeText ? 'w-full' : 'flex-1';
  const [baseItem, setBaseItem] = useState(item);
  const { control, handleSubmit, formState, setValue, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues(item, formatters),
  });
  const [name, type, qty, price] = useWatch({ control, name: ['name', 'type', 'qty', 'price'] });
  const isDirty = formState.isDirty || baseItem !== item;

  // An untouched form is not a manual edit, so the line stays AI-filled.
  const submitForm = handleSubmit(({ price: unitPriceCents, ...fields }) =>
    isDirty || mode === 'create'
      ? onSubmit(setItemPrice({ ...baseItem, ...fields, candidateIds: undefined }, unitPriceCents))
      : sheetProps.onClose(),
  );

  function pickCatalogItem(catalogItem: CatalogItem): void {
    const assignedItem = assignCatalogItem(item, catalogItem);
    setBaseItem(assignedItem);
    reset({ ...getFormValues(assignedItem, formatters), qty });
  }

  return (
    <FormSheet
      title={mode === 'price' ? item.name : t(`items.${mode}Title`)}
      isDirty={isDirty}
      {...sheetProps}
    >
      {mode !== 'price' && (
        <>
          <SegmentedControl
            label={t('items.typeLabel')}
            options={ITEM_TYPES.map((value) => ({ value, label: t(`items.type.${value}`) }))}
            value={type}
            onChange={(value) => setValue('type', value, { shouldDirty: true })}
          />
          <View className="gap-2">
            <FormTextField
              control={control}
              name="name"
              label={t('items.name')}
              autoFocus={item.name === ''}
              maxLength={MAX_LENGTHS.itemName}
            />
            {(name !== baseItem.name || !baseItem.catalogItemId) && (
              <CatalogSuggestionChips query={name} onPick={pickCatalogItem} />
            )}
          </View>
        </>
      )}
      <View className="flex-row flex-wrap gap-3">
        {mode !== 'price' && (
          <QuantityField
            unit={baseItem.unit}
            className={fieldClassName}
            value={qty}
            error={formState.errors.qty?.message}
            onChange={(text) =>
              setValue('qty', text, { shouldDirty: true, shouldValidate: formState.isSubmitted })
            }
          />
        )}
        <FormMoneyField
          control={control}
          name="price"
          label={t('items.unitPrice')}
          hint={canEditPrices ? undefined : t('items.priceLocked')}
          editable={canEditPrices}
          autoFocus={canEditPrices && mode !== 'edit' && item.name !== ''}
          className={fieldClassName}
          onSubmitEditing={submitForm}
        />
      </View>
      <LabeledValue label={t('items.lineTotal')}>
        <Money
          cents={calculateLineTotal(parseQuantity(qty) ?? '0', parseMoney(price) ?? 0)}
          variant="heading"
        />
      </LabeledValue>
      <Row>
        {mode === 'edit' && (
          <Button
            label={t('common:actions.remove')}
            variant="dangerOutline"
            size="large"
            onPress={() => onRemove(item)}
          />
        )}
        <Button
          label={t(mode === 'create' ? 'common:actions.add' : 'common:actions.done')}
          size="large"
          className="grow"
          onPress={submitForm}
        />
      </Row>
    </FormSheet>
  );
}
