import {
  addDaysToDate,
  formatDate,
  formatIsoDate,
  formatRelativeDate,
  getWeekday,
  listDates,
} from './dates';

describe('formatDate', () => {
  it.each([
    ['long', 'Wednesday, January 13'],
    ['short', 'Wed, Jan 13'],
    ['monthAndDay', 'Jan 13'],
    ['monthAndYear', 'January 2027'],
    ['weekday', 'Wednesday'],
    ['shortWeekday', 'Wed'],
    ['dayOfMonth', '13'],
  ] as const)('formats the %s pattern as "%s"', (pattern, expectedText) => {
    expect(formatDate('2027-01-13', pattern)).toBe(expectedText);
  });
});

describe('formatIsoDate', () => {
  it('keeps the local date in the last minute of the day', () => {
    expect(formatIsoDate(new Date(2027, 0, 13, 23, 59))).toBe('2027-01-13');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-13', 'Today'],
    ['2027-01-14', 'Wed, Jan 13'],
    [undefined, 'Wed, Jan 13'],
  ])('when today is %s, formats 13 January as "%s"', (today, expectedText) => {
    expect(formatRelativeDate('2027-01-13', today)).toBe(expectedText);
  });
});

describe('addDaysToDate', () => {
  it.each([
    ['a year end', '2026-12-31', 1, '2027-01-01'],
    ['a leap day', '2028-03-01', -1, '2028-02-29'],
    ['the start of daylight saving', '2027-03-13', 2, '2027-03-15'],
    ['the end of daylight saving', '2027-11-07', 1, '2027-11-08'],
  ])('crosses %s', (_boundary, date, dayCount, expectedDate) => {
    expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
  });
});

describe('getWeekday', () => {
  it('numbers Monday 1 and Sunday 7', () => {
    expect(['2027-01-11', '2027-01-17'].map(getWeekday)).toEqual([1, 7]);
  });
});

describe('listDates', () => {
  it('includes both ends', () => {
    expect(listDates('2027-01-30', '2027-02-01')).toEqual([
      '2027-01-30',
      '2027-01-31',
      '2027-02-01',
    ]);
  });
});
