import { ptBR } from 'date-fns/locale/pt-BR';
import fc from 'fast-check';

import { buildRecord } from '@/store/testing/buildRecord';

import { buildInterval } from './appointmentForm';
import { groupByDay, listOverlapping } from './appointments';
import { getDefaultStart, getInstant, listCalendarDays, shiftDay } from './calendar';
import { layOutDay } from './dayLayout';

const SAO_PAULO = 'America/Sao_Paulo';

function buildAppointment(start: string, durationMinutes = 60) {
  return buildRecord('appointments', buildInterval(start, durationMinutes));
}

function countByDay(appointment) {
  return groupByDay([appointment], ['2027-01-31', '2027-02-01'], SAO_PAULO).map(
    ({ appointments }) => appointments.length,
  );
}

test('a month is shown in whole weeks', () => {
  const days = listCalendarDays('2027-01-15', 'month', ptBR);

  expect([days[0], days.at(-1), days.length]).toEqual(['2026-12-27', '2027-02-06', 42]);
});

test('the month after January 31 is February', () => {
  expect(shiftDay('2027-01-31', 'month', 1)).toBe('2027-02-28');
});

test('an appointment at 23:30 is on that day of the workspace time zone', () => {
  expect(countByDay(buildAppointment('2027-02-01T02:30:00Z', 30))).toEqual([1, 0]);
});

test('an appointment across midnight is on both days', () => {
  expect(countByDay(buildAppointment('2027-02-01T02:30:00Z'))).toEqual([1, 1]);
});

test('a day whose midnight daylight saving skips starts at 01:00', () => {
  expect(getInstant('2026-09-06', 0, 'America/Santiago')).toEqual(
    new Date('2026-09-06T01:00-03:00'),
  );
});

test.each([
  ['2027-01-08', '2027-01-08T15:00-03:00'],
  ['2027-01-09', '2027-01-09T08:00-03:00'],
])('at 14:20 on January 8, the default start on %s is %s', (day, expected) => {
  expect(getDefaultStart(day, Date.parse('2027-01-08T14:20-03:00'), SAO_PAULO)).toEqual(
    new Date(expected),
  );
});

test('consecutive appointments do not overlap', () => {
  const earlier = buildAppointment('2027-01-08T12:00:00Z');

  expect(listOverlapping([earlier], buildAppointment(earlier.end))).toEqual([]);
});

test('a block is at its wall-clock time on the day of a daylight-saving change', () => {
  const appointments = [buildAppointment('2027-03-14T09:00-04:00')];

  expect(layOutDay({ day: '2027-03-14', appointments }, 'America/New_York')).toMatchObject([
    { startMinute: 540, endMinute: 600 },
  ]);
});

test('a block after an overlap has the full width', () => {
  const appointments = ['09:00', '09:30', '11:00'].map((time) =>
    buildAppointment(`2027-01-08T${time}Z`),
  );

  const blocks = layOutDay({ day: '2027-01-08', appointments }, 'UTC');

  expect(blocks.map(({ columnCount }) => columnCount)).toEqual([2, 2, 1]);
});

test('no block covers another', () => {
  const appointmentArbitrary = fc
    .tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 }))
    .map(([minute, duration]) =>
      buildAppointment(new Date(Date.UTC(2027, 0, 8, 0, minute)).toISOString(), duration),
    );

  fc.assert(
    fc.property(fc.array(appointmentArbitrary), (appointments) => {
      const blocks = layOutDay({ day: '2027-01-08', appointments }, 'UTC');
      for (const [index, block] of blocks.entries()) {
        for (const later of blocks
          .slice(index + 1)
          .filter(({ startMinute }) => startMinute < block.endMinute)) {
          expect(later.columnIndex).not.toBe(block.columnIndex);
          expect(later.columnCount).toBe(block.columnCount);
        }
      }
    }),
  );
});
