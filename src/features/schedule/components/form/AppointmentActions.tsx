import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTiles } from '@/components/ui/ActionTiles';
import type { Appointment } from '@/domain/records';
import { useSendMessage } from '@/features/documents/hooks/useSendMessage';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord, useStore } from '@/store/hooks';

import { getViewer, isOnSchedule } from '../../appointments';
import { useAppointmentSummary } from '../../hooks/useAppointmentSummary';
import { buildCustomerMessage, buildTechnicianMessage } from '../../messages';

/** Opens the order, or sends the appointment to its customer or its technician. */
export function AppointmentActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const store = useStore();
  const formatters = useFormatters();
  const sendMessage = useSendMessage();
  const order = useRecord('orders', appointment.orderId);
  const { customer } = useAppointmentSummary(appointment);

  return (
    <ActionTiles
      actions={[
        order !== undefined && {
          label: t('actions.openOrder'),
          icon: 'document-text-outline',
          onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }),
        },
        customer !== undefined && {
          label: t('actions.confirmWithCustomer'),
          icon: 'logo-whatsapp',
          onPress: () => sendMessage(buildCustomerMessage(customer, appointment, formatters)),
        },
        !isOnSchedule(appointment, getViewer(store)) && {
          label: t('actions.notifyTechnician'),
          icon: 'paper-plane-outline',
          onPress: () => sendMessage(buildTechnicianMessage(store, appointment, formatters)),
        },
      ]}
    />
  );
}
