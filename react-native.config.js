const hasFirebaseFiles = Boolean(
  process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST,
);

// Crashlytics adds an Xcode build phase that fails without the Firebase file, so it is not linked then.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: null, android: null } } },
};
