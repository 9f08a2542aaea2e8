import { groupBy } from './collections';

it('groups values by key in order of first appearance', () => {
  expect(groupBy([3, 2, 5, 4], (value) => value % 2)).toEqual([
    [3, 5],
    [2, 4],
  ]);
});
