import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { LIGHT_COLORS } from './src/constants/theme';

const APP_ID = process.env.APP_ID ?? 'app.lunchbell';
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

const CAMERA_PERMISSION =
  'Cafeteria staff use the camera to scan pickup tickets and to photograph menu items.';

// Firebase's config plugins throw when its files are not configured.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Lunchbell',
  slug: 'lunchbell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: LIGHT_COLORS.primary,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would copy the device id, which gives access to a guest's orders, off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withCrashReportsOnly',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Cafeteria managers choose photos for menu items.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: LIGHT_COLORS.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 260,
        backgroundColor: LIGHT_COLORS.primary,
      },
    ],
    ...firebasePlugins,
  ],
};

export default config;
