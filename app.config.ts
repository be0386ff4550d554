import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'
import { COLORS } from './src/theme/tokens'

const APPLICATION_ID = 'app.flareline.mobile'

const config: ExpoConfig = {
  name: 'Flareline',
  slug: 'flareline',
  scheme: 'flareline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.brand,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.brand,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: COLORS.light.brand, defaultChannel: 'updates' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Flareline uses the camera so that you can add photos to a report.',
        photosPermission: 'Flareline opens your photos so that you can add them to a report.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.header,
        dark: { backgroundColor: COLORS.dark.header },
      },
    ],
  ],
}

export default config
