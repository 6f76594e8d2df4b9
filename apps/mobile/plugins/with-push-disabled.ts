import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

/** This content provider initialises Firebase when the process starts. */
const FIREBASE_PROVIDER_REMOVAL = {
  $: {
    'android:name': 'com.google.firebase.provider.FirebaseInitProvider',
    'android:authorities': '${applicationId}.firebaseinitprovider',
    'tools:node': 'remove',
  },
};

const withoutFirebaseProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application: AndroidConfig.Manifest.ManifestApplication & {
      provider?: { $: Record<string, string> }[];
    } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherProviders = (application.provider ?? []).filter(
      ({ $ }) => $['android:name'] !== FIREBASE_PROVIDER_REMOVAL.$['android:name'],
    );
    application.provider = [...otherProviders, FIREBASE_PROVIDER_REMOVAL];
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * Removes the push support that expo-notifications adds, since reminders are local. Mods run in
 * reverse order, so app.json must list this plugin before expo-notifications.
 */
const withPushDisabled: ConfigPlugin = (config) =>
  withPlugins(config, [withoutFirebaseProvider, withoutPushEntitlement]);

export default withPushDisabled;
