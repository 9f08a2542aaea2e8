import { AccessibilityInfo } from 'react-native';

import { renderCheckout } from '../../../test/checkoutActions';
import { pressButton, pressControl } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces each change of a quantity, but not its initial value', async () => {
  await renderCheckout({ route: 'Home' });
  await pressControl('tab', 'Order');

  await pressButton('Increase Pepperoni Slice');
  await pressButton('Decrease Pepperoni Slice');

  expect(announce.mock.calls.flat()).toEqual(['2', '1']);
});

it('announces a lost connection', async () => {
  const { server } = await renderApp();

  await server.setOnline(false);

  expect(announce.mock.calls.flat()).toEqual(['No connection']);
});
