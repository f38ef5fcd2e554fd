import { t } from 'i18next';

import type { Appointment, Customer, Member } from '@/domain/records';
import { formatOrderNumber, summarizeItems } from '@/features/orders/orderLabels';
import type { Formatters } from '@/locales/formatters';
import type { Store } from '@/store/Store';
import type { RecordReader } from '@/store/records/RecordSet';
import type { Tone } from '@/theme/tokens';

import { getViewer } from './appointments';

const MEMBER_TONES: Tone[] = ['info', 'success', 'progress', 'danger', 'warning'];

export interface AppointmentSummary {
  title: string;
  /** The job and the asset. May be empty. */
  details: string;
  customer: Customer | undefined;
  /** Set only for a team with per-person schedules. */
  memberName: string | undefined;
  tone: Tone;
  isCancelled: boolean;
}

export function getMemberName({ name, email }: Member): string {
  return name || email;
}

function getMemberTone(records: RecordReader, memberId: string | null): Tone {
  const index = records.list('members').findIndex(({ id }) => id === memberId);
  return MEMBER_TONES[index % MEMBER_TONES.length] ?? 'neutral';
}

export function isOrderCancelled(records: RecordReader, { orderId }: Appointment): boolean {
  return records.get('orders', orderId)?.status === 'cancelled';
}

export function summarizeAppointment(store: Store, appointment: Appointment): AppointmentSummary {
  const { records } = store;
  const order = records.get('orders', appointment.orderId);
  const customer = records.get('customers', order?.customerId ?? appointment.customerId);
  const asset = records.get('assets', order?.assetId);
  const items = records.listBy('orderItems', 'orderId', order?.id);
  const [title, ...details] = [
    customer?.name,
    appointment.title || (items.length > 0 ? summarizeItems(items) : ''),
    asset?.label || asset?.plate,
  ].filter(Boolean);
  const hasTeam = getViewer(store).hasMemberSchedules && records.list('members').length > 1;
  const member = hasTeam ? records.get('members', appointment.memberId) : undefined;
  const activeTone = hasTeam ? getMemberTone(records, appointment.memberId) : 'info';
  const isCancelled = isOrderCancelled(records, appointment);

  return {
    title: title ?? (order ? formatOrderNumber(order) : t('schedule:appointment')),
    details: details.join(' · '),
    customer,
    memberName: member && getMemberName(member),
    tone: isCancelled ? 'neutral' : activeTone,
    isCancelled,
  };
}

/** "Friday, January 8, 2:00 PM" */
export function formatDateTime(instant: Date | string, { formatDate }: Formatters): string {
  return formatDate(instant, t('schedule:patterns.dateTime'));
}

/** The end has its date when that is not the start's. */
export function formatEnd(
  start: Date | string,
  end: Date | string,
  { formatDate }: Formatters,
): string {
  return formatDate(
    end,
    formatDate(start) === formatDate(end) ? 'p' : t('schedule:patterns.shortDateTime'),
  );
}

export function formatTimeRange({ start, end }: Appointment, formatters: Formatters): string {
  return `${formatters.formatDate(start, 'p')} – ${formatEnd(start, end, formatters)}`;
}
