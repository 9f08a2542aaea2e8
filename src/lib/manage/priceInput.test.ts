import { formatCents } from '@/lib/money';

import { parsePriceCents } from './priceInput';

it.each([
  ['4.35', 435],
  ['1.15', 115],
  ['8.95', 895],
  ['3.5', 350],
  ['$3.50', 350],
  ['3,50', 350],
  [' $ 3 ', 300],
  ['3.', 300],
  ['.05', 5],
  ['0', 0],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

it.each(['', '$', '.', '-3', '3.675', '1,250', '1,000.00', '1e2', '3 50', '75¢', 'free'])(
  'rejects %j',
  (text) => {
    expect(parsePriceCents(text)).toBeNull();
  },
);

it('parses every allowed price back from its displayed text', () => {
  const prices = Array.from({ length: 100_000 }, (_, cents) => cents);

  expect(prices.filter((cents) => parsePriceCents(formatCents(cents)) !== cents)).toEqual([]);
});
