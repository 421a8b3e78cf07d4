import { computeDistribution } from './distribution';

test('a score on a boundary is in the upper bin, and a full score in the last', () => {
  const bins = computeDistribution([0, 1, 2, 6, 8, 10], 10);

  expect(bins.map(({ count }) => count)).toEqual([2, 1, 0, 1, 2]);
});
