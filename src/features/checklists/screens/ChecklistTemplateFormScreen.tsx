import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { t as translate } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormField';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useDiscardConfirmation } from '@/components/common/useDiscardConfirmation';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { useDispatch, useGenerateId, usePermission, useRecord } from '@/store/hooks';

import { parseChecklistItems } from '../checklist';

const VISIBLE_LINE_COUNT = 12;

const templateSchema = z.object({
  name: requiredTextSchema,
  items: requiredTextSchema
    .transform(parseChecklistItems)
    .refine((items) => items.every((item) => item.length <= MAX_LENGTHS.checklistItem), {
      error: () => translate('checklists:form.itemTooLong', { limit: MAX_LENGTHS.checklistItem }),
    }),
});

type Props = StaticScreenProps<{ templateId?: string; initialItems?: string[] }>;

export function ChecklistTemplateFormScreen({ route }: Props): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const navigation = useNavigation();
  const generateId = useGenerateId();
  const [id] = useState(() => route.params.templateId ?? generateId());
  const template = useRecord('checklistTemplates', route.params.templateId);
  const canDelete = usePermission('deleting');
  const initialItems = template?.items ?? route.params.initialItems ?? [];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: { name: template?.name ?? '', items: initialItems.join('\n') },
  });
  const itemCount = parseChecklistItems(useWatch({ control, name: 'items' })).length;
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: useDispatch(),
    onError: showErrorToast,
  });

  useDiscardConfirmation(formState.isDirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function deleteTemplate(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) mutate({ type: 'deleteChecklistTemplate', id });
  }

  return (
    <ScrollScreen
      header={
        <StackHeader title={t(route.params.templateId ? 'form.editTitle' : 'templates.create')} />
      }
      footer={
        <Button
          label={t('common:actions.save')}
          size="large"
          loading={isPending}
          onPress={handleSubmit((fields) =>
            mutate({ type: 'saveChecklistTemplate', patch: { id, ...fields } }),
          )}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_LENGTHS.name}
      />
      <FormTextField
        control={control}
        name="items"
        label={t('form.items')}
        hint={itemCount > 0 ? t('itemCount', { count: itemCount }) : t('form.itemsHint')}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
      />
      {template && canDelete && (
        <Button
          label={t('form.delete')}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={deleteTemplate}
        />
      )}
    </ScrollScreen>
  );
}
