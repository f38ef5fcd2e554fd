import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecords, useStore } from '@/store/hooks';

import { getViewer, isOnSchedule } from '../appointments';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { getReminderTime } from '../reminders/reminderPlan';
import { CALENDAR_TEXT_SCALE } from './calendar/metrics';

/** Shown while this member has a reminder that the system would not deliver. */
export function PermissionNotice({ currentTime }: { currentTime: number }): ReactNode {
  const { t } = useTranslation('schedule');
  const { externalApps } = useAdapters();
  const viewer = getViewer(useStore());
  const appointments = useRecords('appointments');
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;

  const hasFutureReminder = appointments.some(
    (appointment) =>
      (getReminderTime(appointment) ?? 0) > currentTime && isOnSchedule(appointment, viewer),
  );
  if (!hasFutureReminder) return null;

  function enableNotifications(): Promise<unknown> {
    return permission === 'denied' ? externalApps.openSystemSettings() : requestPermission();
  }

  // One line in place of a Banner, because it stays above the calendar.
  return (
    <Touchable
      className="mx-4 min-h-11 flex-row items-center gap-2 rounded-xl bg-warning-fill px-3 py-1.5"
      onPress={() => enableNotifications().catch(showErrorToast)}
    >
      <Icon name="notifications-off-outline" size={18} color="warning" />
      <Text
        variant="secondary"
        weight="medium"
        color="warning"
        maxScale={CALENDAR_TEXT_SCALE}
        className="flex-1"
      >
        {t(`permission.${permission}`)}
      </Text>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Touchable>
  );
}
