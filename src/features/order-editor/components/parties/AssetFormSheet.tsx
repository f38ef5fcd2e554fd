import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { useWorkspace } from '@/store/hooks';

import { AssetFields } from './AssetFields';
import { ProposalActions } from './ProposalActions';
import type { DraftAsset } from '../../draft/orderDraft';
import { useAssetForm } from '../../hooks/useAssetForm';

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
  const { control, handleSubmit, formState } = useAssetForm(asset);
  const { isDirty } = formState;
  const submitForm = handleSubmit((fields) =>
    onSubmit(isDirty ? { id: asset.id, ...fields } : asset),
  );

  return (
    <FormSheet title={t(`asset.new.${lineOfWork}`)} isDirty={isDirty} {...sheetProps}>
      <AssetFields control={control} asset={asset} onSubmit={submitForm} />
      <ProposalActions onSearch={onSearch} onSubmit={submitForm} />
    </FormSheet>
  );
}
