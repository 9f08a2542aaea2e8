import { buildSchoolInstant } from '../../test/schoolTime';
import { expectText } from '../support/assertions';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/network';

// At these school times it is already Thursday in Tokyo, and still Tuesday in Honolulu.
const PHONE_TIME_ZONES = [
  { timezoneId: 'Asia/Tokyo', timeOfDay: '13:00', greeting: 'Good afternoon' },
  { timezoneId: 'Pacific/Honolulu', timeOfDay: '01:00', greeting: 'Good morning' },
];

for (const { timezoneId, timeOfDay, greeting } of PHONE_TIME_ZONES) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("highlights the school's day", async ({ page, server, openApp }) => {
      await server.setTime(buildSchoolInstant(timeOfDay));
      await page.clock.install({ time: buildSchoolInstant(timeOfDay) });

      await openApp();

      await expect(page.getByRole('button', { name: ', today:' })).toHaveAccessibleName(
        'Wednesday, today: Chicken Katsu Curry',
      );
      await expectText(page, greeting);
    });
  });
}

test('a period closes at its cutoff without a refetch', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp();
  await expect(page.getByLabel(/^Snack: Closes in \d min$/)).toBeVisible();
  await stallRequests(page, '/availability');

  await page.clock.fastForward('04:00');

  await expect(page.getByLabel('Snack: Closed')).toBeVisible();
});

test('Home starts the new week at midnight on Sunday', async ({ page, server, openApp }) => {
  const { id } = await server.findItem('Turkey Club');
  await server.callApi('manager', 'PUT', '/staff/specials/2027-01-18/1', {
    menuItemId: id,
    note: '',
  });
  await server.setTime(buildSchoolInstant('23:55', '2027-01-17'));
  await page.clock.install();
  await openApp();
  await expect(page.getByRole('button', { name: 'Monday: Meatball Pasta' })).toBeVisible();

  await server.setTime(buildSchoolInstant('00:00', '2027-01-18'));
  await page.clock.fastForward('05:00');

  await expect(page.getByRole('button', { name: 'Monday, today: Turkey Club' })).toBeVisible();
  await expect(page.getByLabel('Breakfast: Opens at 6:00')).toBeVisible();
});
