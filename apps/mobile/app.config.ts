import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const VARIANTS = {
  production: { name: 'Gaugewalk', identifier: 'com.gaugewalk.app', scheme: 'gaugewalk' },
  development: {
    name: 'Gaugewalk Dev',
    identifier: 'com.gaugewalk.app.dev',
    scheme: 'gaugewalk-dev',
  },
};

const LOGO_COLOR = '#1A53C4';
const LIGHT_BACKGROUND_COLOR = '#F2F4F7';
const DARK_BACKGROUND_COLOR = '#0E131A';

export default function createConfig(): ExpoConfig {
  const variantName = process.env.APP_VARIANT ?? 'production';
  if (variantName !== 'production' && variantName !== 'development') {
    throw new Error(`APP_VARIANT must be "production" or "development", not "${variantName}".`);
  }
  const variant = VARIANTS[variantName];

  return {
    name: variant.name,
    slug: 'gaugewalk',
    scheme: variant.scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: variant.identifier,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          // Metro serves a development build over HTTP.
          NSAllowsLocalNetworking: variantName === 'development',
        },
        NSLocalNetworkUsageDescription:
          'Gaugewalk connects to your site’s sync server on the local network.',
      },
    },
    android: {
      package: variant.identifier,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: LOGO_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-camera',
        {
          cameraPermission:
            'Gaugewalk uses the camera to scan equipment tags and to take photos for notes, requests and logs.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 112,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      './plugins/with-scanner-config-changes',
      './plugins/with-user-certificate-authorities',
    ],
    experiments: { reactCompiler: true },
  };
}
