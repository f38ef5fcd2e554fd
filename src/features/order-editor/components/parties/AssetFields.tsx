import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormField';
import { allowBlank } from '@/components/common/formSchemas';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { formatPlate, normalizePlate } from '@/domain/plate';
import { useWorkspace } from '@/store/hooks';

const formSchema = z
  .object({
    label: z.string().trim(),
    plate: z.string().transform((text) => normalizePlate(text) || null),
    serial: allowBlank(z.string()),
  })
  .refine(({ label, plate, serial }) => label || plate || serial, {
    path: ['label'],
    error: () => translate('validation.required'),
  });

type AssetValues = z.output<typeof formSchema>;
type AssetForm = UseFormReturn<z.input<typeof formSchema>, unknown, AssetValues>;

export function useAssetForm({ label, plate, serial }: AssetValues): AssetForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label, plate: formatPlate(plate ?? ''), serial: serial ?? '' },
  });
}

interface AssetFieldsProps {
  control: AssetForm['control'];
  asset: AssetValues;
  onSubmit: () => void;
}

/** The model, the identifier of the line of work, and any other identifier that `asset` has. */
export function AssetFields({ control, asset, onSubmit }: AssetFieldsProps): ReactNode {
  const { t } = useTranslation('editor');
  const { lineOfWork } = useWorkspace();
  const usualIdentifier = lineOfWork === 'automotive' ? 'plate' : 'serial';
  const identifiers = (['plate', 'serial'] as const).filter(
    (name) => name === usualIdentifier || asset[name],
  );

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('asset.model')}
        placeholder={t(`asset.modelPlaceholder.${lineOfWork}`)}
        autoCapitalize="words"
        autoFocus={asset.label === ''}
        maxLength={MAX_LENGTHS.assetLabel}
      />
      {identifiers.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`asset.${name}`)}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_LENGTHS[name]}
          onSubmitEditing={onSubmit}
        />
      ))}
    </>
  );
}
