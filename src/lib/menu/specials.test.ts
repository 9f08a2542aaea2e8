import { describeItemSpecial, listSpecialDays } from './specials';
import { buildMenu, buildMenuItem } from '../../../test/factories';

const menu = buildMenu();

describe('listSpecialDays', () => {
  function listTodayFlags(today: string | undefined) {
    return listSpecialDays(menu, today).map(({ isToday }) => isToday);
  }

  it('lists Monday to Friday, including days without a special', () => {
    const specials = menu.specials.filter(({ weekday }) => weekday === 2);

    const days = listSpecialDays({ ...menu, specials }, '2027-01-13');

    expect(days.map(({ date, item }) => [date, item?.name])).toEqual([
      ['2027-01-11', undefined],
      ['2027-01-12', 'Street Tacos'],
      ['2027-01-13', undefined],
      ['2027-01-14', undefined],
      ['2027-01-15', undefined],
    ]);
  });

  it('marks today', () => {
    expect(listTodayFlags('2027-01-13')).toEqual([false, false, true, false, false]);
  });

  it.each([
    ['on Sunday', '2027-01-17'],
    ['while the date is unknown', undefined],
  ])('keeps the week and marks no day %s', (_situation, today) => {
    expect(listTodayFlags(today)).toEqual([false, false, false, false, false]);
  });

  it('lists no days for a menu that was cached last week', () => {
    expect(listSpecialDays(menu, '2027-01-18')).toEqual([]);
  });
});

describe('describeItemSpecial', () => {
  it.each([
    ['Chicken Katsu Curry', "Today's special · With steamed rice"],
    ['Smash Burger', "Friday's special · With oven fries"],
    ['Milk', null],
  ])('on Wednesday describes %s as %j', (name, expectedText) => {
    expect(describeItemSpecial(menu, buildMenuItem({ name }).id, '2027-01-13')).toBe(expectedText);
  });
});
