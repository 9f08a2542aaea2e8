const { existsSync } = require('node:fs');
const path = require('node:path');

// `expo prebuild` copies the Firebase files here. The GOOGLE_SERVICES_* variables cannot decide,
// because Android Studio and CocoaPods evaluate this file without them.
const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/Lunchbell/GoogleService-Info.plist',
};

// Crashlytics adds a build step that fails without the Firebase file, so it is not linked then.
const unlinkedPlatforms = Object.entries(FIREBASE_FILES)
  .filter(([, file]) => !existsSync(path.join(__dirname, file)))
  .map(([platform]) => [platform, null]);

module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': { platforms: Object.fromEntries(unlinkedPlatforms) },
  },
};
