import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('records an error in Crashlytics', () => {
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
  const error = new Error('Render failed');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

it('does not load Crashlytics in a build without Firebase files', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createCrashReporter().recordError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});
