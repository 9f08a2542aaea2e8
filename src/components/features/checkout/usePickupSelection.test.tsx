import { screen } from '@testing-library/react-native';

import { getSendButton, renderCheckout, submitOrder } from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildCartLine } from '../../../../test/factories';
import { pressButton, pressControl } from '../../../../test/formActions';
import { stubLunchSlots } from '../../../../test/pickupSlots';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { advanceTime } from '../../../../test/timers';

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

describe('meal period', () => {
  it('offers the open periods only, and preselects the latest', async () => {
    await renderCheckout();

    expect(screen.queryByRole('radio', { name: 'Breakfast' })).not.toBeOnTheScreen();
    expect(getRadio('Snack')).not.toBeChecked();
    expect(getRadio('Lunch')).toBeChecked();
  });

  it('is not swapped when it closes while selected', async () => {
    const { server } = await renderCheckout();
    await pressControl('radio', 'Snack');
    server.setTime(buildSchoolInstant('09:45'));
    await advanceTime(1000);

    await submitOrder();

    expect(screen.getByText('Ordering for snack has closed')).toBeOnTheScreen();
    expect(getRadio('Lunch')).not.toBeChecked();
    expect(server.orders).toEqual([]);
  });

  it('is not swapped when the server rejects a line for it', async () => {
    const { server } = await renderCheckout();
    server.findItem('Pepperoni Slice').mealPeriods = ['snack'];

    await submitOrder();

    expect(screen.getByText('Not served at lunch')).toBeOnTheScreen();
    expect(getRadio('Lunch')).toBeChecked();
  });

  it("names the cart's last period when none of them is open", async () => {
    await renderCheckout({
      now: buildSchoolInstant('10:00'),
      cartLines: [buildCartLine({ name: 'Butter Croissant' })],
    });

    await submitOrder();

    expect(screen.getByText('Ordering for snack has closed')).toBeOnTheScreen();
  });

  it('names a line that the selected period does not serve', async () => {
    await renderCheckout({ cartLines: [buildCartLine({ name: 'Tomato Soup' })] });

    await pressControl('radio', 'Snack');

    expect(screen.getByText('Not served at snack')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('says why nothing is open', async () => {
    await renderCheckout({ now: buildSchoolInstant('09:00', '2027-01-16') });

    expect(screen.getByText(/closed for the weekend. Ordering opens Monday/)).toBeOnTheScreen();
  });
});

describe('pickup slot', () => {
  function renderSlots(remainingCapacities: number[], lastSlotStart?: string) {
    const server = new ControllableServer();
    stubLunchSlots(server, remainingCapacities);
    const lastPickupSlotStarts = lastSlotStart ? { lunch: lastSlotStart } : {};
    return renderCheckout({
      server,
      preferences: { lastPaymentMethod: 'cash', lastPickupSlotStarts },
    });
  }

  function listRequestedSlots(server: ControllableServer) {
    return server.listRequests('POST /orders').map(({ body }) => body.pickupSlotStart);
  }

  it("preselects the student's last time", async () => {
    await renderSlots([0, 5, 5], '12:10:00');

    expect(getRadio('12:00 · Full')).toBeDisabled();
    expect(getRadio('12:10')).toBeChecked();
  });

  it('says at once that the preselected slot has filled', async () => {
    const { server } = await renderSlots([1, 5]);

    stubLunchSlots(server, [0, 5]);
    await server.emitEvent('availability');

    expect(screen.getByRole('alert')).toHaveTextContent('12:00 PM has filled up.');
  });

  it('offers the next slot when the preselected one fills', async () => {
    const { server } = await renderSlots([1, 5]);
    stubLunchSlots(server, [0, 5]);
    await server.emitEvent('availability');
    server.stubError('POST /orders', 409, { code: 'slot_full', nextSlotStart: '12:05:00' });

    await submitOrder();
    server.removeStub('POST /orders');
    await pressButton('Send for 12:05 PM');

    expect(listRequestedSlots(server)).toEqual(['12:00:00', '12:05:00']);
  });

  it('is not sent for a period without slots', async () => {
    const { server } = await renderSlots([5, 5]);
    await pressControl('radio', '12:05');
    await pressControl('radio', 'Snack');

    await submitOrder();

    expect(listRequestedSlots(server)).toEqual([null]);
  });

  it('disables Send when every slot is full', async () => {
    await renderSlots([0, 0]);

    expect(screen.getByText('Every pickup time for this meal is full')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });
});
