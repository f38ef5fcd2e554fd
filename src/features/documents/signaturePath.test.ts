import fc from 'fast-check';

import { MAX_LENGTHS } from '@/domain/fieldLimits';

import { extendStroke, hasStroke, startStroke } from './signaturePath';

test('points are scaled from the pad to the box, and kept inside it', () => {
  const path = extendStroke(startStroke('', { x: 150, y: 30 }, 300), { x: 999, y: -5 }, 300);

  expect(path).toBe('M300 60l0 0L600 0');
});

test('a tap is no signature', () => {
  expect(hasStroke(startStroke('', { x: 1, y: 1 }, 300))).toBe(false);
});

test("a path stops growing at the server's limit", () => {
  const path = 'M1 1'.padEnd(MAX_LENGTHS.signaturePath, 'L1 1');

  expect(extendStroke(path, { x: 1, y: 1 }, 300)).toBe(path);
});

test('any touch gives path data with whole coordinates', () => {
  const coordinate = fc.double({ min: -5000, max: 5000, noNaN: true });

  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      expect(startStroke('', { x, y }, 288)).toMatch(/^M\d{1,3} \d{1,3}l0 0$/);
    }),
  );
});
