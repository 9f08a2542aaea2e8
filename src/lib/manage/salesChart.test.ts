import { addDaysToDate } from '@/lib/dates';

import { buildSalesBars } from './salesChart';

function buildDaysFromMonday(orderCounts: number[]) {
  return orderCounts.map((orderCount, index) => ({
    serviceDate: addDaysToDate('2027-01-11', index),
    orderCount,
    paidCents: 0,
  }));
}

const week = buildDaysFromMonday([3, 9, 9, 0, 1]);
const twoWeeks = buildDaysFromMonday([3, 9, 4, 2, 1, 0, 0, 5, 6]);

it('labels the bars of a week by weekday', () => {
  expect(buildSalesBars(week).map((bar) => bar.axisLabel)).toEqual([
    'Mon',
    'Tue',
    'Wed',
    'Thu',
    'Fri',
  ]);
});

it('highlights the first of the busiest days', () => {
  expect(buildSalesBars(week).filter((bar) => bar.isHighlighted)).toMatchObject([
    { date: '2027-01-12' },
  ]);
});

it('highlights a given date in place of the busiest', () => {
  expect(buildSalesBars(week, '2027-01-15').filter((bar) => bar.isHighlighted)).toMatchObject([
    { date: '2027-01-15' },
  ]);
});

it('omits weekends', () => {
  expect(buildSalesBars(twoWeeks).map((bar) => bar.orderCount)).toEqual([3, 9, 4, 2, 1, 5, 6]);
});

it('labels only Mondays past one week', () => {
  expect(
    buildSalesBars(twoWeeks)
      .map((bar) => bar.axisLabel)
      .filter(Boolean),
  ).toEqual(['11', '18']);
});

it('shows only the highlighted value past one week', () => {
  expect(buildSalesBars(twoWeeks).filter((bar) => bar.hasValueLabel)).toMatchObject([
    { orderCount: 9 },
  ]);
});
