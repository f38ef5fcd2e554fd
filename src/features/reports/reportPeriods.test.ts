import { getPresetPeriod } from './reportPeriods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-12-31', '2027-01-01', '2027-12-31'],
  ['lastYear', '2028-02-29', '2027-01-01', '2027-12-31'],
  ['all', '2027-01-08', null, null],
] as const)('%s on %s is from %s to %s', (preset, today, start, end) => {
  expect(getPresetPeriod(preset, today)).toEqual({ start, end });
});
