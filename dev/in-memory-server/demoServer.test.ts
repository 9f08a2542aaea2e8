import { createDemoServer } from './demoServer';
import demoOrders from '../demo-data/orders.json';

it.each([
  ['a Wednesday evening', '2027-01-13T22:30:00', '2027-01-13T06:45:00.000-08:00'],
  ['a Sunday', '2027-01-17T12:00:00', '2027-01-15T06:45:00.000-08:00'],
])('starts at 6:45 on the latest school day on %s', (_description, localTime, expectedTime) => {
  jest.setSystemTime(new Date(localTime));

  expect(createDemoServer().clock.getTime()).toBe(expectedTime);
});

it('numbers the demo orders from 1', () => {
  expect(createDemoServer().orders).toMatchObject(
    demoOrders.map(({ lastName, status }, index) => ({ lastName, status, orderNumber: index + 1 })),
  );
});
