import { useCallback } from 'react';

import type { Appointment } from '@/domain/records';
import { useDerivedValue } from '@/store/hooks';

import { type AppointmentSummary, summarizeAppointment } from '../appointmentSummary';

export function useAppointmentSummary(appointment: Appointment): AppointmentSummary {
  return useDerivedValue(
    useCallback((store) => summarizeAppointment(store, appointment), [appointment]),
  );
}
