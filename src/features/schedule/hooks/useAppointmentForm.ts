import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormExit } from '@/components/common/useFormExit';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import type { MutationInput } from '@/domain/mutations';
import { pickChangedFields } from '@/domain/patches';
import type { Appointment } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useDispatch, useGenerateId, useRecord, useStore } from '@/store/hooks';

import {
  type AppointmentFields,
  type AppointmentPreset,
  buildInitialFields,
} from '../appointmentForm';
import { useSaveFollowUp } from './useSaveFollowUp';

export type AppointmentParams = AppointmentPreset & {
  /** Edits that appointment. Without it the form creates one. */
  appointmentId?: string;
};

interface AppointmentForm {
  id: string;
  original: Appointment | undefined;
  fields: AppointmentFields;
  isSaving: boolean;
  changeFields: (changes: Partial<AppointmentFields>) => void;
  saveAppointment: () => void;
  deleteAppointment: () => Promise<void>;
}

/** Every state of these fields is valid, so the form needs no validation. */
export function useAppointmentForm(params: AppointmentParams = {}): AppointmentForm {
  const { t } = useTranslation(['schedule', 'common']);
  const store = useStore();
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const { timeZone } = useFormatters();
  const runFollowUp = useSaveFollowUp();
  const [id] = useState(() => params.appointmentId ?? generateId());
  const [original] = useState(useRecord('appointments', id));
  const [initialFields] = useState(() => original ?? buildInitialFields(store, params, timeZone));
  const [fields, setFields] = useState(initialFields);
  const changes = pickChangedFields(initialFields, fields);

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (input: MutationInput) => dispatch(input),
    onSuccess() {
      const saved = store.records.get('appointments', id);
      if (saved) runFollowUp(saved, original).catch(showErrorToast);
    },
    onError: showErrorToast,
  });
  useFormExit({ isDirty: Object.keys(changes).length > 0, isSaved: isSuccess });

  return {
    id,
    original,
    fields,
    isSaving: isPending || isSuccess,
    changeFields: (newValues) => setFields((previous) => ({ ...previous, ...newValues })),
    saveAppointment() {
      // The two times travel together, so that edits from two phones cannot reverse them.
      const interval = changes.start || changes.end ? { start: fields.start, end: fields.end } : {};
      mutate({
        type: 'saveAppointment',
        patch: { id, ...(original ? changes : fields), ...interval },
      });
    },
    async deleteAppointment() {
      const isConfirmed = await confirmAction({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('common:actions.delete'),
        destructive: true,
      });
      if (isConfirmed) mutate({ type: 'deleteAppointment', id });
    },
  };
}
