import { describeLowStock, getItemRestriction } from './itemAvailability';
import { buildMenuItem, buildSchedule, buildScheduleAt } from '../../../test/factories';
import { buildSpecial } from '../../../test/managerFactories';

describe('getItemRestriction', () => {
  const item = buildMenuItem({ mealPeriods: ['breakfast', 'snack'] });

  it('allows an item while any of its periods is open', () => {
    expect(getItemRestriction(item, [], buildSchedule())).toBeNull();
  });

  it.each([
    ['05:59', 'Not open yet'],
    ['09:45', 'Ordering closed'],
  ])('at %s says "%s"', (timeOfDay, label) => {
    const schedule = buildScheduleAt(timeOfDay);

    expect(getItemRestriction(item, [], schedule)).toEqual({ kind: 'closed', label });
  });

  it('reports an item without remaining stock as sold out', () => {
    const schedule = buildSchedule({ remainingStock: { [item.id]: 0 } });

    expect(getItemRestriction(item, [], schedule)).toEqual({ kind: 'sold_out', label: 'Sold out' });
  });

  it('applies the sold-out switch without a schedule', () => {
    expect(getItemRestriction({ ...item, soldOut: true }, [], null)?.kind).toBe('sold_out');
  });

  it('allows any other item without a schedule', () => {
    expect(getItemRestriction({ ...item, specialOnly: true }, [], null)).toBeNull();
  });
});

describe('getItemRestriction for a special-only item on a Wednesday', () => {
  const item = buildMenuItem({ specialOnly: true });

  it("allows Wednesday's special", () => {
    expect(getItemRestriction(item, [buildSpecial({ weekday: 3 })], buildSchedule())).toBeNull();
  });

  it('names its other days in order', () => {
    const specials = [buildSpecial({ weekday: 5 }), buildSpecial({ weekday: 1 })];

    expect(getItemRestriction(item, specials, buildSchedule())?.label).toBe(
      'Served Monday and Friday',
    );
  });

  it("ignores last week's special", () => {
    const specials = [buildSpecial({ weekday: 3, weekStart: '2027-01-04' })];

    expect(getItemRestriction(item, specials, buildSchedule())?.label).toBe('Not served this week');
  });
});

describe('describeLowStock', () => {
  it.each([
    [null, null],
    [6, null],
    [5, '5 left'],
    [1, '1 left'],
  ])('describes %s as %j', (remainingStock, expectedLabel) => {
    expect(describeLowStock(remainingStock)).toBe(expectedLabel);
  });
});
