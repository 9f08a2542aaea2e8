import { convertToSchoolTime, formatTime, formatTimeRange, getTimeOfDay } from './time';

describe('getTimeOfDay', () => {
  it.each([
    '2027-01-13T12:04:09-08:00',
    '2027-01-13T12:04:09.123456+09:00',
    '2027-01-13T12:04:09Z',
  ])('reads the wall-clock time of %s', (instant) => {
    expect(getTimeOfDay(instant)).toBe('12:04:09');
  });
});

describe('convertToSchoolTime', () => {
  it.each([
    ['2027-01-11T09:41:07.250000-08:00', '2027-01-13', '17:30:00'],
    ['2027-01-11T09:41:00+05:45', '2027-01-14', '07:15:00'],
    ['2027-01-11T09:41:00Z', '2027-01-14', '01:30:00'],
  ])('applies the UTC offset of %s', (schoolInstant, date, timeOfDay) => {
    expect(convertToSchoolTime(Date.parse('2027-01-14T01:30:00Z'), schoolInstant)).toEqual({
      date,
      timeOfDay,
    });
  });
});

describe('formatTime', () => {
  it.each([
    ['00:00:00', '12:00 AM'],
    ['07:05:00', '7:05 AM'],
    ['12:00:00', '12:00 PM'],
    ['23:59', '11:59 PM'],
  ])('formats %s as %s', (timeOfDay, expectedText) => {
    expect(formatTime(timeOfDay)).toBe(expectedText);
  });
});

describe('formatTimeRange', () => {
  it('joins two 12-hour times', () => {
    expect(formatTimeRange('12:55:00', '13:05:00')).toBe('12:55–1:05');
  });
});
