import { countBytes } from './byteCount';
import { createModeControl, type ModeControl } from './fakeMode';
import type { InboxFile, WatchInbox, WatchStatus } from '../../src/services/services';
import { createStore } from '../../src/utils/store';

export const WATCH_INBOX_MODES = ['working', 'unreachable'] as const;
export type WatchInboxMode = (typeof WATCH_INBOX_MODES)[number];

/** In mode `unreachable` every call rejects. Delivered files wait in the inbox. */
export interface FakeWatchInbox extends WatchInbox, ModeControl<WatchInboxMode> {
  deliverFile: (text: string) => void;
  deliverContext: (json: string) => void;
  setStatus: (status: WatchStatus) => void;
  sentMessages: string[];
  sentContexts: string[];
  quarantinedTexts: string[];
}

export function createFakeWatchInbox(): FakeWatchInbox {
  const modeControl = createModeControl<WatchInboxMode>('working');
  const eventCount = createStore(0);
  const filesByName = new Map<string, InboxFile & { text: string }>();
  const sentMessages: string[] = [];
  const sentContexts: string[] = [];
  const quarantinedTexts: string[] = [];
  let watchContext: string | null = null;
  let watchStatus: WatchStatus = { isPaired: true, isWatchAppInstalled: true };

  function emitEvent(): void {
    eventCount.setState(eventCount.getState() + 1);
  }

  function runCall<Result>(call: () => Result): Promise<Result> {
    if (modeControl.getMode() === 'working') return Promise.resolve().then(call);
    return Promise.reject(new Error('The watch inbox is in mode "unreachable"'));
  }

  function getText(name: string): string {
    const file = filesByName.get(name);
    if (!file) throw new Error(`The inbox has no file named "${name}"`);
    return file.text;
  }

  function sendJson(sentTexts: string[], json: string): void {
    if (!watchStatus.isPaired || !watchStatus.isWatchAppInstalled) throw new Error('No paired watch has the app');
    sentTexts.push(json);
  }

  return {
    ...modeControl,
    sentMessages,
    sentContexts,
    quarantinedTexts,
    deliverFile: (text) => {
      const name = `delivery-${eventCount.getState()}.json`;
      filesByName.set(name, { name, byteCount: countBytes(text), text });
      emitEvent();
    },
    deliverContext: (json) => {
      watchContext = json;
      emitEvent();
    },
    setStatus: (status) => {
      watchStatus = status;
      emitEvent();
    },
    listFiles: () => runCall(() => [...filesByName.values()].map(({ name, byteCount }) => ({ name, byteCount }))),
    readFile: (name) => runCall(() => getText(name)),
    removeFile: (name) => runCall(() => void filesByName.delete(name)),
    quarantineFile: (name) =>
      runCall(() => {
        quarantinedTexts.push(getText(name));
        filesByName.delete(name);
      }),
    sendMessage: (json) => runCall(() => sendJson(sentMessages, json)),
    sendContext: (json) => runCall(() => sendJson(sentContexts, json)),
    readWatchContext: () => runCall(() => watchContext),
    getStatus: () => runCall(() => watchStatus),
    subscribe: eventCount.subscribe,
  };
}
