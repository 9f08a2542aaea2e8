import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

// expo-notifications bundles Firebase Messaging, which registers a push token unless it is disabled.
const DISABLED_ANDROID_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_sessions_enabled',
];

const withDisabledAndroidFlags: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const flag of DISABLED_ANDROID_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return manifestConfig;
  });

const withoutIosSessionEvents: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.FirebaseSessionsEnabled = false;
    return plistConfig;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });

/** Turns off Firebase's session events and remote push. List it first, so that its mods run last. */
const withCrashReportsOnly: ConfigPlugin = (config) =>
  withPlugins(config, [withDisabledAndroidFlags, withoutIosSessionEvents, withoutPushEntitlement]);

export default withCrashReportsOnly;
