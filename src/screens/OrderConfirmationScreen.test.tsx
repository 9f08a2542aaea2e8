import { screen } from '@testing-library/react-native';

import { renderCheckout } from '../../test/checkoutActions';
import { fillField, pressButton, pressControl } from '../../test/formActions';

it('returns to the whole menu, without the search that filled the cart', async () => {
  await renderCheckout({ route: 'Menu' });
  await fillField('Search the menu', 'pepperoni');
  await pressControl('tab', 'Order');
  await pressButton(/^Send order/);

  await pressButton('Back to menu');

  expect(screen.getByRole('searchbox', { name: 'Search the menu' })).toHaveDisplayValue('');
});
