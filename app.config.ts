import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.frontage.mobile';
// Equals colors.primary in constants/theme.ts, which Expo's config loader cannot import.
const PRIMARY_COLOR = '#134686';
const googleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;

const CAMERA_PURPOSE = 'Frontage uses the camera to photograph sites and to scan store IDs.';
const PHOTOS_PURPOSE = 'Frontage attaches the photos you choose to recces, deployments and designs.';
const LOCATION_PURPOSE =
  'Frontage records your location when you check in at a site, and uses it to show the sites nearest to you.';

const COLLECTED_DATA_TYPES = [
  'PreciseLocation',
  'EmailAddress',
  'Name',
  'UserID',
  'PhotosorVideos',
  'OtherUserContent',
];

// The reasons that the privacy manifests of React Native and the Expo modules give for each API.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Frontage',
  slug: 'frontage',
  description: 'Surveys, installs, approvals and costs for site branding projects.',
  version,
  scheme: 'frontage',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icons/app.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would replay an outdated outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Expo's project template and expo-secure-store's biometric dependency add these.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'en-GB',
    themeColor: PRIMARY_COLOR,
    favicon: './assets/icons/favicon.png',
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: PRIMARY_COLOR }],
    ['expo-camera', { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_PURPOSE, photosPermission: PHOTOS_PURPOSE, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default config;
