import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FormActions } from '@/components/common/FormActions';
import { FormMoneyField, FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { allowBlank, moneySchema, requiredTextSchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { pickChangedFields } from '@/domain/patches';
import { ITEM_TYPES, type CatalogItem, type ItemType } from '@/domain/records';
import { isSameName } from '@/domain/search';
import { useFormatters } from '@/locales/FormatProvider';
import { useDispatch, usePermission, useRecord, useRecords } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { AliasChips } from './AliasChips';
import { listAliases, removeAliases, type Alias } from '../catalogList';
import { useDeleteCatalogItem } from '../hooks/useDeleteCatalogItem';

const formSchema = z.object({
  type: z.custom<ItemType>(),
  name: requiredTextSchema,
  priceCents: allowBlank(moneySchema).transform((cents) => cents ?? 0),
  unit: z.string().trim(),
});

type ItemFields = z.output<typeof formSchema>;
export type EditedItem = ItemFields & { id: string; isNew?: boolean };

/** Two items of one type and name would make every fill of that name ambiguous. */
function addsDuplicate(
  fields: ItemFields,
  original: EditedItem,
  catalog: readonly CatalogItem[],
): boolean {
  const matches = catalog.filter(
    ({ type, name }) => type === fields.type && isSameName(name, fields.name),
  );
  return matches.length > 0 && !matches.some(({ id }) => id === original.id);
}

export function CatalogItemSheet({
  item,
  ...sheetProps
}: SheetVisibilityProps & { item: EditedItem }): ReactNode {
  const { t } = useTranslation(['catalog', 'orders']);
  const { isLargeText } = useTheme();
  const { formatAmount } = useFormatters();
  const dispatch = useDispatch();
  const deleteCatalogItem = useDeleteCatalogItem();
  const canEditPrices = usePermission('price_edits');
  const canDelete = usePermission('deleting') && !item.isNew;
  const catalog = useRecords('catalogItems');
  const storedItem = useRecord('catalogItems', item.id);
  const [removedAliases, setRemovedAliases] = useState<Alias[]>([]);
  const keptAliases = storedItem && removeAliases(storedItem, removedAliases);

  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(
      formSchema.refine((fields) => !addsDuplicate(fields, item, catalog), {
        path: ['name'],
        error: t('form.duplicateName'),
      }),
    ),
    defaultValues: {
      type: item.type,
      name: item.name,
      priceCents: item.priceCents > 0 ? formatAmount(item.priceCents) : '',
      unit: item.unit,
    },
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;

  const saveItem = handleSubmit((fields) => {
    const patch = {
      id: item.id,
      ...(item.isNew ? fields : pickChangedFields(item, fields)),
      ...(removedAliases.length > 0 && keptAliases),
    };
    return dispatch({ type: 'saveCatalogItem', patch }).then(sheetProps.onClose, showErrorToast);
  });

  async function deleteItem(): Promise<void> {
    const isDeleted = storedItem && (await deleteCatalogItem(storedItem).catch(showErrorToast));
    if (isDeleted) sheetProps.onClose();
  }

  return (
    <FormSheet
      title={t(item.isNew ? 'form.newTitle' : 'form.editTitle')}
      isDirty={formState.isDirty || removedAliases.length > 0}
      {...sheetProps}
    >
      <SegmentedControl
        label={t('form.type')}
        options={ITEM_TYPES.map((value) => ({ value, label: t(`orders:items.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoFocus={item.name === ''}
        maxLength={MAX_LENGTHS.itemName}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(canEditPrices ? 'priceCents' : 'unit')}
      />
      <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
        <FormMoneyField
          control={control}
          name="priceCents"
          label={t('form.price')}
          hint={canEditPrices ? undefined : t('form.priceLocked')}
          editable={canEditPrices}
          autoFocus={canEditPrices && item.name !== '' && item.priceCents === 0}
          className={isLargeText ? undefined : 'flex-1'}
          onSubmitEditing={saveItem}
        />
        <FormTextField
          control={control}
          name="unit"
          label={t('form.unit')}
          placeholder={t('form.unitPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={MAX_LENGTHS.unit}
          className={isLargeText ? undefined : 'w-24'}
          onSubmitEditing={saveItem}
        />
      </View>
      <AliasChips
        aliases={keptAliases ? listAliases(keptAliases) : []}
        onRemove={(alias) => setRemovedAliases([...removedAliases, alias])}
      />
      <FormActions
        isSaving={formState.isSubmitting}
        onSave={saveItem}
        onDelete={canDelete ? deleteItem : undefined}
      />
    </FormSheet>
  );
}
