import { appendChecklistItems, parseChecklistItems } from './checklist';

test('a pasted list loses its markers, blank lines and repeats', () => {
  const items = parseChecklistItems('1. Pneus\r\n\r\n- Freios \n• pneus\n4.5 mm de pastilha');

  expect(items).toEqual(['Pneus', 'Freios', '4.5 mm de pastilha']);
});

test('a second template adds only the missing items, and keeps the answers', () => {
  const entry = { id: 'first', item: 'Pneus', state: 'fail', note: 'Careca', position: 0 };

  const entries = appendChecklistItems([entry], ['pneus', 'Freios'], () => 'second');

  expect(entries).toEqual([
    entry,
    { id: 'second', item: 'Freios', state: null, note: '', position: 1 },
  ]);
});
