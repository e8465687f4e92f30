import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { describe, expect, it } from 'vitest';

const runInApp = (script, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, [resolve('node_modules', script), ...args, '--json'], {
      cwd: 'mobile',
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );

const { ios, android } = runInApp('expo/bin/cli', 'config', '--type', 'introspect')._internal.modResults;

/** Gradle merges each linked library's manifest into the app's. */
function permissionsOfLibraries() {
  const linked = (command) => runInApp('expo/bin/autolinking', command, '--platform', 'android');
  const directories = [
    ...linked('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(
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

describe('the app asks for foreground location and photos, and nothing else', () => {
  it('on iOS', () => {
    // The development client finds Metro on the local network, and its build phase strips that key from a release.
    const reasons = Object.keys(ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !ios.infoPlist[key].includes('Expo Dev Launcher'),
    );
    expect(reasons.sort()).toEqual(['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('on Android', () => {
    const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const removed = declared
      .filter((line) => line['tools:node'] === 'remove')
      .map((line) => line['android:name']);
    const granted = new Set([...declared.map((line) => line['android:name']), ...permissionsOfLibraries()]);
    for (const name of removed) granted.delete(name);
    // Storage is how Android 12 and older name photos. The network and haptics are granted without asking.
    expect([...granted].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
    ]);
  });
});
