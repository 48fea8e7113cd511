import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/core/i18n/language';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

/** The files that `expo prebuild` would write, computed without writing them. */
function introspectNativeConfig() {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } }
  );
  const config = JSON.parse(output);
  return { locales: config.locales, ...config._internal.modResults };
}

/** The permissions that Gradle merges in from the installed npm packages. */
function listLibraryPermissions(): string[] {
  return Object.keys(readJson('package-lock.json').packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(
        /<uses-permission[^>]*?android:name="([^"]+)"/g
      ),
    ])
    .map((match) => match[1]!);
}

const { android, ios, locales } = introspectNativeConfig();

describe('the Android manifest', () => {
  const { manifest } = android.manifest;

  it('merges to the needed permissions and no others', () => {
    const declarations = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([
      ...declarations.map((declaration) => declaration['android:name']),
      ...listLibraryPermissions(),
    ]);
    declarations
      .filter((declaration) => declaration['tools:node'] === 'remove')
      .forEach((declaration) =>
        permissions.delete(declaration['android:name'])
      );

    expect([...permissions].sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'POST_NOTIFICATIONS',
        // expo-task-manager schedules persisted jobs, which throw without it.
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`)
    );
  });

  it('keeps the saved data out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('adds no media playback service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });
});

describe('the iOS project', () => {
  it('has the audio and location background modes only', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual([
      'audio',
      'location',
    ]);
  });

  it('describes no permission but when-in-use location in a release', () => {
    const releaseKeys = Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      // expo-dev-launcher's build phase removes this key from a release.
      .filter((key) => key !== 'NSLocalNetworkUsageDescription');

    expect(releaseKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('is entitled to time-sensitive notifications and not to push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

it.each(LANGUAGES)(
  'localizes the name and the permission text in %s',
  (tag) => {
    const text = expect.stringMatching(/\S/);

    expect(readJson(locales[tag])).toEqual({
      ios: {
        CFBundleDisplayName: text,
        NSLocationWhenInUseUsageDescription: text,
      },
      android: { app_name: text },
    });
  }
);
