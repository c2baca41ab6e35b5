// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { darkColors, lightColors } from '@wayword/tokens';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** Resolves from this workspace and from any sibling workspace that re-exports this config. */
const ASSET_DIRECTORY = '../../apps/mobile/assets';
/** The answer, invite and public post pages. */
const LINK_PATH_PREFIXES = ['/a/', '/i/', '/p/'];

const applicationId = process.env.APPLICATION_ID || 'app.wayword';
const buildNumber = process.env.BUILD_NUMBER || '1';
const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
/** Both platforms verify link ownership over https only. */
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Wayword',
  slug: 'wayword',
  description: 'Travel by word of mouth.',
  version: '1.0.0',
  scheme: 'wayword',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.action,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: lightColors.action,
    },
    // Libraries and the native template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: {
    output: 'single',
    lang: 'en',
    favicon: `${ASSET_DIRECTORY}/favicon.png`,
    themeColor: lightColors.page,
  },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapsApiKey: Boolean(androidMapsApiKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-mail-composer',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: lightColors.action,
        dark: { backgroundColor: darkColors.page },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Wayword lists your contacts so that you can pick who to ask for tips. They never leave your phone.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Wayword uses the photos that you pick for your tips, guides and profile.',
        cameraPermission:
          'Wayword uses the camera to take photos for your tips, guides and profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wayword uses your position to pin a place when you ask it to.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsWebPageWithMaxCount: 1,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
  ],
};

/** The interface is in English, but Android mirrors it on a phone set to a right-to-left language. */
function withLeftToRightLayout(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });
}

export default withLeftToRightLayout(config);
