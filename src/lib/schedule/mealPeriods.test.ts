import {
  describeClosedRejection,
  describeClosedSelection,
  describeOrderingWindow,
  getDefaultMealPeriod,
} from './mealPeriods';
import { buildMenuItem, buildScheduleAt } from '../../../test/factories';

const ALL_DAY = ['breakfast', 'snack', 'lunch'];
const MORNING = ['breakfast', 'snack'];

it.each([
  ['the latest open period', '07:00', [ALL_DAY], null, 'lunch'],
  ['the latest that serves every line', '07:00', [ALL_DAY, MORNING], null, 'snack'],
  ['the preferred period while it is open', '07:00', [ALL_DAY], 'breakfast', 'breakfast'],
  ['another period once the preferred one has closed', '07:30', [ALL_DAY], 'breakfast', 'lunch'],
  ['another period if the preferred one misses a line', '07:00', [['lunch']], 'snack', 'lunch'],
  [
    "the cart's last period once all of them have closed",
    '10:00',
    [ALL_DAY, MORNING],
    null,
    'snack',
  ],
  [
    'the period that serves most lines if none serves all',
    '07:00',
    [MORNING, MORNING, ['lunch']],
    null,
    'snack',
  ],
])('defaults to %s', (_description, timeOfDay, itemPeriods, preferredPeriod, expected) => {
  const items = itemPeriods.map((mealPeriods) => buildMenuItem({ mealPeriods }));

  expect(getDefaultMealPeriod(items, buildScheduleAt(timeOfDay), preferredPeriod)).toBe(expected);
});

it.each([
  ['05:59', 'Ordering for lunch opens at 6:00 AM'],
  ['11:15', 'Ordering for lunch has closed'],
])('describes a closed rejection at %s', (timeOfDay, expected) => {
  expect(describeClosedRejection('lunch', buildScheduleAt(timeOfDay))).toBe(expected);
});

it.each([
  ['07:00', 'Lunch orders are open until 11:15 AM.'],
  ['11:15', 'Ordering has closed for today. Ordering opens tomorrow at 6:00 AM.'],
])('describes the ordering hours at %s', (timeOfDay, expected) => {
  expect(describeOrderingWindow(buildScheduleAt(timeOfDay))).toBe(expected);
});

it.each([
  ['lunch', ALL_DAY, null],
  ['snack', ALL_DAY, "Snack isn't open now. Tap Lunch to switch."],
  ['snack', MORNING, "Snack isn't open now, so you can't order Hot Cocoa."],
])(
  'describes %s for an item served at %j while only lunch is open',
  (period, mealPeriods, expected) => {
    const items = [buildMenuItem({ name: 'Hot Cocoa', mealPeriods })];

    expect(describeClosedSelection(period, ['lunch'], items)).toBe(expected);
  },
);
