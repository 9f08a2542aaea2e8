import { randomUUID } from 'node:crypto';

import { describeBothServers, expect, test } from './fixtures';
import { buildSchoolInstant } from '../../../test/schoolTime';

describeBothServers(() => {
  test('an order is received with its number and total', async ({ guest }) => {
    expect(await guest.requestOrder()).toMatchObject({
      status: 201,
      body: { orderNumber: 1, status: 'received', totalCents: 700, specialRequest: '' },
    });
  });

  test('an order at the cutoff is rejected as closed', async ({ guest, contractServer }) => {
    await contractServer.setTime(buildSchoolInstant('11:15'));

    expect(await guest.requestOrder()).toMatchObject({
      status: 409,
      body: { code: 'closed', mealPeriod: 'lunch' },
    });
  });

  test('an item that staff switched off is sold_out', async ({ guest, staff }) => {
    const { menuItemId } = await guest.buildLine();
    await staff.sendRequest('PUT', `/staff/items/${menuItemId}/sold-out`, {
      body: { soldOut: true },
    });

    expect((await guest.requestOrder()).body).toMatchObject({
      code: 'sold_out',
      menuItemIds: [menuItemId],
    });
  });

  test("another day's special is sold_out", async ({ guest }) => {
    const { body } = await guest.requestOrder({ lines: [await guest.buildLine('Smash Burger')] });

    expect(body).toMatchObject({ code: 'sold_out' });
  });

  test('a breakfast item for lunch is a meal_period_mismatch', async ({ guest }) => {
    const { body } = await guest.requestOrder({
      lines: [await guest.buildLine('Bagel & Cream Cheese')],
    });

    expect(body).toMatchObject({ code: 'meal_period_mismatch' });
  });

  test('an outdated price is rejected with the new prices', async ({ guest }) => {
    const line = { ...(await guest.buildLine()), unitPriceCents: 300 };

    expect((await guest.requestOrder({ lines: [line] })).body).toMatchObject({
      code: 'price_changed',
      totalCents: 700,
      unitPrices: { [line.menuItemId]: 350 },
    });
  });

  test('a price change is confirmed only by the current total', async ({ guest }) => {
    const lines = [{ ...(await guest.buildLine()), unitPriceCents: 300 }];
    const fields = { lines, confirmPriceChange: true };

    expect((await guest.requestOrder({ ...fields, confirmedTotalCents: 650 })).status).toBe(409);
    expect((await guest.requestOrder({ ...fields, confirmedTotalCents: 700 })).status).toBe(201);
  });

  test('a guest is limited to two open orders', async ({ guest }) => {
    await guest.createOrder();
    await guest.createOrder();

    expect((await guest.requestOrder()).body).toMatchObject({ code: 'limit' });
  });

  test('a user is limited to one open order a period', async ({ student }) => {
    await student.createOrder({ mealPeriod: 'snack' });
    await student.createOrder({ mealPeriod: 'lunch' });

    expect((await student.requestOrder()).body).toMatchObject({ code: 'limit' });
  });

  test("a guest order does not count towards the user's limit", async ({ guest }) => {
    await guest.createOrder();
    await guest.signIn('student');

    await guest.createOrder();

    expect(await guest.listOrderNumbers()).toEqual([2, 1]);
  });

  test('a repeated key returns the first order, even past the cutoff', async ({
    guest,
    contractServer,
  }) => {
    const idempotencyKey = randomUUID();
    const { body } = await guest.requestOrder({}, idempotencyKey);
    await contractServer.setTime(buildSchoolInstant('11:30'));

    expect(await guest.requestOrder({}, idempotencyKey)).toEqual({ status: 200, body });
  });

  test('a repeated key with another request is an idempotency_conflict', async ({ guest }) => {
    const idempotencyKey = randomUUID();
    const { body: order } = await guest.requestOrder({}, idempotencyKey);

    const { body } = await guest.requestOrder({ paymentMethod: 'card' }, idempotencyKey);

    expect(body).toMatchObject({ code: 'idempotency_conflict', order });
  });

  test('guest orders are listed only on their service date', async ({ guest, contractServer }) => {
    await guest.createOrder();

    await contractServer.setTime(buildSchoolInstant('07:00', '2027-01-14'));

    expect(await guest.listOrderNumbers()).toEqual([]);
  });

  test('the owner cancels a received order', async ({ guest }) => {
    const { id } = await guest.createOrder();

    const { body } = await guest.sendRequest('POST', `/orders/${id}/cancel`);

    expect(body).toMatchObject({ status: 'cancelled', cancelledByStaff: false });
  });

  test("someone else's order is not found", async ({ guest, student }) => {
    const { id } = await student.createOrder();

    expect((await guest.sendRequest('POST', `/orders/${id}/cancel`)).status).toBe(404);
  });
});
