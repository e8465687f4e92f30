import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

/** Prebuild rewrites package.json, so it runs in a copy. */
const APP = resolve('.cache/prebuild');
const RESOURCES = 'android/app/src/main/res';

const runIn = (cwd, script, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules', script), ...args], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BUILD_NUMBER: '7',
      GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
    },
  });
const linked = (command, platform) =>
  JSON.parse(runIn('mobile', 'expo/bin/autolinking', command, '--platform', platform, '--json'));
const generated = (path) => readFileSync(join(APP, path), 'utf8');
const generatedXml = (path) => XML.parseXMLAsync(generated(path));

let infoPlist, manifest;

beforeAll(async () => {
  rmSync(APP, { recursive: true, force: true });
  mkdirSync(APP, { recursive: true });
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(join('mobile', name), join(APP, name), { recursive: true });
  }
  runIn(
    APP,
    'expo/bin/cli',
    'prebuild',
    '--no-install',
    '--template',
    resolve('node_modules/expo/template.tgz'),
  );
  infoPlist = plist.parse(generated('ios/CastleVisits/Info.plist'));
  ({ manifest } = await generatedXml('android/app/src/main/AndroidManifest.xml'));
});

describe('the iOS project', () => {
  // The development client finds Metro on the local network, and its build phase strips that key from a release.
  const purposes = () =>
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription') && !infoPlist[key].includes('Expo Dev Launcher'))
      .sort();

  it('starts through the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(generated('ios/CastleVisits/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  it('has a purpose text for just the private data that its libraries can reach', () => {
    const source = linked('resolve', 'apple')
      .modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir))
      .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
      .filter((file) => /\.(swift|mm?)$/.test(file))
      .map((file) => readFileSync(file, 'utf8'))
      .join();
    const calls = {
      NSCameraUsageDescription: /requestAccess\(for: (AVMediaType)?\.video/,
      NSContactsUsageDescription: /CNContactStore/,
      NSLocationWhenInUseUsageDescription: /CLLocationManager/,
      NSMicrophoneUsageDescription: /requestAccess\(for: (AVMediaType)?\.audio|requestRecordPermission/,
      NSMotionUsageDescription: /CMMotionActivityManager/,
      NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
    };
    expect(purposes()).toEqual(Object.keys(calls).filter((key) => calls[key].test(source)));
    expect(purposes()).toHaveLength(4);
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('has each purpose text in Czech too', () => {
    const czech = generated('ios/CastleVisits/Supporting/cs.lproj/InfoPlist.strings');
    expect(czech.match(/NS\w+UsageDescription/g).sort()).toEqual(purposes());
  });

  it('has its build number, its links and Google’s map', () => {
    expect(infoPlist).toMatchObject({ CFBundleVersion: '7', GMSApiKey: 'ios-map-key' });
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('castlevisits');
    expect(generated('ios/CastleVisits/AppDelegate.swift')).toContain('provideAPIKey("ios-map-key")');
    expect(generated('ios/Podfile')).toContain('react-native-maps/Google');
  });
});

/** Gradle merges each linked library's manifest into the app's. */
function permissionsOfLibraries() {
  const directories = [
    ...linked('resolve', 'android').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(linked('react-native-config', 'android').dependencies).map(
      ({ platforms }) => platforms.android?.sourceDir ?? '',
    ),
  ];
  return directories
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

describe('the Android project', () => {
  it('asks for foreground location and photos, and nothing else', () => {
    const declared = manifest['uses-permission'].map(({ $ }) => $);
    const removed = declared
      .filter((line) => line['tools:node'] === 'remove')
      .map((line) => line['android:name']);
    const granted = new Set([...declared.map((line) => line['android:name']), ...permissionsOfLibraries()]);
    for (const name of removed) granted.delete(name);
    // Storage is how Android 12 and older name photos. The network and haptics are granted without asking.
    expect([...granted].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
    ]);
  });

  it('carries the diary to a new phone, and not the token', async () => {
    const application = manifest.application[0].$;
    const rulesOf = (key) => generatedXml(`${RESOURCES}/${application[`android:${key}`].slice(1)}.xml`);
    const included = ({ include }) => include.map(({ $ }) => `${$.domain}/${$.path}`);
    const current = (await rulesOf('dataExtractionRules'))['data-extraction-rules'];
    const older = (await rulesOf('fullBackupContent'))['full-backup-content'];
    const diary = ['file/SQLite', 'database/.'];
    expect(application['android:allowBackup']).toBe('true');
    expect(included(current['cloud-backup'][0])).toEqual(diary);
    expect(included(current['device-transfer'][0])).toEqual([...diary, 'file/visit-photos']);
    expect(included(older)).toEqual([...diary, 'file/visit-photos']);
    expect(readFileSync('mobile/src/data/photos/photoFiles.ts', 'utf8')).toContain("'visit-photos'");
  });

  it('has its build number, its links and Google’s map', () => {
    const [application] = manifest.application;
    const schemes = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(generated('android/app/build.gradle')).toContain('versionCode 7');
    expect(schemes.map(({ $ }) => $['android:scheme'])).toContain('castlevisits');
    expect(application['meta-data'].map(({ $ }) => $['android:value'])).toContain('android-map-key');
  });
});
