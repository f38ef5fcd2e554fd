import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/common/FormActions';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { pickChangedFields } from '@/domain/patches';
import { formatPlate } from '@/domain/plate';
import type { Asset } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { AssetFields } from '@/features/order-editor/components/parties/AssetFields';
import { useAssetForm } from '@/features/order-editor/hooks/useAssetForm';
import { usePermission, useStore, useWorkspace } from '@/store/hooks';

import { findDuplicateAsset } from '../duplicates';

export type EditedAsset = Pick<Asset, 'id' | 'customerId' | 'label' | 'plate' | 'serial'> & {
  isNew?: boolean;
};

export function AssetSheet({
  asset,
  ...sheetProps
}: SheetVisibilityProps & { asset: EditedAsset }): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { dispatch, records } = useStore();
  const { lineOfWork } = useWorkspace();
  const canDelete = usePermission('deleting') && !asset.isNew;
  const { control, handleSubmit, formState } = useAssetForm(asset);

  function confirmDuplicate({ customerId, label, plate, serial }: Asset): Promise<boolean> {
    const details = [
      label,
      plate ? formatPlate(plate) : serial,
      records.get('customers', customerId)?.name,
    ];
    const isTransfer = asset.isNew && customerId !== asset.customerId;
    return confirmAction({
      title: t(`assets.duplicate.${lineOfWork}`),
      message: joinDetails(details),
      confirmLabel: t(isTransfer ? 'assets.transfer' : 'assets.saveAnyway'),
    });
  }

  const saveAsset = handleSubmit(async (fields) => {
    const changes = pickChangedFields(asset, fields);
    const duplicate = findDuplicateAsset(records, { id: asset.id, ...changes });
    if (duplicate && !(await confirmDuplicate(duplicate))) return;

    // A plate or a serial identifies one owner, so adding a known asset moves it to this customer.
    const patch = asset.isNew
      ? { id: duplicate?.id ?? asset.id, customerId: asset.customerId, ...changes }
      : { id: asset.id, ...changes };
    await dispatch({ type: 'saveAsset', patch }).then(sheetProps.onClose, showErrorToast);
  });

  async function deleteAsset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('assets.deleteTitle', { name: asset.label || asset.plate || asset.serial }),
      message: t('assets.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'deleteAsset', id: asset.id }).then(sheetProps.onClose, showErrorToast);
  }

  return (
    <FormSheet title={t(`common:asset.${lineOfWork}`)} isDirty={formState.isDirty} {...sheetProps}>
      <AssetFields control={control} asset={asset} onSubmit={saveAsset} />
      <FormActions
        isSaving={formState.isSubmitting}
        onSave={saveAsset}
        onDelete={canDelete ? deleteAsset : undefined}
      />
    </FormSheet>
  );
}
