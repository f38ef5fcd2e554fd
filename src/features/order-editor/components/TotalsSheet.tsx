import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FormMoneyField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { LabeledValue } from '@/components/common/LabeledValue';
import { Money } from '@/components/common/Money';
import { allowBlank, moneySchema } from '@/components/common/formSchemas';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { parseMoney } from '@/domain/money';
import { useFormatters } from '@/locales/FormatProvider';
import { usePermission } from '@/store/hooks';

const DISCOUNT_PERCENTAGES = [5, 10, 15, 20];

const formSchema = z.object({ discount: allowBlank(moneySchema) });

interface TotalsSheetProps extends SheetVisibilityProps {
  subtotalCents: number;
  discountCents: number;
  onSubmit: (discountCents: number) => void;
}

export function TotalsSheet({
  subtotalCents,
  discountCents,
  onSubmit,
  ...sheetProps
}: TotalsSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { formatAmount } = useFormatters();
  const canEditPrices = usePermission('price_edits');
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { discount: discountCents > 0 ? formatAmount(discountCents) : '' },
  });
  const typedCents = parseMoney(useWatch({ control, name: 'discount' })) ?? 0;
  const excessHint = typedCents > subtotalCents ? t('totals.discountAboveSubtotal') : undefined;
  const submitForm = handleSubmit(({ discount }) => onSubmit(discount ?? 0));

  function applyPercentage(percentage: number): void {
    const amount = formatAmount(Math.round((subtotalCents * percentage) / 100));
    setValue('discount', amount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet title={t('totals.title')} isDirty={formState.isDirty} {...sheetProps}>
      <LabeledValue label={t('totals.subtotal')}>
        <Money cents={subtotalCents} />
      </LabeledValue>
      <View className="gap-2">
        <FormMoneyField
          control={control}
          name="discount"
          label={t('totals.discount')}
          hint={canEditPrices ? excessHint : t('items.priceLocked')}
          editable={canEditPrices}
          onSubmitEditing={submitForm}
        />
        {canEditPrices && subtotalCents > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {DISCOUNT_PERCENTAGES.map((percentage) => (
              <Chip
                key={percentage}
                label={`${percentage}%`}
                onPress={() => applyPercentage(percentage)}
              />
            ))}
          </View>
        )}
      </View>
      <Divider />
      <LabeledValue label={t('totals.total')}>
        <Money cents={Math.max(0, subtotalCents - typedCents)} variant="title" weight="bold" />
      </LabeledValue>
      <Button label={t('common:actions.done')} size="large" onPress={submitForm} />
    </FormSheet>
  );
}
