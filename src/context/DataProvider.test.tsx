import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildCartLine } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const FIRST_ITEM_NAME = 'Bean & Cheese Burrito';

it.each([
  ['invalid JSON', '{"lines":['],
  ['null', 'null'],
  ['JSON of the wrong shape', '{"version":1,"state":{"lines":[7]},"items":[null],"pages":{}}'],
])('starts normally when every stored value is %s', async (_description, damagedValue) => {
  const { services, restartApp } = await renderApp({ route: 'Menu', cartLines: [buildCartLine()] });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiSet(keys.map((key) => [key, damagedValue]));

  await restartApp();

  expect(await screen.findByText(FIRST_ITEM_NAME)).toBeOnTheScreen();
  expect(services.crashReporter.recordError).not.toHaveBeenCalled();
});

it.each([
  ['a captive portal', 200],
  ['a proxy', 502],
])('shows "No connection" and the cached menu when %s answers %i', async (_description, status) => {
  const { server, restartApp } = await renderApp({ route: 'Menu' });
  jest
    .spyOn(server, 'handleRequest')
    .mockResolvedValue({ status, contentType: 'text/html', body: '<html></html>' });

  await restartApp();

  expect(await screen.findByText(FIRST_ITEM_NAME)).toBeOnTheScreen();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
