import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Order } from '@/domain/records';
import { useRecordsBy } from '@/store/hooks';

import { sortAppointments } from '../appointments';
import { AppointmentRow } from './AppointmentRow';

export function OrderAppointmentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('schedule');
  const appointments = useRecordsBy('appointments', 'orderId', order.id);
  if (appointments.length === 0) return null;

  return (
    <Section title={t('orderSection.title')}>
      <ListCard>
        {sortAppointments(appointments).map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} isTitledByDate />
        ))}
      </ListCard>
    </Section>
  );
}
