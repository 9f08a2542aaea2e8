import { zBulkOrderResult, zStaffOrderList } from '@/services/generated/zod.gen';

import { describeBothServers, expect, test } from './fixtures';
import { buildSchoolInstant } from '../../../test/schoolTime';

describeBothServers(() => {
  test('staff calls reject a guest and a student', async ({ guest, student }) => {
    expect((await guest.sendRequest('GET', '/staff/orders')).status).toBe(401);
    expect((await student.sendRequest('GET', '/staff/orders')).status).toBe(403);
  });

  test("staff list a period's orders without their keys", async ({ guest, staff }) => {
    await guest.createOrder({ mealPeriod: 'snack' });
    await guest.createOrder({ mealPeriod: 'lunch' });

    const { body } = await staff.sendRequest('GET', '/staff/orders', {
      query: { mealPeriod: 'lunch' },
    });

    expect(zStaffOrderList.parse(body).orders).toMatchObject([
      { orderNumber: 2, idempotencyKey: null },
    ]);
  });

  test('an outdated expected status is a status_conflict', async ({ guest, staff }) => {
    const order = await staff.markReady(await guest.createOrder());

    const { body } = await staff.sendStaffAction(order, 'advance', { expectedStatus: 'preparing' });

    expect(body).toMatchObject({ code: 'status_conflict', status: 'ready' });
  });

  test('collecting records the method really used', async ({ guest, staff }) => {
    const order = await staff.markReady(await guest.createOrder({ paymentMethod: 'cash' }));

    const { body } = await staff.sendStaffAction(order, 'advance', {
      expectedStatus: 'ready',
      markPaid: true,
      paymentMethod: 'card',
    });

    expect(body).toMatchObject({ status: 'collected', paid: true, paidMethod: 'card' });
  });

  test('an order can be paid only once it is ready', async ({ guest, staff }) => {
    const order = await guest.createOrder();
    expect((await staff.sendStaffAction(order, 'paid', {})).status).toBe(409);

    await staff.markReady(order);

    expect((await staff.sendStaffAction(order, 'paid', {})).body).toMatchObject({ paid: true });
  });

  test('a staff cancellation keeps its reason', async ({ guest, staff }) => {
    const order = await guest.createOrder();

    const { body } = await staff.sendStaffAction(order, 'cancel', { reason: 'Oven is off' });

    expect(body).toMatchObject({ cancelledByStaff: true, cancellationReason: 'Oven is off' });
  });

  test('no-show is allowed only once pickup has ended', async ({
    guest,
    staff,
    contractServer,
  }) => {
    const order = await staff.markReady(await guest.createOrder());
    expect((await staff.sendStaffAction(order, 'no-show')).body).toMatchObject({
      code: 'pickup_not_ended',
    });

    await contractServer.setTime(buildSchoolInstant('12:35'));

    expect((await staff.sendStaffAction(order, 'no-show')).body).toMatchObject({
      status: 'no_show',
    });
  });

  test('a bulk advance skips a ready order', async ({ guest, staff }) => {
    const orders = [await guest.createOrder(), await staff.markReady(await guest.createOrder())];
    const entries = orders.map(({ id, status }) => ({ id, expectedStatus: status }));

    const { body } = await staff.sendRequest('POST', '/staff/orders/bulk', {
      body: { action: 'advance', orders: entries },
    });

    expect(zBulkOrderResult.parse(body)).toMatchObject({
      updated: [{ orderNumber: 1, status: 'preparing' }],
      skipped: [{ orderNumber: 2, status: 'ready' }],
    });
  });

  test('only earlier days have unfinished orders', async ({ guest, staff, contractServer }) => {
    const { id } = await guest.createOrder();
    await contractServer.setTime(buildSchoolInstant('07:00', '2027-01-14'));
    await guest.createOrder();

    const { body } = await staff.sendRequest('GET', '/staff/orders/unfinished');

    expect(body).toMatchObject({ orders: [{ id }] });
  });
});
