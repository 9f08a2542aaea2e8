import { formatCents } from './money';

it.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [350, '$3.50'],
  [435, '$4.35'],
  [1_999_980, '$19,999.80'],
])('formats %d cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});
