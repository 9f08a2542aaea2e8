import { describeOrderingClosed, describePeriodClosed, listOpenPeriods } from './schedule';
import { buildSchedule } from '../../../test/factories';
import { buildSchoolInstant } from '../../../test/schoolTime';

describe('listOpenPeriods', () => {
  it.each([
    ['05:59', []],
    ['06:00', ['breakfast', 'snack', 'lunch']],
    ['07:30', ['snack', 'lunch']],
    ['11:14', ['lunch']],
    ['11:15', []],
  ])('at %s lists %j, whenever the availability was fetched', (timeOfDay, expectedPeriods) => {
    const schedule = { ...buildSchedule(), nowMs: Date.parse(buildSchoolInstant(timeOfDay)) };

    expect(listOpenPeriods(schedule)).toEqual(expectedPeriods);
  });

  it('lists none during a closure', () => {
    expect(listOpenPeriods(buildSchedule({ closure: { kind: 'paused', reason: null } }))).toEqual(
      [],
    );
  });
});

describe('describePeriodClosed', () => {
  it('names the period', () => {
    expect(describePeriodClosed('lunch')).toBe('Ordering for lunch has closed');
  });
});

describe('describeOrderingClosed', () => {
  it('returns null while a period is open', () => {
    expect(describeOrderingClosed(buildSchedule())).toBeNull();
  });

  it.each([
    [buildSchoolInstant('05:30'), "Ordering isn't open yet. It opens today at 6:00 AM."],
    [
      buildSchoolInstant('11:15'),
      'Ordering has closed for today. Ordering opens tomorrow at 6:00 AM.',
    ],
    [
      buildSchoolInstant('09:00', '2027-01-16'),
      'The cafeteria is closed for the weekend. Ordering opens Monday, January 18 at 6:00 AM.',
    ],
  ])('gives the cause and the next opening at %s', (serverTime, expectedMessage) => {
    expect(describeOrderingClosed(buildSchedule({ serverTime }))).toBe(expectedMessage);
  });

  it("gives a closed day's reason", () => {
    const schedule = buildSchedule({ closure: { kind: 'closed_day', reason: 'Snow day' } });

    expect(describeOrderingClosed(schedule)).toContain('closed today (Snow day).');
  });

  it('says to check back when no opening is known', () => {
    const schedule = buildSchedule({
      closure: { kind: 'paused', reason: null },
      nextOpening: null,
    });

    expect(describeOrderingClosed(schedule)).toBe(
      'The cafeteria has paused ordering for today. Check back soon.',
    );
  });
});
