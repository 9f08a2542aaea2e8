import { getPeriodStatus } from './periodStatus';
import { buildScheduleAt } from '../../../test/factories';

it.each([
  ['05:59', 'upcoming', 'Opens at 6:00'],
  ['10:44', 'open', 'Order by 11:15'],
  ['10:45', 'closing', 'Closes in 30 min'],
  ['11:14', 'closing', 'Closes in 1 min'],
  ['11:15', 'closed', 'Closed'],
])('at %s lunch is %s: "%s"', (timeOfDay, kind, label) => {
  const schedule = buildScheduleAt(timeOfDay);
  const lunch = schedule.periods.find(({ period }) => period === 'lunch')!;

  expect(getPeriodStatus(schedule, lunch)).toEqual({ kind, label });
});
