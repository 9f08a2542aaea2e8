import { createConnectivity } from './connectivity';
import { createNetworkServices } from './network';

jest.mock('./connectivity', () => ({ createConnectivity: jest.fn() }));

it('sends requests to the given address', () => {
  const { httpClient } = createNetworkServices('https://school.example/lunch');

  expect(httpClient.getUri({ url: '/menu' })).toBe('https://school.example/lunch/menu');
});

it('ignores a trailing slash in the address', () => {
  createNetworkServices('https://lunch.example/');

  expect(createConnectivity).toHaveBeenLastCalledWith('https://lunch.example');
});
