// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';
import { APP_ID } from './src/platform/appId';
import { palettes } from './src/shared/theme/tokens';

// Absolute, because other entry points load `baseConfig` from their own directories.
const ASSET_DIRECTORY = path.join(__dirname, 'assets');

/** The settings that do not depend on the environment. */
export const baseConfig: ExpoConfig = {
  name: 'SeenThere',
  slug: 'seenthere',
  scheme: 'seenthere',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: path.join(ASSET_DIRECTORY, 'icon.png'),
  experiments: { reactCompiler: true },
};

type Plugins = NonNullable<ExpoConfig['plugins']>;

const plugins: Plugins = [
  [
    'expo-splash-screen',
    {
      image: path.join(ASSET_DIRECTORY, 'splash-icon.png'),
      imageWidth: 160,
      backgroundColor: palettes.light.background,
      dark: {
        image: path.join(ASSET_DIRECTORY, 'splash-icon-dark.png'),
        backgroundColor: palettes.dark.background,
      },
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'SeenThere uses your location to show where you are on the map and the popular spots near you.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
];

const firebasePlugins: Plugins = [
  // Firebase's Swift packages need dynamic frameworks, which react-native-maps does not support.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. See docs/phone-builds.md.`);
  return value;
}

function getApiUrl(): URL {
  const apiUrl = requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  const url = URL.parse(apiUrl);
  if (url?.origin !== apiUrl) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an origin with no path, but is "${apiUrl}".`);
  }
  if (process.env.NODE_ENV === 'production' && url.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in production, but is "${apiUrl}".`);
  }
  return url;
}

/** Stops a production prebuild, because without the key Android crashes on its first map. */
function withRequiredMapKey(config: ExpoConfig): ExpoConfig {
  if (process.env.NODE_ENV !== 'production') return config;
  return withAndroidManifest(config, (manifestConfig) => {
    requireVariable('GOOGLE_MAPS_ANDROID_API_KEY', process.env.GOOGLE_MAPS_ANDROID_API_KEY);
    return manifestConfig;
  });
}

/** Raises AsyncStorage's 6 MB cap on Android, since joined plans and bookmarks have no limit. */
function withLargerStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
    return gradleConfig;
  });
}

export default function createConfig(): ExpoConfig {
  const { hostname, origin } = getApiUrl();
  const hasFirebase = Boolean(
    process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST,
  );
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  const config: ExpoConfig = {
    ...baseConfig,
    // Firebase's plugins fail without the project's files.
    plugins: hasFirebase ? [...plugins, ...firebasePlugins] : plugins,
    // Metro would cache an inlined variable, and so could reuse the address of an earlier build.
    extra: { apiUrl: origin, hasFirebase },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      associatedDomains: [`applinks:${hostname}`],
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: path.join(ASSET_DIRECTORY, 'adaptive-icon.png'),
        monochromeImage: path.join(ASSET_DIRECTORY, 'adaptive-icon-monochrome.png'),
        backgroundColor: palettes.light.brand,
      },
      // Expo's project template requests these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
        },
      ],
    },
  };
  return withLargerStorage(withRequiredMapKey(config));
}
