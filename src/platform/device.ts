import { Linking, Platform } from 'react-native';

import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { keepScreenAwake } from './keepAwake';
import { printHtml } from './printing';
import { cameraScanner } from './scanner';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';
import { secureTokenStorage } from './tokenStorage';
import type { DeviceServices } from './types';

export const deviceServices: DeviceServices = {
  tokenStorage: secureTokenStorage,
  scanner: cameraScanner,
  files: deviceFiles,
  haptics: deviceHaptics,
  printHtml,
  keepScreenAwake,
  openSystemSettings: () => void Linking.openSettings(),
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
};
