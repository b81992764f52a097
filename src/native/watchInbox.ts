import * as z from 'zod/mini';

import type { WatchInbox } from '../services/services';

/** The interface of modules/watch-connectivity. */
export interface WatchConnectivityModule {
  listFiles: () => Promise<unknown>;
  readFile: (name: string) => Promise<unknown>;
  removeFile: (name: string) => Promise<void>;
  quarantineFile: (name: string) => Promise<void>;
  sendMessage: (json: string) => Promise<void>;
  sendContext: (json: string) => Promise<void>;
  readWatchContext: () => Promise<unknown>;
  getStatus: () => Promise<unknown>;
  addListener: (eventName: 'onWatchLinkChange', listener: () => void) => { remove: () => void };
}

const inboxFilesSchema = z.array(z.object({ name: z.string(), byteCount: z.int() }));
const watchContextSchema = z.nullable(z.string());
const watchStatusSchema = z.object({ isPaired: z.boolean(), isWatchAppInstalled: z.boolean() });

export function createWatchInbox(nativeModule: WatchConnectivityModule): WatchInbox {
  return {
    listFiles: async () => inboxFilesSchema.parse(await nativeModule.listFiles()),
    readFile: async (name) => z.string().parse(await nativeModule.readFile(name)),
    removeFile: (name) => nativeModule.removeFile(name),
    quarantineFile: (name) => nativeModule.quarantineFile(name),
    sendMessage: (json) => nativeModule.sendMessage(json),
    sendContext: (json) => nativeModule.sendContext(json),
    readWatchContext: async () => watchContextSchema.parse(await nativeModule.readWatchContext()),
    getStatus: async () => watchStatusSchema.parse(await nativeModule.getStatus()),
    subscribe: (listener) => {
      const subscription = nativeModule.addListener('onWatchLinkChange', () => listener());
      return () => subscription.remove();
    },
  };
}
