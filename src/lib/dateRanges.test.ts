import {
  describeDateRange,
  formatDateRange,
  getDateRange,
  isDateInRange,
  selectRangeDate,
  shiftDate,
} from './dateRanges';

it.each([
  ['day', '2027-01-13', '2027-01-13', '2027-01-13'],
  ['week', '2027-01-13', '2027-01-11', '2027-01-15'],
  ['week', '2027-01-17', '2027-01-11', '2027-01-15'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-01'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
] as const)('the %s of %s runs from %s to %s', (unit, date, startDate, endDate) => {
  expect(getDateRange(unit, date)).toEqual({ startDate, endDate });
});

it.each([
  ['day', '2027-01-11', '2027-01-08'],
  ['day', '2027-01-17', '2027-01-15'],
  ['week', '2027-03-15', '2027-03-08'],
  ['month', '2027-03-31', '2027-02-28'],
] as const)('one %s before %s is %s', (unit, date, expectedDate) => {
  expect(shiftDate(unit, date, -1)).toBe(expectedDate);
});

it.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-15', true],
  ['2027-01-16', false],
])('isDateInRange of %s in January 11 to 15 is %s', (date, expected) => {
  expect(isDateInRange(date, { startDate: '2027-01-11', endDate: '2027-01-15' })).toBe(expected);
});

it.each([
  ['2027-01-18', '2027-01-18', 'Mon, Jan 18'],
  ['2027-01-11', '2027-01-15', 'Jan 11–15'],
  ['2027-03-29', '2027-04-02', 'Mar 29 – Apr 2'],
])('formats %s to %s as %j', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

it.each([
  ['day', '2027-01-13', 'Today · Wed, Jan 13'],
  ['day', '2027-01-12', 'Tue, Jan 12'],
  ['week', '2027-01-04', 'Last week · Jan 4–8'],
  ['week', '2027-01-11', 'This week · Jan 11–15'],
  ['week', '2027-01-18', 'Next week · Jan 18–22'],
  ['week', '2027-01-25', 'Jan 25–29'],
  ['month', '2026-12-13', 'December 2026'],
] as const)('on January 13, describes the %s of %s as %j', (unit, date, expected) => {
  expect(describeDateRange(unit, date, '2027-01-13')).toBe(expected);
});

it('describes a Saturday as today', () => {
  expect(describeDateRange('day', '2027-01-16', '2027-01-16')).toBe('Today · Sat, Jan 16');
});

describe('selectRangeDate', () => {
  const monday = getDateRange('day', '2027-01-18');

  it('selects one day on the first press', () => {
    expect(selectRangeDate(null, '2027-01-18')).toEqual(monday);
  });

  it('extends one day to a later date', () => {
    expect(selectRangeDate(monday, '2027-01-20')).toEqual({ ...monday, endDate: '2027-01-20' });
  });

  it('restarts on an earlier date', () => {
    expect(selectRangeDate(getDateRange('day', '2027-01-20'), '2027-01-18')).toEqual(monday);
  });

  it('restarts after a complete range', () => {
    expect(selectRangeDate(getDateRange('week', '2027-01-11'), '2027-01-18')).toEqual(monday);
  });
});
