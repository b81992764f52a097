import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';

import { readAppInfo } from './appInfo';
import { type BillingModule, createBilling } from './billing';
import { documents } from './documents';
import { createHealthStore, type HealthStoreModule } from './healthStore';
import { imageSharer } from './imageSharer';
import { mailComposer } from './mailComposer';
import { createWatchInbox, type WatchConnectivityModule } from './watchInbox';
import type { Services } from '../services/services';

export function createNativeServices(): Services {
  return {
    appInfo: readAppInfo(),
    clock: { getNow: () => new Date() },
    createUuid: randomUUID,
    logError: console.warn,
    keyValueStore: AsyncStorage,
    watchInbox: createWatchInbox(requireNativeModule<WatchConnectivityModule>('RopebeatWatchConnectivity')),
    healthStore: createHealthStore(requireNativeModule<HealthStoreModule>('RopebeatHealthStore')),
    billing: createBilling(requireNativeModule<BillingModule>('RopebeatBilling')),
    documents,
    imageSharer,
    mailComposer,
  };
}
