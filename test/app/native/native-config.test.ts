import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

let config, ios, manifest;

/** Runs the config plugins as a native build does, without writing any project. */
beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: 'apps/mobile',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APPLICATION_ID: 'example.wayword',
        BUILD_NUMBER: '7',
        EXPO_PUBLIC_API_URL: 'https://wayword.example',
      },
    },
  );
  config = JSON.parse(stdout);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('BUILD_NUMBER numbers the builds of both stores', () => {
  expect([ios.infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['7', 7]);
});

describe('iOS', () => {
  test('has a share extension in the same app group as the app', () => {
    const appGroup = { 'com.apple.security.application-groups': ['group.example.wayword'] };
    expect(config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([
      { targetName: 'expo-sharing-extension', entitlements: appGroup },
    ]);
    expect(ios.entitlements).toMatchObject(appGroup);
  });

  test('claims the links of its server', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:wayword.example',
    ]);
  });

  test('asks only for the permissions that the app uses, each with its own reason', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownReason = expect.stringMatching(/^Wayword /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ownReason,
      NSContactsUsageDescription: ownReason,
      NSLocationWhenInUseUsageDescription: ownReason,
      NSPhotoLibraryUsageDescription: ownReason,
      // The development client adds this one, and strips it from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });
});

describe('Android', () => {
  function listFilterData(action) {
    return manifest.application[0].activity[0]['intent-filter']
      .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data.map((data) => data.$));
  }

  test('is not mirrored on a phone set to a right-to-left language', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  test('has a SEND filter for text and links', () => {
    expect(listFilterData('SEND')).toEqual([{ 'android:mimeType': 'text/plain' }]);
  });

  test('claims the answer, invite and post links of its server', () => {
    const links = listFilterData('VIEW').filter(
      (data) => data['android:host'] === 'wayword.example',
    );
    expect(links.map((data) => data['android:pathPrefix'])).toEqual(['/a/', '/i/', '/p/']);
  });

  test('declares only the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
    // Gradle merges in the camera and network state from the libraries' own manifests.
    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
