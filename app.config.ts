import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

import englishStrings from './locales/en.json';

// The release identifiers. No other file holds them; docs/release.md says what to set.
const BUNDLE_ID = 'com.example.ropebeat';
const APPLE_TEAM_ID: string | undefined = undefined;
const SUPPORT_ADDRESS = 'support@example.com';
const PRIVACY_POLICY_URL = 'https://example.com/privacy';
// The watch app appends the same suffix to its WKCompanionAppBundleIdentifier.
const UNLOCK_PRODUCT_ID = `${BUNDLE_ID}.unlock`;

const LANGUAGES = ['en', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];

const config: ExpoConfig = {
  name: 'Ropebeat',
  slug: 'ropebeat',
  version: '1.0.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.healthkit': true },
    infoPlist: { ...englishStrings.ios, RopebeatUnlockProductId: UNLOCK_PRODUCT_ID },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // React Native, AsyncStorage and the Expo libraries call these APIs.
      NSPrivacyAccessedAPITypes: Object.entries({
        NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
        NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
        NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
        NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    // An app that is built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 128, backgroundColor: '#0f0f0f' }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['@bacons/apple-targets', { root: './watch' }],
  ],
  extra: { supportAddress: SUPPORT_ADDRESS, privacyPolicyUrl: PRIVACY_POLICY_URL },
};

/** Registers the languages with the Xcode project, whose template lists only English. */
const withKnownRegions: ConfigPlugin = (expoConfig) =>
  withXcodeProject(expoConfig, (projectConfig) => {
    LANGUAGES.forEach((language) => projectConfig.modResults.addKnownRegion(language));
    return projectConfig;
  });

/** Makes Hermes write its debug information to a source map and not into the bundle that users download. */
const withSourceMap: ConfigPlugin = (expoConfig) =>
  withXcodeProject(expoConfig, (projectConfig) => {
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"', 'Release');
    return projectConfig;
  });

export default withSourceMap(withKnownRegions(config));
