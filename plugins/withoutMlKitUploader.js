const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * expo-camera reads barcodes with ML Kit, which reports usage through Google's data transport
 * library. That library finds its upload backend through this service; without it, it has none.
 */
module.exports = function withoutMlKitUploader(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
