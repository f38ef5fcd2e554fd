import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/common/FormActions';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { usePermission } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { getMemberName } from '../appointmentSummary';
import { AppointmentActions } from '../components/form/AppointmentActions';
import { OverlapWarning } from '../components/form/OverlapWarning';
import { SubjectFields } from '../components/form/SubjectFields';
import { TimeFields } from '../components/form/TimeFields';
import { type AppointmentParams, useAppointmentForm } from '../hooks/useAppointmentForm';
import { useSchedulableMembers } from '../hooks/useSchedulableMembers';

export function AppointmentScreen({
  route,
}: StaticScreenProps<AppointmentParams | undefined>): ReactNode {
  const { t } = useTranslation('schedule');
  const { isLargeText } = useTheme();
  const members = useSchedulableMembers();
  const canDelete = usePermission('deleting');
  const { id, original, fields, changeFields, ...form } = useAppointmentForm(route.params);
  const overlapWarning = <OverlapWarning appointmentId={id} fields={fields} />;

  return (
    <ScrollScreen
      header={
        <StackHeader title={t(original ? 'appointment' : 'form.newTitle')} dismissAction="close" />
      }
      footer={
        <>
          {!isLargeText && overlapWarning}
          <FormActions
            isSaving={form.isSaving}
            onSave={form.saveAppointment}
            onDelete={original && canDelete ? form.deleteAppointment : undefined}
          />
        </>
      }
    >
      {original && <AppointmentActions appointment={{ ...original, ...fields }} />}
      <SubjectFields fields={fields} onChange={changeFields} />
      {members.length > 0 && (
        <Card>
          <Field label={t('form.member')}>
            <ChipGroup
              label={t('form.member')}
              options={members.map((member) => ({
                value: member.id,
                label: getMemberName(member),
              }))}
              value={fields.memberId}
              onChange={(memberId) => changeFields({ memberId })}
            />
          </Field>
        </Card>
      )}
      {isLargeText && overlapWarning}
      <TimeFields fields={fields} onChange={changeFields} />
      <Card>
        <TextField
          multiline
          label={t('form.notes')}
          maxLength={MAX_LENGTHS.notes}
          value={fields.notes}
          onChangeText={(notes) => changeFields({ notes })}
        />
      </Card>
    </ScrollScreen>
  );
}
