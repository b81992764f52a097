import { requireNativeModule } from 'expo';

import { createNativeModuleMock } from './nativeModuleMock';
import { createNativeServices } from '../../src/native/createNativeServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { supportAddress: 'help@example.org', privacyPolicyUrl: 'https://example.org/privacy' },
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test.each(['billing', 'health-store', 'watch-connectivity'])(
  'createNativeServices requires modules/%s by its Swift name',
  (moduleDirectory) => {
    createNativeServices();

    expect(requireNativeModule).toHaveBeenCalledWith(createNativeModuleMock(moduleDirectory).moduleName);
  },
);

test('appInfo holds the version and the addresses of the app config', () => {
  expect(createNativeServices().appInfo).toEqual({
    version: '1.2.3',
    supportAddress: 'help@example.org',
    privacyPolicyUrl: 'https://example.org/privacy',
  });
});
