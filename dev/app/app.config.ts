import type { ExpoConfig } from 'expo/config';

// Expo Go and the browser preview ignore the native settings of the production config.
const config: ExpoConfig = {
  name: 'Rowan',
  slug: 'rowan',
  scheme: 'rowan',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { apiUrl: process.env.ROWAN_API_URL, router: { sitemap: false } },
};

export default config;
