import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { permissionTexts } from './constants/locales/permissionTexts';
import { palettes } from './constants/palette';

const APP_ID = 'app.rowan.family';

function getApiUrl(): string {
  const apiUrl = process.env.ROWAN_API_URL ?? '';
  // Phones refuse plain HTTP in a release build.
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `ROWAN_API_URL must be the server's https:// URL, but is "${apiUrl}". ` +
        'For local development, run `npm run dev`.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Android limits AsyncStorage, which holds the offline cache, to 6 MB by default. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
    return gradleConfig;
  });
}

export default withLargerAsyncStorage({
  name: 'Rowan',
  slug: 'rowan',
  description: 'Family tree and birthdays',
  scheme: 'rowan',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, ru: { ios: permissionTexts.ru } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.background,
    },
    // The offline cache holds private stories, which must stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-contacts', { contactsPermission: permissionTexts.en.NSContactsUsageDescription }],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.primary },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
  ],
  extra: { apiUrl: getApiUrl() },
});
