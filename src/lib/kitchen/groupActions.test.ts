import { getNextGroupAction } from './groupActions';
import { buildOrder, buildScheduleAt } from '../../../test/factories';

it.each([
  ['received', '11:00', 'start'],
  ['preparing', '11:00', 'markReady'],
  ['ready', '12:34', null],
  ['ready', '12:35', 'markNoShow'],
  ['collected', '12:35', null],
] as const)(
  'the next action for %s lunch orders at %s is %s',
  (status, timeOfDay, expectedAction) => {
    const schedule = buildScheduleAt(timeOfDay);

    expect(getNextGroupAction(buildOrder({ status }), schedule)).toBe(expectedAction);
  },
);
