import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createFakeBilling, type FakeBilling } from './billing';
import { browserServices } from './browserServices';
import { createFakeMailComposer, type FakeMailComposer } from './mailComposer';
import { version } from '../package.json';
import { documents } from '../src/native/documents';
import { imageSharer } from '../src/native/imageSharer';
import type { Services } from '../src/services/services';
import { createFakeHealthStore, type FakeHealthStore } from '../test/fakes/healthStore';
import { createFaultyKeyValueStore, type FaultyKeyValueStore } from '../test/fakes/keyValueStore';
import { createFakeWatchInbox, type FakeWatchInbox } from '../test/fakes/watchInbox';

export interface DevServices extends Services {
  keyValueStore: FaultyKeyValueStore;
  watchInbox: FakeWatchInbox;
  healthStore: FakeHealthStore;
  billing: FakeBilling;
  mailComposer: FakeMailComposer;
}

export function createDevServices(): DevServices {
  const hostServices =
    Platform.OS === 'web' ? browserServices : { keyValueStore: AsyncStorage, documents, imageSharer };
  return {
    ...hostServices,
    appInfo: { version, supportAddress: 'support@example.com', privacyPolicyUrl: 'https://example.com/privacy' },
    clock: { getNow: () => new Date() },
    createUuid: randomUUID,
    logError: console.info,
    keyValueStore: createFaultyKeyValueStore(hostServices.keyValueStore),
    watchInbox: createFakeWatchInbox(),
    healthStore: createFakeHealthStore(),
    billing: createFakeBilling(),
    mailComposer: createFakeMailComposer(),
  };
}
