import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.petliferecord';
const BRAND_COLOR = '#17594F';
const ACCENT_COLORS = { light: BRAND_COLOR, dark: '#86D3BC' };
const BACKGROUND_COLORS = { light: '#FAF7F1', dark: '#131715' };
const SPLASH_IMAGE = './assets/icons/splash.png';
const usageTexts = englishTexts.ios;

/** Permissions that Expo's template or a library's manifest would add, and that the app never uses. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Pet Life Record',
  slug: 'pet-life-record',
  scheme: 'petliferecord',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  primaryColor: BRAND_COLOR,
  updates: { enabled: false },
  locales: { en: './assets/locales/en.json', 'zh-Hans': './assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutAndroidDataExtraction',
    'expo-router',
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'], supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: SPLASH_IMAGE, backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        // Never shown. App Store validation requires the text of any binary that links the photo library's read API.
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: usageTexts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

/** Android's date and time dialogs and its text cursor take their colour from the theme's `colorAccent`. */
function withAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const lightConfig = withAndroidColors(baseConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.light }),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.dark }),
  }));
  const style = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(darkConfig, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, style),
  }));
}

export default withAndroidAccentColor(config);
