import { t } from 'i18next';

import { formatPhone, getPhoneCountry } from '@/domain/phone';
import type { Appointment, Customer } from '@/domain/records';
import type { Message } from '@/features/documents/messages';
import type { Formatters } from '@/locales/formatters';
import type { Store } from '@/store/Store';

import { formatDateTime, summarizeAppointment } from './appointmentSummary';

function joinLines(lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Members have no stored phone, so this opens the share sheet. */
export function buildTechnicianMessage(
  store: Store,
  appointment: Appointment,
  formatters: Formatters,
): Message {
  const { title, details, customer } = summarizeAppointment(store, appointment);
  const text = joinLines([
    t('schedule:messages.technician', { time: formatDateTime(appointment.start, formatters) }),
    title,
    details,
    customer?.address,
    customer?.phone && formatPhone(customer.phone, getPhoneCountry(formatters.currency)),
    appointment.notes,
    t('schedule:messages.openApp'),
  ]);
  return { phone: null, text };
}

export function buildCustomerMessage(
  customer: Customer,
  { start }: Appointment,
  formatters: Formatters,
): Message {
  const time = formatDateTime(start, formatters);
  return {
    phone: customer.phone,
    text: t('schedule:messages.customer', { name: customer.name, time }),
  };
}

export function buildReminderText(
  store: Store,
  appointment: Appointment,
  formatters: Formatters,
): string {
  const { title, details, customer } = summarizeAppointment(store, appointment);
  const time = formatters.formatDate(appointment.start, t('schedule:patterns.shortDateTime'));
  return joinLines([`${time} · ${title}`, details, customer?.address]);
}
