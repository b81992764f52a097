jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// With Reduce Motion on, every view renders in its final state.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The measurements of FlashList's own Jest set-up, whose other mock names an export that the package no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', languageScriptCode: null, languageRegionCode: 'US' }];
  const calendars = [{ firstWeekday: 1, uses24hourClock: false }];
  return { useLocales: () => locales, useCalendars: () => calendars };
});

jest.mock('expo-haptics');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
