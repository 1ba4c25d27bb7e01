import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Expo loads this file without a bundler, so it cannot import contracts/ or constants/.
const APPLICATION_ID = 'com.milewright.app';
const ACCENT_COLOR = '#345bff';

/** A development build runs the dev entry, which needs the local network and no deployment. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

function requireVariable(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Environment variable ${name} is not set. See docs/releasing.md.`);
  return value;
}

/** The app reads these values with readConfiguration. */
function getDeployment() {
  const functionsUrl = requireVariable('MILEWRIGHT_FUNCTIONS_URL');
  if (!functionsUrl.startsWith('https://')) {
    throw new Error(`MILEWRIGHT_FUNCTIONS_URL must start with https://, received ${functionsUrl}`);
  }
  return {
    functionsUrl,
    firebaseApiKey: requireVariable('MILEWRIGHT_FIREBASE_API_KEY'),
    firebaseProjectId: requireVariable('MILEWRIGHT_FIREBASE_PROJECT_ID'),
    aiProviderName: requireVariable('MILEWRIGHT_AI_PROVIDER_NAME'),
  };
}

const CAMERA_PERMISSION =
  'Milewright uses the camera to photograph warning lights, car parts and service receipts.';

const config: ExpoConfig = {
  name: 'Milewright',
  slug: 'milewright',
  scheme: 'milewright',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: isDevelopmentBuild ? {} : { deployment: getDeployment() },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The phone holds the only copy of the records, so they belong in its iCloud backup.
      RCTAsyncStorageExcludeFromBackup: false,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // expo-task-manager persists its jobs; without this the first location update crashes the app.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries request these, but the system pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // First in the list, so that it runs after the plugins whose additions it removes.
    './plugins/withoutUnusedCapabilities',
    './plugins/withAndroidBackupRules',
    ['./plugins/withAsyncStorageSize', { megabytes: 256 }],
    'expo-router',
    ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopmentBuild } }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#f8f9fa',
        dark: { backgroundColor: '#050509' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Milewright opens the photo you choose for a diagnosis or a receipt.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Milewright uses your location to measure the distance of drives that you choose to track. The route stays on this phone and is deleted when you save the trip.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The module links Core Motion, and App Store Connect rejects such a binary without this.
        motionUsagePermission: 'Milewright does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
  ],
};

export default config;
