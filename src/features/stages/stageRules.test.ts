import '@/locales/i18n';

import { buildReorderPatches, getNextPosition, listSuggestedNames } from './stageRules';

function buildStages(positionsById) {
  return Object.entries(positionsById).map(([id, position]) => ({ id, position }));
}

test('moving a stage changes only it and its neighbour', () => {
  expect(buildReorderPatches(buildStages({ a: 0, b: 1, c: 2 }), 'c', -1)).toEqual(
    buildStages({ c: 1, b: 2 }),
  );
});

test('stages that share a position can be reordered', () => {
  expect(buildReorderPatches(buildStages({ a: 0, b: 0, c: 0 }), 'a', 1)).toEqual(
    buildStages({ a: 1, c: 2 }),
  );
});

test('the first stage cannot move up', () => {
  expect(buildReorderPatches(buildStages({ a: 0, b: 1 }), 'a', -1)).toEqual([]);
});

test('a new stage goes last after others were deleted', () => {
  expect(getNextPosition(buildStages({ a: 0, b: 5 }))).toBe(6);
});

test('a suggestion that is in use is not offered, whatever its case', () => {
  const names = listSuggestedNames('automotive', [{ name: 'DIAGNOSIS' }]);

  expect(names).toContain('Waiting for parts');
  expect(names).not.toContain('Diagnosis');
});
