import type { ExpoConfig } from 'expo/config';

const {
  API_URL,
  OPERATOR_CONTACT,
  APP_ID = 'cz.castlevisittracker.app',
  BUILD_NUMBER = '1',
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = process.env;

// The App Store refuses a build whose libraries can reach the camera or motion data without a text for each.
const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your position confirms that you are at a monument and shows what is nearby. It is read only while the app is open.',
    NSPhotoLibraryUsageDescription:
      'The photos that you choose are added to a visit. If you ask, the app also finds past visits from where and when your photos were taken, on this phone.',
    NSCameraUsageDescription:
      'The app does not use the camera. It adds only photos from your library to a visit.',
    NSMotionUsageDescription:
      'The app does not read your motion activity. It confirms a visit by your position alone.',
  },
  cs: {
    NSLocationWhenInUseUsageDescription:
      'Poloha potvrdí, že jste u památky, a ukáže, co je v okolí. Čteme ji jen tehdy, když máte aplikaci otevřenou.',
    NSPhotoLibraryUsageDescription:
      'Vybrané fotky přidáme k návštěvě. Na vaše přání také přímo v telefonu najdeme dřívější návštěvy podle místa a času pořízení fotek.',
    NSCameraUsageDescription: 'Aplikace fotoaparát nepoužívá. K návštěvě přidává jen fotky z vaší knihovny.',
    NSMotionUsageDescription: 'Aplikace údaje o vašem pohybu nečte. Návštěvu potvrzuje jen podle polohy.',
  },
};

export default {
  name: 'Castle Visits',
  slug: 'castle-visit-tracker',
  scheme: 'castlevisits',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, cs: { ios: PERMISSION_TEXTS.cs } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    usesAppleSignIn: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#2563EB' },
    blockedPermissions: [
      'CAMERA',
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
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackup.ts',
    // Built with the current iOS SDK, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
