import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FormMoneyField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { moneySchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DEFAULT_UNIT, type CatalogItem } from '@/domain/records';
import { useDispatch } from '@/store/hooks';

const formSchema = z.object({ priceCents: moneySchema });

/** Asks for the price of each of `items` in turn. One input serves all, so the keypad stays open. */
export function PricingSheet({
  items,
  ...sheetProps
}: SheetVisibilityProps & { items: readonly CatalogItem[] }): ReactNode {
  const { t } = useTranslation(['catalog', 'orders', 'common']);
  const dispatch = useDispatch();
  const [index, setIndex] = useState(0);
  const { control, handleSubmit, resetField, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { priceCents: '' },
    reValidateMode: 'onSubmit',
  });
  const item = items[index];
  if (!item) return null;

  const isLast = index === items.length - 1;
  const { id, name, type, unit } = item;

  function showNextItem(): void {
    if (isLast) return sheetProps.onClose();
    setIndex(index + 1);
    resetField('priceCents');
    setFocus('priceCents');
  }

  const savePrice = handleSubmit(({ priceCents }) =>
    dispatch({ type: 'saveCatalogItem', patch: { id, priceCents } }).then(
      showNextItem,
      showErrorToast,
    ),
  );

  return (
    <FormSheet title={t('pricing.action')} isDirty={formState.isDirty} {...sheetProps}>
      <View aria-live="polite">
        <Text variant="secondary" color="text-muted">
          {t(`orders:items.types.${type}`)} ·{' '}
          {t('pricing.progress', { position: index + 1, itemCount: items.length })}
        </Text>
        <Text variant="title">{name}</Text>
      </View>
      <FormMoneyField
        control={control}
        name="priceCents"
        label={t('form.price')}
        hint={unit && unit !== DEFAULT_UNIT ? t('perUnit', { unit }) : undefined}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={savePrice}
      />
      <Row>
        <Button label={t('pricing.skip')} variant="outline" size="large" onPress={showNextItem} />
        <Button
          label={t(isLast ? 'common:actions.save' : 'pricing.saveAndContinue')}
          loading={formState.isSubmitting}
          size="large"
          className="grow"
          onPress={savePrice}
        />
      </Row>
    </FormSheet>
  );
}
