import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters';
import { showToast } from '@/components/ui/Toast';
import type { Appointment } from '@/domain/records';
import { useSendMessage } from '@/features/documents/hooks/useSendMessage';
import { useFormatters } from '@/locales/FormatProvider';
import { useStore } from '@/store/hooks';

import { formatDateTime, summarizeAppointment } from '../appointmentSummary';
import { getViewer, isOnSchedule } from '../appointments';
import { buildTechnicianMessage } from '../messages';
import { useNotificationPermission } from './useNotificationPermission';

/** After a save: offers to tell another member, or asks for the permission that a reminder needs. */
export function useSaveFollowUp(): (saved: Appointment, original?: Appointment) => Promise<void> {
  const { t } = useTranslation(['schedule', 'common']);
  const { externalApps } = useAdapters();
  const store = useStore();
  const formatters = useFormatters();
  const sendMessage = useSendMessage();
  const { permission, requestPermission } = useNotificationPermission();

  function offerMessage(appointment: Appointment): void {
    showToast({
      tone: 'info',
      message: t('notify.offer', { name: summarizeAppointment(store, appointment).memberName }),
      action: {
        label: t('notify.action'),
        onPress: () => sendMessage(buildTechnicianMessage(store, appointment, formatters)),
      },
    });
  }

  async function ensurePermission(): Promise<void> {
    if (permission === 'granted' || (await requestPermission()) === 'granted') return;
    showToast({
      tone: 'warning',
      message: t('permission.savedWithoutReminder'),
      action: {
        label: t('common:actions.openSettings'),
        onPress: () => externalApps.openSystemSettings(),
      },
    });
  }

  return async (saved, original) => {
    const isOwn = isOnSchedule(saved, getViewer(store));
    const isRescheduled = saved.memberId !== original?.memberId || saved.start !== original.start;
    if (!isOwn && isRescheduled) return offerMessage(saved);
    showToast({ message: t('form.saved', { time: formatDateTime(saved.start, formatters) }) });
    if (isOwn && saved.reminderMinutes !== null) await ensurePermission();
  };
}
