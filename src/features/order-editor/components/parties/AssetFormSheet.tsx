import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormField';
import { allowBlank } from '@/components/common/formSchemas';
import { formatPlate, normalizePlate } from '@/domain/plate';
import { useWorkspace } from '@/store/hooks';

import { ProposalActions } from './ProposalActions';
import type { DraftAsset } from '../../draft/orderDraft';
import { FormSheet, type SheetVisibilityProps } from '../FormSheet';

const MAX_LENGTHS = { label: 200, plate: 20, serial: 100 };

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

interface AssetFormSheetProps extends SheetVisibilityProps {
  asset: DraftAsset;
  /** Receives `asset` itself when nothing was typed. */
  onSubmit: (asset: DraftAsset) => void;
  onSearch: () => void;
}

export function AssetFormSheet({
  asset,
  onSubmit,
  onSearch,
  ...sheetProps
}: AssetFormSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const { lineOfWork } = useWorkspace();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: asset.label,
      plate: formatPlate(asset.plate ?? ''),
      serial: asset.serial ?? '',
    },
  });
  const submitForm = handleSubmit((fields) =>
    onSubmit(isDirty ? { id: asset.id, ...fields } : asset),
  );
  const usualIdentifier = lineOfWork === 'automotive' ? 'plate' : 'serial';
  const identifiers = (['plate', 'serial'] as const).filter(
    (name) => name === usualIdentifier || asset[name],
  );

  return (
    <FormSheet title={t(`asset.new.${lineOfWork}`)} isDirty={isDirty} {...sheetProps}>
      <FormTextField
        control={control}
        name="label"
        label={t('asset.model')}
        placeholder={t(`asset.modelPlaceholder.${lineOfWork}`)}
        autoCapitalize="words"
        autoFocus={asset.label === ''}
        maxLength={MAX_LENGTHS.label}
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
          onSubmitEditing={submitForm}
        />
      ))}
      <ProposalActions onSearch={onSearch} onSubmit={submitForm} />
    </FormSheet>
  );
}
