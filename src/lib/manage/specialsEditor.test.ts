import { describeItemDeletion, getFirstEditableWeekStart } from './specialsEditor';
import { buildSpecial } from '../../../test/managerFactories';

it.each([
  ['Friday', '2027-01-15', '2027-01-11'],
  ['Saturday', '2027-01-16', '2027-01-18'],
  ['Sunday', '2027-01-17', '2027-01-18'],
])('on %s %s, editing starts at the week of %s', (_weekday, today, expectedWeekStart) => {
  expect(getFirstEditableWeekStart(today)).toBe(expectedWeekStart);
});

describe('describeItemDeletion', () => {
  it('names the date of each special', () => {
    const specials = [buildSpecial(), buildSpecial({ weekStart: '2027-02-01', weekday: 5 })];

    expect(describeItemDeletion(specials)).toContain('Its specials on Jan 13 and Feb 5 go too.');
  });

  it('mentions no special when the item has none', () => {
    expect(describeItemDeletion([])).not.toContain('special');
  });

  it('warns in general while the specials are unknown', () => {
    expect(describeItemDeletion(undefined)).toContain('Any specials that use it go too.');
  });
});
