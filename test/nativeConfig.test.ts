import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { packages } from '../package-lock.json';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

/** Gradle merges these into the app's manifest, so introspection does not show them. */
async function readLibraryManifests() {
  const paths = Object.keys(packages)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const documents = await Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return documents.map((document) => document.manifest);
}

test('Android cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the app and its libraries request only camera, internet and vibration', async () => {
  const libraryManifests = await readLibraryManifests();
  const declarations = [manifest, ...libraryManifests].flatMap(
    (source) => source['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }

  expect(libraryManifests).not.toHaveLength(0);
  expect([...permissions].sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('the ML Kit uploader has no backend', () => {
  expect(manifest.application[0].service).toContainEqual({
    $: {
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    },
  });
});

test('iOS has no microphone text', () => {
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('iOS explains the camera in English and German', () => {
  expect(infoPlist.NSCameraUsageDescription).toMatch('camera to read barcodes');
  expect(config.locales.en.ios.NSCameraUsageDescription).toBe(infoPlist.NSCameraUsageDescription);
  expect(config.locales.de.ios.NSCameraUsageDescription).toMatch('mit der Kamera Barcodes');
});
