import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { TAB_BAR_HEIGHT } from '@/constants/theme';

import { renderTicket } from '../../test/checkoutActions';
import type { RouteName } from '../../test/navigationState';
import { listAncestorStyles } from '../../test/styles';
import { flushUpdates } from '../../test/timers';

const KEYBOARD_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

async function showToast(route: RouteName) {
  const { server, order } = await renderTicket({ status: 'preparing' }, { route });
  order.status = 'ready';
  await server.emitEvent('my_orders');
  return screen.findByText('Order #1 is ready');
}

it.each([
  { route: 'Home', bottom: TAB_BAR_HEIGHT },
  { route: 'OrderHistory', bottom: 0 },
] as const)('raises a toast by $bottom points on $route', async ({ route, bottom }) => {
  const toast = await showToast(route);

  const wrapperStyle = listAncestorStyles(toast).find(({ position }) => position === 'absolute');
  expect(wrapperStyle).toMatchObject({ bottom });
});

it('raises a toast above the keyboard', async () => {
  const toast = await showToast('Menu');
  const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } };
  await flushUpdates(() => fireEvent(toast, 'layout', layoutEvent));

  await flushUpdates(() =>
    DeviceEventEmitter.emit(KEYBOARD_EVENT, { endCoordinates: { screenY: 500 } }),
  );

  expect(listAncestorStyles(toast)).toContainEqual(expect.objectContaining({ paddingBottom: 300 }));
});
