import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { allowBlank } from '@/components/common/formSchemas';
import { formatPlate, normalizePlate } from '@/domain/plate';

const formSchema = z
  .object({
    label: z.string().trim(),
    plate: z.string().transform((text) => normalizePlate(text) || null),
    serial: allowBlank(z.string()),
  })
  .refine(({ label, plate, serial }) => label || plate || serial, {
    path: ['label'],
    error: () => t('validation.required'),
  });

export type AssetValues = z.output<typeof formSchema>;
export type AssetForm = UseFormReturn<z.input<typeof formSchema>, unknown, AssetValues>;

export function useAssetForm({ label, plate, serial }: AssetValues): AssetForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label, plate: formatPlate(plate ?? ''), serial: serial ?? '' },
  });
}
