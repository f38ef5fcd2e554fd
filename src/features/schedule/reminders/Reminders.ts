import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useCurrentTime } from '@/components/common/useCurrentTime';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsHistoryLoaded, useStore, useStoreSelector } from '@/store/hooks';

import { ReminderScheduler } from './ReminderScheduler';
import { planReminders } from './reminderPlan';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

function useReminderScheduling(): void {
  const { notifier } = useAdapters();
  const scheduler = useMemo(() => new ReminderScheduler(notifier), [notifier]);
  const store = useStore();
  const formatters = useFormatters();
  const { permission } = useNotificationPermission();
  const isHistoryLoaded = useIsHistoryLoaded();
  const revision = useStoreSelector((_, state) => state.revision);
  const currentTime = useCurrentTime();

  useEffect(() => {
    if (!isHistoryLoaded || !permission) return;
    // Deferred, so that planning does not delay the screen that made the change.
    const timer = setTimeout(() => {
      const reminders =
        permission === 'granted' ? planReminders(store, formatters, Date.now()) : [];
      scheduler.applyPlan(reminders).catch(console.warn);
    });
    return () => clearTimeout(timer);
  }, [scheduler, store, formatters, permission, isHistoryLoaded, revision, currentTime]);
}

function useReminderTaps(): void {
  const { notifier } = useAdapters();
  const navigation = useAppNavigation();
  const store = useStore();

  const openAppointment = useEffectEvent(async (appointmentId: string) => {
    // On a cold start the appointment is not yet in memory.
    await store.loadHistory();
    const appointment = store.records.get('appointments', appointmentId);
    const orderId = store.records.get('orders', appointment?.orderId)?.id;
    // `navigate` would replace the parameters of an open form, whereas `push` keeps its input.
    if (orderId) navigation.dispatch(StackActions.push('OrderDetail', { orderId }));
    else if (appointment) navigation.dispatch(StackActions.push('Appointment', { appointmentId }));
    else showErrorToast({ code: 'not_found' });
  });

  useEffect(
    () => notifier.subscribeToTaps((id) => openAppointment(id).catch(showErrorToast)),
    [notifier],
  );
}

/** Schedules the current member's reminders and opens a tapped one. Mounted once, at the root. */
export function Reminders(): null {
  useReminderScheduling();
  useReminderTaps();
  return null;
}
