import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';

it('opens on Home with the four student tabs', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(4);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
