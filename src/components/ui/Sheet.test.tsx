import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';

import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { renderKitchen } from '../../../test/renderKitchen';
import { advanceTime, flushUpdates } from '../../../test/timers';

// Paper's surface is two nested views on iOS, and one on Android.
const INNER_SURFACE_ID = 'modal-surface';
const OUTER_SURFACE_ID = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : INNER_SURFACE_ID;

async function openCartPreview() {
  await renderApp({ route: 'Menu' });
  await pressButton(/^Cart/);
}

it('stretches the content of a full-height sheet', async () => {
  await renderKitchen('PickupCounter', []);

  await pressButton('Search by name');

  expect(screen.getByTestId(INNER_SURFACE_ID)).toHaveStyle(
    Platform.OS === 'ios' ? { flex: 1 } : { height: '100%' },
  );
});

it('limits the content to the available height', async () => {
  await openCartPreview();

  expect(screen.getByTestId(INNER_SURFACE_ID)).toHaveStyle({ maxHeight: '100%' });
});

it('limits the width of the centred view in a wide window', async () => {
  await openCartPreview();

  expect(screen.getByTestId(OUTER_SURFACE_ID)).toHaveStyle({ width: MAX_CONTENT_WIDTH });
});

it('handles the back button before the navigator does', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCartPreview();
  const [, newestHandler] = addEventListener.mock.lastCall;

  await flushUpdates(newestHandler);
  await advanceTime(1000);

  expect(screen.queryByText('Your cart is empty')).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Menu' })).toBeSelected();
});
