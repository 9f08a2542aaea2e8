import { impactAsync, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics');

it('plays a light impact', () => {
  deviceHaptics.playImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('plays the success pattern', () => {
  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
