import type { ExpoConfig } from 'expo/config';

const {
  API_URL,
  OPERATOR_CONTACT,
  APP_ID = 'cz.castlevisittracker.app',
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = process.env;

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your position confirms that you are at a monument and shows what is nearby. It is read only while the app is open.',
    NSPhotoLibraryUsageDescription: 'The photos that you choose are added to a visit in your diary.',
  },
  cs: {
    NSLocationWhenInUseUsageDescription:
      'Poloha potvrdí, že jste u památky, a ukáže, co je v okolí. Čteme ji jen tehdy, když máte aplikaci otevřenou.',
    NSPhotoLibraryUsageDescription: 'Vybrané fotky přidáme k návštěvě ve vašem deníku.',
  },
};

export default {
  name: 'Castle Visits',
  slug: 'castle-visit-tracker',
  scheme: 'castlevisits',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, cs: { ios: PERMISSION_TEXTS.cs } },
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#2563EB' },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', name: 'Castle Visit Tracker' },
  extra: {
    apiUrl: API_URL,
    contact: OPERATOR_CONTACT,
    hasMapKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'cs'] }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
  ],
} satisfies ExpoConfig;
