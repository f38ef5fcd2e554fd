import '@/locales/i18n';

import { addHours } from 'date-fns/addHours';

import { createFormatters } from '@/locales/formatters';
import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { buildInterval } from '../appointmentForm';
import { ReminderScheduler } from './ReminderScheduler';
import { MAX_PENDING_COUNT, planReminders } from './reminderPlan';

const START_TIME = new Date('2027-03-10T12:00:00Z');
const formatters = createFormatters({
  locale: 'en',
  currency: 'USD',
  timeZone: 'America/New_York',
});

let pending;
let notifier;
let scheduler;

beforeEach(() => {
  advanceToHour(0);
  pending = new Map();
  notifier = {
    schedule: jest.fn(async (id, date, text) => void pending.set(id, { date, text })),
    cancel: jest.fn(async (id) => void pending.delete(id)),
    listScheduledIds: async () => [...pending.keys()],
  };
  scheduler = new ReminderScheduler(notifier);
});

function advanceToHour(hour) {
  jest.spyOn(Date, 'now').mockReturnValue(addHours(START_TIME, hour).getTime());
}

function buildAppointment(hour, fields = {}) {
  const interval = buildInterval(addHours(START_TIME, hour).toISOString(), 60);
  return buildRecord('appointments', { ...interval, reminderMinutes: 60, ...fields });
}

async function applyAppointments(appointments, { records = {}, ...options } = {}) {
  const store = await createTestStore({
    isSignedIn: true,
    records: { appointments, ...records },
    ...options,
  });
  await scheduler.applyPlan(planReminders(store, formatters, Date.now()));
}

test('a reminder precedes its appointment and names the time, customer and address', async () => {
  const customer = buildRecord('customers', { address: 'Rua XV, 12' });

  await applyAppointments([buildAppointment(2, { customerId: customer.id })], {
    records: { customers: [customer] },
  });

  expect([...pending.values()]).toEqual([
    { date: addHours(START_TIME, 1), text: 'Mar 10, 9:00 AM · Ana Souza\nRua XV, 12' },
  ]);
});

test('the offset is elapsed time across a daylight-saving change', async () => {
  const appointment = buildAppointment(0, buildInterval('2027-03-14T03:30-04:00', 60));

  await applyAppointments([appointment]);

  expect(pending.get(appointment.id)).toEqual({
    date: new Date('2027-03-14T01:30-05:00'),
    text: expect.stringContaining('3:30 AM'),
  });
});

test('a moved appointment is cancelled and scheduled again', async () => {
  const appointment = buildAppointment(2);
  await applyAppointments([appointment]);

  await applyAppointments([buildAppointment(5, { id: appointment.id })]);

  expect(notifier.cancel).toHaveBeenCalledWith(appointment.id);
  expect(pending.get(appointment.id).date).toEqual(addHours(START_TIME, 4));
});

test('an unchanged appointment is scheduled once', async () => {
  const appointments = [buildAppointment(2)];

  await Promise.all([applyAppointments(appointments), applyAppointments(appointments)]);

  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test('a notification from another account or an earlier launch is cancelled', async () => {
  pending.set('stale-id', {});

  await applyAppointments([]);

  expect(pending.size).toBe(0);
});

test('a due reminder is neither cancelled nor repeated after a restart', async () => {
  const appointment = buildAppointment(2);
  pending.set(appointment.id, {});
  advanceToHour(1);

  await applyAppointments([appointment]);

  expect(notifier.cancel).not.toHaveBeenCalled();
  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('a failed call is repeated with the next plan', async () => {
  const appointments = [buildAppointment(2)];
  notifier.schedule.mockRejectedValueOnce(new Error('Unavailable'));
  await expect(applyAppointments(appointments)).rejects.toThrow('Unavailable');

  await applyAppointments(appointments);

  expect(pending.size).toBe(1);
});

test('a cancelled order has no reminder', async () => {
  const order = buildRecord('orders', { status: 'cancelled' });

  await applyAppointments([buildAppointment(2, { orderId: order.id })], {
    records: { orders: [order] },
  });

  expect(pending.size).toBe(0);
});

test.each([
  ['starter', 1],
  ['pro', 0],
])("on %s, another member's appointment gives %d reminders", async (plan, expectedCount) => {
  await applyAppointments([buildAppointment(2, { memberId: buildRecord('members').id })], {
    workspace: { plan },
  });

  expect(pending.size).toBe(expectedCount);
});

describe('with 100 appointments', () => {
  const appointments = Array.from({ length: 100 }, (_, index) => buildAppointment(index + 2));

  test('the nearest 64 are pending', async () => {
    await applyAppointments(appointments);

    expect([...pending.keys()]).toEqual(
      appointments.slice(0, MAX_PENDING_COUNT).map(({ id }) => id),
    );
  });

  test('the last pending reminder asks to open the app', async () => {
    await applyAppointments(appointments);

    expect([...pending.values()].at(-1).text).toContain('Open the app');
  });

  test('the others are scheduled as time passes', async () => {
    await applyAppointments(appointments);
    advanceToHour(50);

    await applyAppointments(appointments);

    expect(pending.has(appointments[99].id)).toBe(true);
  });
});
