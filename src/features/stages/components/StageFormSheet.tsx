import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormActions } from '@/components/common/FormActions';
import { FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import type { Stage } from '@/domain/records';
import { isSameName } from '@/domain/search';
import { usePermission, useRecords, useStore } from '@/store/hooks';

import { getNextPosition } from '../stageRules';

const MAX_NAME_LENGTH = 40;

export type EditedStage = Pick<Stage, 'id' | 'name'>;

/** `stage` has an empty name when it is new. */
export function StageFormSheet({
  stage: { id, name: initialName },
  ...sheetProps
}: SheetVisibilityProps & { stage: EditedStage }): ReactNode {
  const { t } = useTranslation(['stages', 'common']);
  const { dispatch, records } = useStore();
  const stages = useRecords('stages');
  const canDelete = usePermission('deleting');
  const isNew = initialName === '';
  const nameSchema = requiredTextSchema.refine(
    (name) => !stages.some((other) => other.id !== id && isSameName(other.name, name)),
    t('form.duplicateName'),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });

  const saveStage = handleSubmit(({ name }) => {
    const patch = { id, name, position: isNew ? getNextPosition(stages) : undefined };
    return dispatch({ type: 'saveStage', patch }).then(sheetProps.onClose, showErrorToast);
  });

  async function deleteStage(): Promise<void> {
    const count = records.listBy('orders', 'stageId', id).length;
    const isConfirmed = await confirmAction({
      title: t('delete.title', { name: initialName }),
      message: count > 0 ? t('delete.message', { count }) : undefined,
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'deleteStage', id }).then(sheetProps.onClose, showErrorToast);
  }

  return (
    <FormSheet
      title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
      isDirty={formState.isDirty}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoFocus={isNew}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={saveStage}
      />
      <FormActions
        isSaving={formState.isSubmitting}
        onSave={saveStage}
        onDelete={canDelete && !isNew ? deleteStage : undefined}
      />
    </FormSheet>
  );
}
