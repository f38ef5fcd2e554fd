import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { requiredTextSchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormExit } from '@/components/common/useFormExit';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { formatPixKey, parsePixKey } from '@/domain/pixKey';
import type { Workspace } from '@/domain/records';
import { useDispatch, useWorkspace } from '@/store/hooks';

export const PIX_KEY_TYPES = ['cnpj', 'cpf', 'phone', 'email', 'random'] as const;

const pixKeySchema = z
  .object({ pixKeyType: z.enum(PIX_KEY_TYPES), pixKey: z.string(), city: requiredTextSchema })
  .superRefine(({ pixKey, pixKeyType }, context) => {
    if (parsePixKey(pixKey, pixKeyType)) return;
    const message = t(`finance:pixKey.invalid.${pixKeyType}`);
    context.addIssue({ code: 'custom', path: ['pixKey'], message });
  });

interface PixKeyForm {
  form: UseFormReturn<z.infer<typeof pixKeySchema>>;
  saveKey: () => Promise<void>;
  /** Undefined while no key is stored. */
  removeKey?: () => Promise<void>;
}

export function usePixKeyForm(): PixKeyForm {
  const { pixKey, pixKeyType, city } = useWorkspace();
  const dispatch = useDispatch();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(pixKeySchema),
    defaultValues: {
      pixKeyType: pixKeyType ?? 'cnpj',
      pixKey: pixKey ? formatPixKey(pixKey, pixKeyType) : '',
      city,
    },
  });
  useFormExit({ isDirty: form.formState.isDirty, isSaved });

  async function savePatch(
    patch: Pick<Workspace, 'pixKey' | 'pixKeyType'>,
    message: string,
  ): Promise<void> {
    try {
      await dispatch({ type: 'updateWorkspace', patch });
      showToast({ message });
      setIsSaved(true);
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function removeKey(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('finance:pixKey.remove.title'),
      message: t('finance:pixKey.remove.message'),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await savePatch({ pixKey: null, pixKeyType: null }, t('finance:pixKey.remove.done'));
  }

  const saveKey = form.handleSubmit((values) => {
    const patch = { ...values, pixKey: parsePixKey(values.pixKey, values.pixKeyType) };
    return savePatch(patch, t('finance:pixKey.saved'));
  });

  return { form, saveKey, removeKey: pixKey ? removeKey : undefined };
}
