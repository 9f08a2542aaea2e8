import { describeBothServers, expect, test } from './fixtures';

const registration = { email: 'zoe@westview.example', firstName: 'Zoë', lastName: 'O’Brien' };

describeBothServers(() => {
  test('a verified registration creates a student', async ({ guest }) => {
    await guest.sendRequest('POST', '/auth/register', { body: registration });

    await guest.verifyCode(registration.email);

    expect((await guest.sendRequest('GET', '/account')).body).toMatchObject({
      ...registration,
      role: 'student',
      schoolVerified: true,
    });
  });

  test('registration rejects another domain', async ({ guest }) => {
    const body = { ...registration, email: 'zoe@mail.example' };

    expect(await guest.sendRequest('POST', '/auth/register', { body })).toMatchObject({
      status: 422,
      body: { code: 'invalid_request', fields: [{ field: 'email' }] },
    });
  });

  test('a wrong code is incorrect', async ({ guest }) => {
    await guest.sendRequest('POST', '/auth/register', { body: registration });
    const body = { email: registration.email, code: '000000' };

    expect(await guest.sendRequest('POST', '/auth/verify', { body })).toMatchObject({
      status: 401,
      body: { code: 'invalid_code', reason: 'incorrect' },
    });
  });

  test('a revoked token cannot order as a guest', async ({ student }) => {
    const lines = [await student.buildLine()];
    const body = {
      lines,
      firstName: 'Maya',
      lastName: 'Núñez',
      mealPeriod: 'lunch',
      paymentMethod: 'cash',
    };

    await student.sendRequest('POST', '/auth/signout');

    expect((await student.sendRequest('POST', '/orders', { body })).status).toBe(401);
  });

  test("a deleted account's orders do not become the phone's guest orders", async ({ student }) => {
    await student.createOrder();

    expect((await student.sendRequest('DELETE', '/account')).status).toBe(204);
    student.token = null;

    expect(await student.listOrderNumbers()).toEqual([]);
  });
});
