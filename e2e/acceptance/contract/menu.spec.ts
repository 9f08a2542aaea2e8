import { zAvailability, zMenu, zStaffMenu } from '@/services/generated/zod.gen';

import { describeBothServers, expect, test } from './fixtures';
import demoMenu from '../../../dev/demo-data/menu.json';
import { buildSchoolInstant } from '../../../test/schoolTime';

describeBothServers(() => {
  test("the menu has the categories in order and this week's specials", async ({ guest }) => {
    const menu = zMenu.parse((await guest.sendRequest('GET', '/menu')).body);

    expect(menu.categories).toMatchObject(demoMenu.categories.map(({ name }) => ({ name })));
    expect(menu.specials).toMatchObject(
      demoMenu.specials.map(({ weekday, note }) => ({ weekStart: '2027-01-11', weekday, note })),
    );
  });

  test('the staff menu has every item', async ({ staff }) => {
    const { items } = zStaffMenu.parse((await staff.sendRequest('GET', '/staff/menu')).body);

    expect(items).toHaveLength(demoMenu.categories.flatMap((category) => category.items).length);
  });

  test("availability gives each period's state with the school's offset", async ({ guest }) => {
    const { body } = await guest.sendRequest('GET', '/availability');

    expect(zAvailability.parse(body)).toMatchObject({
      serviceDate: '2027-01-13',
      serviceDateEndsAt: '2027-01-14T00:00:00-08:00',
      closure: null,
      periods: [
        { period: 'breakfast', isOpen: false },
        { period: 'snack', isOpen: true },
        { period: 'lunch', isOpen: true, closesAt: '2027-01-13T11:15:00-08:00' },
      ],
    });
  });

  test('availability on Saturday names Monday', async ({ guest, contractServer }) => {
    await contractServer.setTime(buildSchoolInstant('09:00', '2027-01-16'));

    expect((await guest.sendRequest('GET', '/availability')).body).toMatchObject({
      closure: { kind: 'weekend' },
      nextOpening: { period: 'breakfast', opensAt: '2027-01-18T06:00:00-08:00' },
    });
  });
});
