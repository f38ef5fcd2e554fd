import * as fc from 'fast-check';

import { RecordSet } from './RecordSet';
import { buildRecord } from '../testing/buildRecord';

const arbitraryChanges = fc.array(
  fc
    .record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      orderId: fc.constantFrom('first', 'second'),
      position: fc.nat(2),
      isRemoved: fc.boolean(),
    })
    .map(({ isRemoved, ...fields }) => ({
      collection: 'orderItems',
      id: fields.id,
      record: isRemoved ? null : buildRecord('orderItems', fields),
    })),
  { maxLength: 30, size: 'max' },
);

test('a maintained index equals a filter of the sorted records', () => {
  fc.assert(
    fc.property(arbitraryChanges, (changes) => {
      const records = new RecordSet();

      records.applyChanges(changes);

      const expected = records.list('orderItems').filter((item) => item.orderId === 'first');
      expect(records.listBy('orderItems', 'orderId', 'first')).toEqual(expected);
    }),
  );
});

test('a rollback restores the records', () => {
  fc.assert(
    fc.property(arbitraryChanges, arbitraryChanges, (initialChanges, changes) => {
      const records = new RecordSet();
      records.applyChanges(initialChanges);
      const expected = records.list('orderItems');

      records.rollBack(records.runTransaction(() => records.applyChanges(changes)));

      expect(records.list('orderItems')).toEqual(expected);
    }),
  );
});
