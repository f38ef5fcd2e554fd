import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormField';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { useWorkspace } from '@/store/hooks';

import type { AssetForm, AssetValues } from '../../hooks/useAssetForm';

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
