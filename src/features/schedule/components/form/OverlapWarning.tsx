import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/locales/FormatProvider';
import { useRecords, useStore } from '@/store/hooks';

import type { AppointmentFields } from '../../appointmentForm';
import { formatTimeRange, isOrderCancelled, summarizeAppointment } from '../../appointmentSummary';
import { getViewer, isOnSchedule, listOverlapping } from '../../appointments';

interface OverlapWarningProps {
  appointmentId: string;
  fields: AppointmentFields;
}

/** Names what the same person already has at that time. It does not block saving. */
export function OverlapWarning({
  appointmentId,
  fields: { start, end, memberId },
}: OverlapWarningProps): ReactNode {
  const { t } = useTranslation('schedule');
  const store = useStore();
  const formatters = useFormatters();
  const appointments = useRecords('appointments');
  const overlapping = useMemo(
    () => listOverlapping(appointments, { start, end }),
    [appointments, start, end],
  );
  const [first, ...others] = overlapping
    .filter((other) => other.id !== appointmentId && !isOrderCancelled(store.records, other))
    .filter((other) => memberId === null || isOnSchedule(other, { ...getViewer(store), memberId }));
  if (!first) return null;

  return (
    <Banner
      tone="warning"
      icon="warning"
      title={t('form.overlap', { count: others.length + 1 })}
      message={`${formatTimeRange(first, formatters)} · ${summarizeAppointment(store, first).title}`}
    />
  );
}
