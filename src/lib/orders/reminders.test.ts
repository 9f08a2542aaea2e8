import { describeReminder, getReminderDelaySeconds } from './reminders';
import { buildOrder } from '../../../test/factories';
import { buildSchoolInstant } from '../../../test/schoolTime';

it('names the pickup time without claiming that the order is ready', () => {
  expect(describeReminder(buildOrder({ orderNumber: 142, status: 'ready' }))).toEqual({
    title: 'Lunch pickup starts now',
    body: 'Order #142, 12:00–12:35. Tap to check your ticket.',
  });
});

it.each([
  ['11:58', 120],
  ['12:01', 1],
])('at %s, delays a 12:00 reminder by %i seconds', (timeOfDay, expected) => {
  expect(getReminderDelaySeconds(buildOrder(), Date.parse(buildSchoolInstant(timeOfDay)))).toBe(
    expected,
  );
});
