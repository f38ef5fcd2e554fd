import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Order } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecordsBy } from '@/store/hooks';

import { sortAppointments } from '../appointments';
import { AppointmentRow } from './AppointmentRow';
import { useSchedulableMembers } from '../hooks/useSchedulableMembers';

export function OrderAppointmentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const appointments = useRecordsBy('appointments', 'orderId', order.id);
  const memberId = useSchedulableMembers().find(({ id }) => id === order.assigneeId)?.id;
  const canAdd = order.status !== 'cancelled';
  if (!canAdd && appointments.length === 0) return null;

  return (
    <Section title={t('orderSection.title')}>
      <ListCard>
        {sortAppointments(appointments).map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} isTitledByDate />
        ))}
        {canAdd && (
          <AddRow
            icon="calendar-outline"
            label={t('orderSection.add')}
            onPress={() => navigation.navigate('Appointment', { orderId: order.id, memberId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
