import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.fleetbook.app';
const BRAND_COLOR = '#1F5AF0';
const LIGHT_BACKGROUND_COLOR = '#F4F5F7';
const DARK_BACKGROUND_COLOR = '#0B0F17';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

// Expo CLI sets NODE_ENV to "production" whenever it bundles a release. The app sends card data to this server.
if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must start with https:// in a release build, received ${serverUrl}`,
  );
}

const config: ExpoConfig = {
  name: 'Fleetbook',
  slug: 'fleetbook',
  scheme: 'fleetbook',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would send another phone's outbox again.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs but does not declare this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fleetbook shows your office and the customer where the truck is, from pickup until delivery.',
        locationAlwaysAndWhenInUsePermission:
          'Fleetbook keeps sharing the truck’s location during a trip while the app is closed. It stops when you deliver.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Fleetbook uses the camera to photograph the cargo and papers as proof of delivery.',
        photosPermission: 'Fleetbook attaches the photos you choose to a proof of delivery.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
