import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createFakeTokenStorage } from '../test/fakeServices';
import { renderApp } from '../test/renderApp';

jest.mock('expo-splash-screen');

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

function renderWithCredentialLoader(loadCredentials: () => Promise<null>) {
  return renderApp({
    services: { tokenStorage: { ...createFakeTokenStorage(), loadCredentials } },
  });
}

it('opens on Home with the four student tabs', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(4);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('keeps the splash screen while the stored data loads', async () => {
  await renderWithCredentialLoader(() => new Promise(() => undefined));

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

it('hides the splash screen once Home is ready', async () => {
  await renderApp();

  expect(hideSplashScreen).toHaveBeenCalled();
});

it('hides the splash screen when the stored data fails to load', async () => {
  // React logs every error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);

  await renderWithCredentialLoader(() => Promise.reject(new Error('The keychain is locked')));

  expect(hideSplashScreen).toHaveBeenCalled();
});
